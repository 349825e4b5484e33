import { router } from "expo-router";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { MenuRow } from "@/components/ui/MenuRow";
import { TEN_GODS } from "@/constants/bazi";
import { useT } from "@/lib/hooks/useT";
import { useSetting } from "@/lib/stores/settings.store";
import { useGridLayout } from "./gridLayout";

/** The abbreviations of the ten gods, in the languages that need any. */
function GodKey(): ReactElement | null {
  const t = useT();
  const entries = TEN_GODS.map((god) => [t(`bazi.godShort.${god}`), t(`bazi.god.${god}`)])
    .filter(([short, full]) => short !== full)
    .map((entry) => entry.join(" ").replaceAll(" ", "\u00a0"));
  if (entries.length === 0) return null;
  return <Footnote>{entries.join("\u00a0· ")}</Footnote>;
}

/** How to read the charts, and the way to the school that they follow. */
export function ChartFootnotes(): ReactElement {
  const t = useT();
  const { hiddenLine } = useGridLayout();
  const daySchool = useSetting("daySchool");
  return (
    <>
      <View className="gap-1.5">
        {hiddenLine === 0 && <GodKey />}
        <Footnote>{t("bazi.tapHint")}</Footnote>
      </View>
      <MenuRow
        testID="bazi-school"
        icon={GraduationCap}
        title={t("school.title")}
        subtitle={t(`bazi.basis.${daySchool}`)}
        onPress={() => router.navigate("/settings/school")}
      />
    </>
  );
}
