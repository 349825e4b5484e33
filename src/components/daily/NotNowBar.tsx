import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { View } from "react-native";
import { COLUMN } from "@/components/shell/ScreenFrame";
import { Button } from "@/components/ui/Button";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { clockTimeOf } from "@/lib/core/calendar/civil";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { showNow } from "@/lib/moment/selection.store";
import type { Reading } from "@/types/calendar";

/** Stays in view however far Daily is scrolled. It is at the bottom so that the steppers do not move. */
export function NotNowBar({ clock }: { clock: Reading }): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <View role="status" testID="not-now" className="bg-caution">
      <View className="flex-row items-center gap-2.5" style={[COLUMN, { paddingVertical: 6 }]}>
        <Glyph icon={History} colour="onBrand" size="large" />
        <View className="flex-1">
          <Label variant="strong" colour="onBrand" maxFontSizeMultiplier={1.2}>
            {t("daily.notNow")}
          </Label>
          <Label variant="caption" colour="onBrand" maxFontSizeMultiplier={1.2}>
            {`${format.date(clock.epochDay, "full")} · ${clockTimeOf(clock.msOfDay)}`}
          </Label>
        </View>
        <Button variant="outline" label={t("common.now")} onPress={showNow} />
      </View>
    </View>
  );
}
