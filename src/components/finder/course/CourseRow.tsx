import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { gapBefore, keptVisits, withVisit, type Plan } from "@/lib/core/booking/course";
import { unlockedMethods } from "@/lib/edition";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { guardSecondTap } from "@/lib/navigation/tapGuard";
import type { FinderWords } from "../useFinderWords";
import { holdPlan, useHeldPlan } from "./plan.store";

interface CourseRowProps {
  plan: Plan;
  index: number;
  words: FinderWords;
}

function openVisit(plan: Plan, shown: number): void {
  useHeldPlan.setState({ plan, shown });
  router.navigate("/course-visit");
}

function restoreVisit(plan: Plan, index: number): void {
  holdPlan(withVisit(plan, index, { ...plan.course[index], dropped: false }));
  guardSecondTap();
}

/** One visit of a course, with the gap before it and, if that is longer than asked, why. */
export function CourseRow({ plan, index, words }: CourseRowProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const visit = plan.course[index];
  const date = words.date(visit.startMs, "short");
  const row = `flex-row items-center gap-2.5 pl-3.5 pr-2.5 ${index > 0 ? "border-t border-divider" : ""}`;
  if (visit.dropped) {
    return (
      <View className={row}>
        <Footnote className="flex-1">{t("booking.course.dropped", { date })}</Footnote>
        <Button
          variant="bare"
          icon={Undo2}
          label={t("booking.course.restore")}
          testID="restore-visit"
          onPress={() => restoreVisit(plan, index)}
        />
      </View>
    );
  }
  const gap = gapBefore(plan, index, unlockedMethods());
  return (
    <Pressable
      role="button"
      testID="course-visit"
      className={`min-h-14 py-2 active:opacity-70 ${row}`}
      onPress={() => openVisit(plan, index)}
    >
      <Label variant="figure" colour="brand" className="min-w-6 text-center">
        {keptVisits(plan.course.slice(0, index)).length + 1}
      </Label>
      <View className="flex-1 border-l border-divider pl-2.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Label variant="title">{date}</Label>
          <Label variant="title" colour="brand" className="shrink">
            {words.span(visit)}
          </Label>
        </View>
        <Footnote>
          {words.sources(visit.fit)}
          {gap?.cause === null && ` · ${t("booking.course.after", { count: gap.days })}`}
        </Footnote>
        {gap?.cause && (
          <Label variant="caption" colour="caution" testID="course-gap">
            {t(
              gap.cause === "dropped" || gap.cause === "swapped"
                ? "booking.course.gapByChoice"
                : "booking.course.gapOnDay",
              {
                after: t("booking.course.after", { count: gap.days }),
                date: format.date(gap.dueDay, "short"),
                cause: t(`booking.cause.${gap.cause}`),
              },
            )}
          </Label>
        )}
      </View>
      <Glyph icon={ChevronRight} colour="inkSoft" />
    </Pressable>
  );
}
