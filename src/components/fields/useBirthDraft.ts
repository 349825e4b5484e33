import { useState } from "react";
import {
  birthDateRange,
  birthText,
  leavesLongitudeBehind,
  parseBirth,
  type BirthText,
} from "@/lib/core/input/birth";
import type { DateRange } from "@/lib/core/input/date";
import { withZone, type PlaceText } from "@/lib/core/input/place";
import { useT } from "@/lib/hooks/useT";
import { useClock } from "@/lib/moment/clock.store";
import type { BirthData } from "@/types/birth";

export interface BirthDraft {
  readonly text: BirthText;
  readonly change: (changes: Partial<BirthText>) => void;
  /** The place after a change of zone, without a longitude that came with the old one. */
  readonly placeIn: (timeZone: string) => PlaceText;
  readonly range: DateRange;
  /** Null while a field is wrong or missing. */
  readonly birth: BirthData | null;
  /** Something was typed or chosen that leaving would lose. */
  readonly edited: boolean;
  readonly submitted: boolean;
  /** Makes the fields show their faults, and gives `birth`. */
  readonly submit: () => BirthData | null;
}

/**
 * The state behind `BirthFields`. `initial` is read once, and the zone starts as the device's.
 * Without a range, dates run from 1900 to today in the birth's own zone.
 * `resumed` is text that an earlier visit to the form left behind.
 */
export function useBirthDraft(
  initial: Partial<BirthData> = {},
  fixedRange?: DateRange,
  resumed?: BirthText,
): BirthDraft {
  const t = useT();
  const deviceZone = useClock((clock) => clock.deviceZone);
  const [start] = useState(() =>
    birthText({ ...initial, timeZone: initial.timeZone ?? deviceZone }, t("calendar.decimalMark")),
  );
  const [text, setText] = useState(resumed ?? start);
  const [submitted, setSubmitted] = useState(false);
  const nowMs = useClock((clock) => clock.nowMs);
  const range = fixedRange ?? birthDateRange(text.timeZone, nowMs);
  const birth = parseBirth(text, range);
  const edited = JSON.stringify(text) !== JSON.stringify(start);
  return {
    text,
    change: (changes) => setText((before) => ({ ...before, ...changes })),
    placeIn(timeZone) {
      // A saved birth has no town to tell whether its longitude came with its zone.
      const isSaved = text.town === null && text.longitude === start.longitude;
      const place = withZone(text, timeZone);
      return isSaved && leavesLongitudeBehind(text, timeZone, nowMs) ? { ...place, longitude: "" } : place;
    },
    range,
    birth,
    edited,
    submitted,
    submit() {
      setSubmitted(true);
      return birth;
    },
  };
}
