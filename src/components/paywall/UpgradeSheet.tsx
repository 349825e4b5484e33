import Check from "lucide-react-native/icons/check";
import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { flash } from "@/components/ui/FlashMessage";
import { Footnote } from "@/components/ui/Footnote";
import { Glyph } from "@/components/ui/Glyph";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { Spotlight } from "@/components/ui/Spotlight";
import { openStorePage } from "@/lib/device/storePage";
import { PAID_FEATURES, type PaidFeature } from "@/lib/edition";
import { RouteSheet } from "@/components/shell/RouteSheet";
import { useT } from "@/lib/hooks/useT";

/** Lists the paid features, led by the one that the user reached for. */
export function UpgradeSheet({ wanted }: { wanted: PaidFeature }): ReactElement {
  const t = useT();
  const openStore = (): void => void openStorePage().catch(() => flash(t("upgrade.failed"), "alarm"));
  return (
    <RouteSheet
      testID="upgrade-sheet"
      title={t("upgrade.title")}
      footer={<Button icon={ExternalLink} label={t("upgrade.open")} onPress={openStore} />}
    >
      <Spotlight testID={`wanted-${wanted}`}>
        <Label variant="figure" colour="onHero" level={2}>
          {t(`upgrade.features.${wanted}.title`)}
        </Label>
        <Label colour="onHero">{t(`upgrade.features.${wanted}.text`)}</Label>
      </Spotlight>
      <GroupHeading minor title={t("upgrade.alsoIncluded")} />
      {PAID_FEATURES.filter((feature) => feature !== wanted).map((feature) => (
        <View key={feature} className="flex-row gap-2.5">
          <Glyph icon={Check} colour="good" />
          <View className="flex-1">
            <Label variant="strong">{t(`upgrade.features.${feature}.title`)}</Label>
            <Footnote>{t(`upgrade.features.${feature}.text`)}</Footnote>
          </View>
        </View>
      ))}
    </RouteSheet>
  );
}
