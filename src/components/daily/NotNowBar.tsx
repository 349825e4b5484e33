import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { View } from "react-native";
import { COLUMN } from "@/components/shell/ScreenFrame";
import { Button } from "@/components/ui/Button";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { showNow } from "@/lib/moment/selection.store";
import { useReckoning } from "./Reckoning";

/** Stays in view however far Daily is scrolled. It is at the bottom so that the steppers do not move. */
export function NotNowBar(): ReactElement | null {
  const { t, format, clock, moment, isNow } = useReckoning();
  if (isNow) return null;
  return (
    <View role="status" testID="not-now" className="bg-caution">
      <View className="flex-row items-center gap-2.5" style={[COLUMN, { paddingVertical: 4 }]}>
        <Glyph icon={History} colour="onBrand" size="large" />
        <View className="flex-1">
          <Label variant="strong" colour="onBrand" maxFontSizeMultiplier={1.2}>
            {t("daily.notNow")}
          </Label>
          <Label variant="caption" colour="onBrand" maxFontSizeMultiplier={1.2}>
            {`${format.date(moment.clock.epochDay, "full")} · ${clock.at(moment.instantMs)}`}
          </Label>
        </View>
        <Button variant="outline" label={t("common.now")} onPress={showNow} />
      </View>
    </View>
  );
}
