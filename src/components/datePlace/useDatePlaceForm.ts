import { useState } from "react";
import { dateText } from "@/lib/core/input/date";
import { ownPlaceOf, settingsOf } from "@/lib/core/input/ownPlace";
import { useSchool } from "@/lib/hooks/useSchool";
import { useT } from "@/lib/hooks/useT";
import { useClock } from "@/lib/moment/clock.store";
import { showNow } from "@/lib/moment/selection.store";
import { selectMoment } from "@/lib/moment/selectMoment";
import { useMoment } from "@/lib/moment/useMoment";
import { useCloseSheet } from "@/lib/navigation/useCloseSheet";
import { openUpgrade } from "@/lib/navigation/openUpgrade";
import { changeSettings, useSettings } from "@/lib/stores/settings.store";
import type { CivilDate, TimeMode } from "@/types/calendar";
import {
  readDraft,
  whenTextAt,
  withWhen,
  type Draft,
  type DraftFault,
  type DraftReading,
  type WhenText,
} from "./draft";
import { usePlaceChoices, type PlaceChoices } from "./usePlaceChoices";

/** What keeps the draft from being saved. */
export type Obstacle = DraftFault | NonNullable<PlaceChoices["unfinished"]>;

export interface DatePlaceForm extends DraftReading {
  readonly choices: PlaceChoices;
  readonly obstacle?: Obstacle;
  readonly submitted: boolean;
  /** How often Now was tapped. */
  readonly nowCount: number;
  readonly changeWhen: (changes: Partial<WhenText>) => void;
  /** Writes it in the calendar that is in use. */
  readonly pickDate: (date: CivilDate) => void;
  readonly followNow: () => void;
  readonly changeMode: (mode: TimeMode) => void;
  /** Applies the draft and closes the sheet, unless there is an obstacle. */
  readonly save: () => void;
}

export function useDatePlaceForm(): DatePlaceForm {
  const t = useT();
  const close = useCloseSheet();
  const shown = useMoment();
  const clock = useClock();
  const school = useSchool();
  const settings = useSettings(({ value }) => value);
  const [submitted, setSubmitted] = useState(false);
  const [nowCount, setNowCount] = useState(0);
  const [draft, setDraft] = useState((): Draft => ({
    when: shown.isNow ? null : whenTextAt(shown.moment.instantMs, shown.moment.basis.timeZone),
    mode: settings.timeMode,
    place: ownPlaceOf(settings, clock.deviceZone, t("calendar.decimalMark")),
  }));
  const choices = usePlaceChoices((change) => setDraft((old) => ({ ...old, place: change(old.place) })));
  const reading = readDraft(draft, clock, school);
  const obstacle = reading.fault ?? choices.unfinished;

  function save(): void {
    setSubmitted(true);
    if (obstacle === "lockedDate") openUpgrade("anyDate");
    if (obstacle || !reading.moment) return;
    if (draft.when === null) showNow();
    else selectMoment(reading.moment.instantMs, reading.basis.timeZone);
    changeSettings({ ...settingsOf(draft.place), timeMode: draft.mode });
    close();
  }

  function followNow(): void {
    setDraft((old) => ({ ...old, when: null }));
    setNowCount((count) => count + 1);
  }

  return {
    ...reading,
    choices,
    obstacle,
    submitted,
    nowCount,
    changeWhen: (changes) => setDraft((old) => withWhen(old, changes, clock)),
    pickDate: (date) => setDraft((old) => withWhen(old, { date: dateText(date, old.lunar) }, clock)),
    followNow,
    changeMode: (mode) => setDraft((old) => ({ ...old, mode })),
    save,
  };
}
