import { useCallback, useMemo, useState } from "react";
import { epochDayOf } from "@/lib/core/calendar/civil";
import { resolveMoment } from "@/lib/core/calendar/moment";
import { epochDayAt } from "@/lib/core/calendar/zones";
import { parseDate } from "@/lib/core/input/date";
import { longitudeText, parseLongitude } from "@/lib/core/input/longitude";
import { parseTime } from "@/lib/core/input/time";
import { dateWindow, isWithin } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { goBack } from "@/lib/navigation/goBack";
import { selectMoment } from "@/lib/moment/selectMoment";
import { useMoment } from "@/lib/moment/useMoment";
import { useClock } from "@/lib/moment/clock.store";
import { showNow } from "@/lib/moment/selection.store";
import { changeSettings, useSettings } from "@/lib/stores/settings.store";
import type { CivilDate, ClockTime, Moment, TimeBasis, TimeMode } from "@/types/calendar";
import { ANY_DATE, whenTextAt, type Draft, type PlaceDraft, type WhenText } from "./draft";

export type FormField = "date" | "time" | "longitude";

export interface DatePlaceForm {
  readonly when: WhenText;
  readonly followsNow: boolean;
  readonly place: PlaceDraft;
  readonly basis: TimeBasis;
  /** In the draft's zone. */
  readonly today: number;
  /** Undefined while the text cannot be read. */
  readonly date?: CivilDate;
  readonly time?: ClockTime;
  /** The date is readable, but outside the free window. */
  readonly isDateLocked: boolean;
  /** What Daily will show. Null while a field is unreadable or the date is locked. */
  readonly moment: Moment | null;
  readonly submitted: boolean;
  /** A change of date or time goes back to the first of a repeated hour, unless it says otherwise. */
  readonly changeWhen: (changes: Partial<WhenText>) => void;
  readonly followNow: () => void;
  readonly changeMode: (mode: TimeMode) => void;
  readonly changePlace: (changes: Partial<PlaceDraft>) => void;
  /** Applies the draft and closes the sheet, or gives the first field that is in the way. */
  readonly save: () => FormField | undefined;
}

export function useDatePlaceForm(): DatePlaceForm {
  const t = useT();
  const shown = useMoment();
  const { nowMs, deviceZone } = useClock();
  const [submitted, setSubmitted] = useState(false);
  const [draft, setDraft] = useState((): Draft => {
    const { timeMode, longitude, timeZone, placeName, useDeviceLocation } = useSettings.getState().value;
    const text = longitudeText(longitude, t("calendar.decimalMark"));
    return {
      when: shown.isNow ? null : whenTextAt(shown.moment.instantMs, shown.moment.basis.timeZone),
      mode: timeMode,
      place: { longitude: text, timeZone, placeName, useDeviceLocation },
    };
  });

  const { mode, place } = draft;
  const timeZone = place.timeZone ?? deviceZone;
  const when = useMemo(() => draft.when ?? whenTextAt(nowMs, timeZone), [draft.when, nowMs, timeZone]);
  const date = parseDate(when.date, ANY_DATE).value;
  const time = parseTime(when.time).value;
  const longitude = parseLongitude(place.longitude).value;
  const basis = useMemo(
    () => ({ timeZone, mode, longitude: longitude ?? null }),
    [timeZone, mode, longitude],
  );
  const today = epochDayAt(timeZone, nowMs);
  const isDateLocked = date !== undefined && !isWithin(dateWindow(today), epochDayOf(date));
  const moment =
    date && time && longitude !== undefined
      ? resolveMoment({ ...basis, date, time, secondOccurrence: when.secondOccurrence })
      : null;

  const changeWhen = useCallback((changes: Partial<WhenText>) => {
    const clock = useClock.getState();
    setDraft((old) => {
      const before = old.when ?? whenTextAt(clock.nowMs, old.place.timeZone ?? clock.deviceZone);
      return { ...old, when: { ...before, secondOccurrence: false, ...changes } };
    });
  }, []);
  const followNow = useCallback(() => setDraft((old) => ({ ...old, when: null })), []);
  const changeMode = useCallback((chosen: TimeMode) => setDraft((old) => ({ ...old, mode: chosen })), []);
  const changePlace = useCallback(
    (changes: Partial<PlaceDraft>) => setDraft((old) => ({ ...old, place: { ...old.place, ...changes } })),
    [],
  );

  function save(): FormField | undefined {
    if (moment === null) {
      setSubmitted(true);
      return !date ? "date" : !time ? "time" : "longitude";
    }
    if (draft.when === null) showNow();
    else if (!selectMoment(moment.instantMs, timeZone)) return "date";
    changeSettings({ ...place, timeMode: mode, longitude: basis.longitude });
    goBack();
    return undefined;
  }

  return {
    when,
    followsNow: draft.when === null,
    place,
    basis,
    today,
    date,
    time,
    isDateLocked,
    moment: isDateLocked ? null : moment,
    submitted,
    changeWhen,
    followNow,
    changeMode,
    changePlace,
    save,
  };
}
