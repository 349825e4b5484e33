import type { ReactElement } from "react";
import { View } from "react-native";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Notice } from "@/components/ui/Notice";
import { isLongitudeSuspect, resolveMoment } from "@/lib/core/calendar/moment";
import { parseDate } from "@/lib/core/input/date";
import { longitudeText, parseLongitude } from "@/lib/core/input/longitude";
import { parseOptionalTime } from "@/lib/core/input/time";
import { useT } from "@/lib/hooks/useT";
import type { PlaceResult } from "@/types/place";
import { AmbiguityNotice } from "./AmbiguityNotice";
import { BirthTownRow } from "./BirthTownRow";
import { DateFields } from "./DateFields";
import { LongitudeField } from "./LongitudeField";
import { TimeField } from "./TimeField";
import type { BirthDraft } from "./useBirthDraft";
import { ZoneField } from "./ZoneField";

/** The date, time and place of a birth, for a screen or a sheet. The form owns the draft (`useBirthDraft`). */
export function BirthFields({ draft }: { draft: BirthDraft }): ReactElement {
  const t = useT();
  const { text, change, range, submitted } = draft;
  const { timeZone, secondOccurrence } = text;
  const date = parseDate(text.date, range).value;
  const time = parseOptionalTime(text.time).value;
  const longitude = parseLongitude(text.longitude).value ?? null;
  // Noon stands in for an unknown time only to show that day's offset.
  const moment =
    date === undefined
      ? undefined
      : resolveMoment({ date, time: time ?? "12:00", timeZone, longitude, secondOccurrence, mode: "solar" });

  function takePlace({ timezone, lng }: PlaceResult): void {
    change({ timeZone: timezone, longitude: longitudeText(lng, t("calendar.decimalMark")) });
  }

  return (
    <View className="gap-3">
      <GroupHeading minor title={t("records.form.when")} />
      <DateFields
        text={text.date}
        range={range}
        submitted={submitted}
        onChange={(typed) => change({ date: typed })}
      />
      <TimeField
        optional
        label={t("records.form.time")}
        hint={t("records.form.timeHint")}
        text={text.time}
        submitted={submitted}
        onChange={(typed) => change({ time: typed })}
      />
      {date && time && (
        <AmbiguityNotice
          date={date}
          time={time}
          timeZone={timeZone}
          secondOccurrence={secondOccurrence}
          onChange={(second) => change({ secondOccurrence: second })}
        />
      )}
      <GroupHeading minor title={t("records.form.where")} />
      <BirthTownRow onPick={takePlace} />
      <ZoneField timeZone={timeZone} moment={moment} onChange={(picked) => change({ timeZone: picked })} />
      <LongitudeField
        label={t("records.form.longitude")}
        text={text.longitude}
        submitted={submitted}
        onChange={(typed) => change({ longitude: typed })}
      />
      {moment && isLongitudeSuspect(moment) && (
        <Notice colour="caution" testID="suspect-longitude" text={t("records.form.suspectLongitude")} />
      )}
    </View>
  );
}
