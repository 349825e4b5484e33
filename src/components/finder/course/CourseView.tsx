import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import {
  fittingDayBeside,
  proposeCourse,
  RHYTHM_FIELDS,
  RHYTHM_LIMITS,
  type Rhythm,
} from "@/lib/core/booking/course";
import { daysOf } from "@/lib/core/booking/fits";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { NothingFits } from "../NothingFits";
import { Stepper } from "../Stepper";
import { useFinderWords } from "../useFinderWords";
import { CourseRow } from "./CourseRow";
import { discardPlan, holdPlan, type ShownPlan } from "./plan.store";

/** How many visits, how far apart and from when; then the visits. */
export function CourseView({
  plan,
  onRhythm,
}: {
  plan: ShownPlan;
  onRhythm: (rhythm: Rhythm) => void;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const words = useFinderWords();
  const { search, rhythm, course, isHeld } = plan;
  const [firstDay, lastDay] = daysOf(search);
  if (course.length === 0) return <NothingFits search={search} firstDay={firstDay} lastDay={lastDay} />;
  const startDay = course[0].fit.day;
  return (
    <>
      <Card flush>
        <View className="gap-1 py-2 pl-3.5 pr-2.5">
          {RHYTHM_FIELDS.map((field) => (
            <Stepper
              key={field}
              kind="number"
              label={t(`booking.course.${field}`)}
              text={String(rhythm[field])}
              down={rhythm[field] > RHYTHM_LIMITS[field].min ? rhythm[field] - 1 : null}
              up={rhythm[field] < RHYTHM_LIMITS[field].max ? rhythm[field] + 1 : null}
              testID={`course-${field}`}
              onStep={(value) => onRhythm({ ...rhythm, [field]: value })}
            />
          ))}
          <Stepper
            kind="time"
            label={t("booking.course.first")}
            text={format.date(startDay, "dayMonth")}
            down={fittingDayBeside(search, startDay, -1)}
            up={fittingDayBeside(search, startDay, 1)}
            testID="course-first"
            onStep={(day) => holdPlan({ search, rhythm, course: proposeCourse(search, rhythm, day) })}
          />
        </View>
      </Card>
      {course.length < rhythm.visits && (
        <Notice
          colour="caution"
          testID="course-short"
          text={t("booking.course.short", {
            found: course.length,
            asked: rhythm.visits,
            date: format.date(lastDay, "long"),
          })}
        />
      )}
      <Card flush>
        {course.map((_, index) => (
          <CourseRow key={index} plan={plan} index={index} words={words} />
        ))}
      </Card>
      {isHeld && (
        <Button
          variant="outline"
          label={t("booking.course.again")}
          testID="course-again"
          onPress={discardPlan}
        />
      )}
    </>
  );
}
