import { router } from "expo-router";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Glyph } from "@/components/ui/Glyph";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { MenuRow } from "@/components/ui/MenuRow";
import { Spotlight } from "@/components/ui/Spotlight";
import { PAID_FEATURES, type PaidFeature } from "@/lib/edition";
import { RouteSheet } from "@/components/shell/RouteSheet";
import { useHasHandover } from "@/lib/hooks/useHasHandover";
import { useT } from "@/lib/hooks/useT";
import { StoreButton } from "./StoreButton";

/** Lists the paid features, led by the one that the user reached for. */
export function UpgradeSheet({ wanted }: { wanted: PaidFeature }): ReactElement {
  const t = useT();
  const hasHandover = useHasHandover();
  return (
    <RouteSheet testID="upgrade-sheet" title={t("upgrade.title")} footer={<StoreButton />}>
      <Spotlight testID={`wanted-${wanted}`}>
        <Label variant="figure" colour="onHero" level={2}>
          {t(`upgrade.features.${wanted}.title`)}
        </Label>
        <Label colour="onHero">{t(`upgrade.features.${wanted}.text`)}</Label>
      </Spotlight>
      {hasHandover && (
        <MenuRow
          testID="upgrade-handover"
          icon={ArrowRightLeft}
          title={t("backup.handover.title")}
          subtitle={t("backup.handover.summary")}
          onPress={() => router.replace("/handover")}
        />
      )}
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
