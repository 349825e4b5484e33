import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLUMN } from "@/components/shell/ScreenFrame";
import { Button } from "@/components/ui/Button";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { clockTimeOf } from "@/lib/core/calendar/civil";
import { useFormat } from "@/lib/hooks/useFormat";
import { showNow } from "@/lib/stores/moment.store";
import type { Reading } from "@/types/calendar";

/** Stays in view however far Daily is scrolled. It is at the bottom so that the steppers do not move. */
export function NotNowBar({ clock }: { clock: Reading }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View role="status" testID="not-now" className="bg-caution">
      <View className="flex-row items-center gap-2.5" style={[COLUMN, { paddingVertical: 6 }]}>
        <Glyph icon={History} tone="onBrand" size="large" />
        <View className="flex-1">
          <Label variant="strong" tone="onBrand" maxFontSizeMultiplier={1.2}>
            {t("daily.notNow")}
          </Label>
          <Label variant="caption" tone="onBrand" maxFontSizeMultiplier={1.2}>
            {`${format.date(clock.epochDay, "full")} · ${clockTimeOf(clock.msOfDay)}`}
          </Label>
        </View>
        <Button variant="outline" label={t("common.now")} onPress={showNow} />
      </View>
    </View>
  );
}
