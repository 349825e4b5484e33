import { Redirect } from "expo-router";
import { Fragment, useState, type ReactElement } from "react";
import { View } from "react-native";
import { RouteSheet } from "@/components/shell/RouteSheet";
import { Footnote } from "@/components/ui/Footnote";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { cycleSeenBy } from "@/lib/core/bazi/chart";
import { luckOfChart, presenceOn, solarYearAt } from "@/lib/core/bazi/luck";
import { relationsBetween } from "@/lib/core/bazi/relations";
import { yearPillar } from "@/lib/core/calendar/sexagenary";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { dotted } from "@/lib/i18n/dotted";
import { useClock } from "@/lib/moment/clock.store";
import { useToday } from "@/lib/moment/useMoment";
import type { ChartPillars, SideId } from "@/types/bazi";
import type { Pillar } from "@/types/calendar";
import { SignLine } from "../extras/parts";
import { RelationList } from "../RelationList";
import { RelationCounts } from "../RelationCounts";
import { useFilledSide } from "../useFilledSide";
import { namedPillars, natureOf, sideTitle, signOf } from "../wording";
import { decadeTitle, spanOf } from "./luckWording";
import { PeriodRow, type PeriodRowProps } from "./PeriodRow";

interface ReadingProps extends Pick<PeriodRowProps, "title" | "presence" | "testID"> {
  pillar: Pillar;
  /** What the pillar is called among the birth's. */
  name: string;
  natal: ChartPillars;
}

/** A luck or year pillar that unfolds into its reading against the birth chart. */
function PeriodReading({ pillar, name, natal, ...row }: ReadingProps): ReactElement {
  const t = useT();
  const [expanded, setExpanded] = useState(false);
  const seen = cycleSeenBy(natal.day[0].stem)[pillar.index];
  const born = namedPillars(t, natal);
  const visitor = { pillar, name, heading: name };
  const relations = relationsBetween(born, [visitor]);
  return (
    <>
      <PeriodRow {...row} pillar={seen} expanded={expanded} onPress={() => setExpanded(!expanded)}>
        <RelationCounts relations={relations} />
      </PeriodRow>
      {expanded && (
        <View testID={`${row.testID}-reading`} className="gap-2 py-2">
          {[seen, ...seen.hidden].map(({ stem, god }, rank) => {
            const sign = signOf("stem", stem);
            return (
              <Fragment key={rank}>
                {rank < 2 && (
                  <GroupHeading minor title={t(rank === 0 ? "bazi.pillar.stem" : "bazi.pillar.hidden")} />
                )}
                <SignLine
                  hanzi={sign.hanzi}
                  colour={sign.element}
                  title={t(`bazi.god.${god}`)}
                  detail={natureOf(t, sign)}
                />
              </Fragment>
            );
          })}
          <GroupHeading minor title={t("bazi.luck.against")} />
          <RelationList groups={[[...born, visitor]]} relations={relations} />
        </View>
      )}
    </>
  );
}

/** One luck pillar and its years. */
export function LuckSheet({ id, decadeIndex }: { id: SideId; decadeIndex: number }): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const presentYear = useClock(({ nowMs }) => solarYearAt(nowMs));
  const side = useFilledSide(id);
  const decade = side?.birth?.sex && luckOfChart(side.chart, side.birth.sex)?.decades[decadeIndex];
  if (!side || !decade) return <Redirect href="/bazi" />;

  const natal = side.chart.pillars;
  return (
    <RouteSheet testID="luck-sheet" title={dotted(t("bazi.luck.one"), format.pillar(decade.pillar))}>
      <View>
        <Label variant="strong" colour="brand">
          {sideTitle(t, format, side)}
        </Label>
        <Label colour="inkSoft">
          {t("bazi.luck.begins", { date: spanOf(decade.startDay.map((day) => format.date(day, "long"))) })}
        </Label>
      </View>
      <View>
        <PeriodReading
          testID="luck-decade"
          pillar={decade.pillar}
          name={t("bazi.luck.short")}
          title={decadeTitle(t, decade)}
          presence={presenceOn(decade, today)}
          natal={natal}
        />
      </View>
      <GroupHeading title={t("bazi.luck.years")} />
      <View>
        {decade.years.map((year) => (
          <PeriodReading
            key={year}
            testID={`luck-year-${year}`}
            pillar={yearPillar(year)}
            name={String(year)}
            title={String(year)}
            presence={year === presentYear ? "certain" : null}
            natal={natal}
          />
        ))}
      </View>
      <Footnote>{t("bazi.luck.yearsKey")}</Footnote>
    </RouteSheet>
  );
}
