import { Redirect } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import type { ReactElement } from "react";
import { View } from "react-native";
import { RouteSheet } from "@/components/shell/RouteSheet";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Glyph } from "@/components/ui/Glyph";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { MenuRow } from "@/components/ui/MenuRow";
import { swapsFor, withVisit, type CourseVisit, type Plan } from "@/lib/core/booking/course";
import { useT } from "@/lib/hooks/useT";
import { goBack } from "@/lib/navigation/goBack";
import { showOnDaily } from "../showOnDaily";
import { useFinderWords } from "../useFinderWords";
import { VisitCard } from "../VisitCard";
import { useHeldPlan } from "./plan.store";

function changeVisit(before: Plan, index: number, change: Partial<CourseVisit>): void {
  const changed = { ...before.course[index], ...change };
  const plan = withVisit(before, index, changed);
  useHeldPlan.setState({ plan, shown: plan.course.indexOf(changed) });
}

/** Moves, swaps or drops one visit of the course. */
export function CourseVisitSheet(): ReactElement {
  const t = useT();
  const words = useFinderWords();
  const { plan, shown } = useHeldPlan();
  const visit = plan?.course.at(shown);
  if (!plan || !visit) return <Redirect href="/finder" />;

  const finish = (change: Partial<CourseVisit>): void => {
    changeVisit(plan, shown, change);
    goBack();
  };

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="danger"
        label={t("booking.course.drop")}
        className="grow"
        testID="drop-visit"
        onPress={() => finish({ dropped: true })}
      />
      <Button
        variant="outline"
        label={t("booking.showOnDaily")}
        className="grow"
        testID="show-visit"
        onPress={() => showOnDaily(visit.fit, visit, plan.search.basis)}
      />
    </View>
  );
  const swaps = swapsFor(plan, shown);
  return (
    <RouteSheet title={t("booking.course.change")} footer={footer}>
      <VisitCard visit={visit} onMove={(moved) => changeVisit(plan, shown, moved)} />
      <GroupHeading minor title={t("booking.course.swap")} />
      {swaps.length === 0 && <Footnote>{t("booking.course.noSwap")}</Footnote>}
      <View className="gap-2">
        {swaps.map((swap, place) => (
          <MenuRow
            key={place}
            title={`${words.date(swap.startMs, "short")} · ${words.span(swap)}`}
            subtitle={words.sources(swap.fit)}
            trailing={<Glyph icon={ArrowLeftRight} />}
            testID="swap-visit"
            onPress={() => finish(swap)}
          />
        ))}
      </View>
    </RouteSheet>
  );
}
