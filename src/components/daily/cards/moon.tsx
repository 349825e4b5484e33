import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { isSouthern } from "@/lib/core/calendar/seasons";
import { DAY_LODGINGS, dayCautions, HOUR_LODGINGS } from "@/lib/core/methods/moon";
import type { LunarDate } from "@/types/calendar";
import type { Reckoning } from "../Reckoning";
import type { DailyGroup } from "./group";
import { hourRows, stemRows } from "./lookUps";
import { MoonFigure } from "./MoonFigure";

const dayName = (t: TFunction, { day }: LunarDate): string => t("calendar.lunarDays").split("|")[day - 1];

function MoonBody({ t, format, moment, school }: Reckoning): ReactElement {
  const { lunar, dayStem, hourBranch } = dayCautions(moment, school);
  const lodgings = [
    { of: "day", area: DAY_LODGINGS[dayStem], sign: format.stem(dayStem) },
    { of: "hour", area: HOUR_LODGINGS[hourBranch], sign: format.branch(hourBranch) },
  ] as const;
  return (
    <>
      {lunar && (
        <View accessible className="flex-row items-center gap-2.5" testID="lunar-day">
          <MoonFigure lunarDay={lunar.day} southern={isSouthern(school, moment.basis.timeZone)} size={40} />
          <View className="flex-1">
            <Label variant="figure">{t("daily.moon.lunarDay", { day: dayName(t, lunar) })}</Label>
            <Footnote>{t("daily.moon.month", { month: format.lunarMonth(lunar) })}</Footnote>
          </View>
        </View>
      )}
      <Label>{t("daily.moon.saying")}</Label>
      <GroupHeading minor title={t("daily.moon.spirit")} />
      <View className="flex-row gap-2">
        {lodgings.map(({ of, area, sign }) => (
          <View key={of} accessible className="flex-1">
            <Label variant="title" testID={`spirit-${of}`}>
              {t(`daily.moon.areas.${area}`)}
            </Label>
            <Footnote>{t(`daily.moon.of.${of}`, { sign })}</Footnote>
          </View>
        ))}
      </View>
    </>
  );
}

export const MOON: DailyGroup = {
  method: "moon",
  Body: MoonBody,
  height: 330,
  choices: ["daySchool", "summerTime"],
  sources: ["suWen26", "qianjinYifang", "leijingTuyi", "dacheng"],
  summarise({ t, moment, school }) {
    const { lunar, endMs } = dayCautions(moment, school);
    if (!lunar) return { endMs };
    const southern = isSouthern(school, moment.basis.timeZone);
    return {
      endMs,
      text: t("daily.moon.day", { day: dayName(t, lunar) }),
      figure: <MoonFigure lunarDay={lunar.day} southern={southern} size={20} />,
    };
  },
  working: ({ t }) => t("daily.moon.doubt"),
  lookUps(wording) {
    const { t } = wording;
    return [
      {
        title: t("daily.lookUps.spiritByDay"),
        rows: stemRows(wording, (stem) => t(`daily.moon.areas.${DAY_LODGINGS[stem]}`)),
      },
      {
        title: t("daily.lookUps.spiritByHour"),
        rows: hourRows(wording, (branch) => t(`daily.moon.areas.${HOUR_LODGINGS[branch]}`)),
      },
    ];
  },
};
