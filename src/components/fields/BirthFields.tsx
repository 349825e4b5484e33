import type { ReactElement } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Notice } from "@/components/ui/Notice";
import { Segments } from "@/components/ui/Segments";
import { SEXES } from "@/constants/choices";
import { birthMoment } from "@/lib/core/calendar/birthMoment";
import { isLongitudeSuspect } from "@/lib/core/calendar/moment";
import { parseDate } from "@/lib/core/input/date";
import { parseLongitude } from "@/lib/core/input/longitude";
import { placeOfTown, townOf } from "@/lib/core/input/place";
import { parseOptionalTime } from "@/lib/core/input/time";
import { useT } from "@/lib/hooks/useT";
import { AmbiguityNotice } from "./AmbiguityNotice";
import { BirthTownRow } from "./BirthTownRow";
import { DateFields } from "./DateFields";
import { LongitudeField } from "./LongitudeField";
import { TimeField } from "./TimeField";
import type { BirthDraft } from "./useBirthDraft";
import { ZoneField } from "./ZoneField";

/** The date, time, place and sex of a birth, for a screen or a sheet. The form owns the draft (`useBirthDraft`). */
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
      : birthMoment({ date, timeZone, longitude, secondOccurrence }, time ?? "12:00", { mode: "solar" });
  const sexes = (["unstated", ...SEXES] as const).map((value) => ({
    value,
    label: t(`bazi.sex.${value}`),
    testID: `sex-${value}`,
  }));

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
      <BirthTownRow
        townName={townOf(text)?.name}
        onPick={(town) => change(placeOfTown(town, t("calendar.decimalMark")))}
      />
      <ZoneField timeZone={timeZone} moment={moment} onChange={(picked) => change(draft.placeIn(picked))} />
      <LongitudeField
        label={t("records.form.longitude")}
        text={text.longitude}
        submitted={submitted}
        onChange={(typed) => change({ longitude: typed })}
      />
      {moment && isLongitudeSuspect(moment) && (
        <Notice colour="caution" testID="suspect-longitude" text={t("records.form.suspectLongitude")} />
      )}
      <GroupHeading minor title={t("bazi.sex.label")} />
      <View className="gap-1">
        <Segments
          label={t("bazi.sex.label")}
          options={sexes}
          selected={text.sex ?? "unstated"}
          onSelect={(sex) => change({ sex: sex === "unstated" ? null : sex })}
        />
        <Footnote>{t("bazi.sex.hint")}</Footnote>
      </View>
    </View>
  );
}
