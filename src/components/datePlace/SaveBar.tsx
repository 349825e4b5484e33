import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { clockTimeOf } from "@/lib/core/calendar/civil";
import { fourPillars } from "@/lib/core/calendar/sexagenary";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { Moment } from "@/types/calendar";

/** The bar stands above the keyboard, where large text would leave no room for the field. */
const MAX_GROWTH = 1.2;

function Outcome({ moment }: { moment: Moment }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { day, hour } = fourPillars(moment);
  return (
    <>
      <Label variant="strong" maxFontSizeMultiplier={MAX_GROWTH}>
        {`${format.date(moment.clock.epochDay, "full")} · ${clockTimeOf(moment.clock.msOfDay)}`}
      </Label>
      <Footnote maxFontSizeMultiplier={MAX_GROWTH}>
        {t("datePlace.pillars", { day: format.pillar(day), hour: format.pillar(hour) })}
      </Footnote>
    </>
  );
}

interface SaveBarProps {
  moment: Moment | null;
  onSave: () => void;
}

/** Save, beside what Daily will then show. */
export function SaveBar({ moment, onSave }: SaveBarProps): ReactElement {
  const t = useT();
  return (
    <View className="flex-row items-center gap-2">
      <View testID="draft-summary" className="flex-1">
        {moment ? (
          <Outcome moment={moment} />
        ) : (
          <Footnote maxFontSizeMultiplier={MAX_GROWTH}>{t("datePlace.incomplete")}</Footnote>
        )}
      </View>
      <Button testID="save-date-place" label={t("common.save")} onPress={onSave} />
    </View>
  );
}
