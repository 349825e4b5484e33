import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { fourPillars } from "@/lib/core/calendar/sexagenary";
import { dateWindow } from "@/lib/edition";
import { useClockText } from "@/lib/hooks/useClockText";
import { useFormat } from "@/lib/hooks/useFormat";
import { useSchool } from "@/lib/hooks/useSchool";
import { useT } from "@/lib/hooks/useT";
import type { Moment } from "@/types/calendar";
import type { SectionProps } from "./useSections";

/** The bar stands above the keyboard, where large text would leave no room for the field. */
const MAX_GROWTH = 1.2;

function Outcome({ moment }: { moment: Moment }): ReactElement {
  const t = useT();
  const format = useFormat();
  const clockText = useClockText(moment);
  const { day, hour } = fourPillars(moment, useSchool().daySchool);
  return (
    <>
      <Label variant="strong" maxFontSizeMultiplier={MAX_GROWTH}>
        {`${format.date(moment.clock.epochDay, "full")} · ${clockText.at(moment.instantMs)}`}
      </Label>
      <Footnote maxFontSizeMultiplier={MAX_GROWTH}>
        {t("datePlace.pillars", { day: format.pillar(day), hour: format.pillar(hour) })}
      </Footnote>
    </>
  );
}

/** Save, beside what Daily will then show, or what is still in the way. */
export function SaveBar({ form, sections, onSave }: SectionProps & { onSave: () => void }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { obstacle, moment, submitted } = form;
  const { firstDay, lastDay } = dateWindow(form.today);
  return (
    <View ref={sections.mark("saveBar")} className="flex-row items-center gap-2">
      <View testID="draft-summary" className="flex-1">
        {obstacle ? (
          <Footnote
            role={submitted ? "alert" : undefined}
            colour={submitted ? "alarm" : "inkSoft"}
            maxFontSizeMultiplier={MAX_GROWTH}
          >
            {t(`datePlace.obstacle.${obstacle}`, {
              first: format.date(firstDay, "dayMonth"),
              last: format.date(lastDay, "dayMonth"),
            })}
          </Footnote>
        ) : (
          moment && <Outcome moment={moment} />
        )}
      </View>
      <Button testID="save-date-place" label={t("common.save")} onPress={onSave} />
    </View>
  );
}
