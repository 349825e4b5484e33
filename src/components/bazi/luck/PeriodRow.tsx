import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { dotted } from "@/lib/i18n/dotted";
import type { ChartPillar } from "@/types/bazi";
import { PillarTiles } from "../PillarStrip";

export interface PeriodRowProps {
  pillar: ChartPillar;
  /** Its years, or its year. */
  title: string;
  presence: "certain" | "possible" | null;
  /** Left out where the row opens a sheet. */
  expanded?: boolean;
  onPress: () => void;
  testID: string;
  children?: ReactNode;
}

/** A luck or year pillar, with the ten gods of its stem and of its branch's main stem. */
export function PeriodRow({
  pillar,
  title,
  presence,
  expanded,
  children,
  ...props
}: PeriodRowProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const gods = [pillar, pillar.hidden[0]].map(({ god }) => t(`bazi.god.${god}`).replaceAll(" ", "\u00a0"));
  const fold = expanded ? ChevronUp : ChevronDown;
  return (
    <Pressable
      role="button"
      aria-expanded={expanded}
      className={`-mx-3.5 min-h-11 flex-row items-center gap-2 border-t border-divider py-2 pl-3 pr-2.5 active:opacity-70 ${presence ? "bg-wash" : "bg-transparent"}`}
      {...props}
    >
      <View className="flex-row gap-0.5 rounded-small bg-panel p-0.5">
        <PillarTiles pillar={pillar} />
      </View>
      <View className="flex-1">
        {presence && (
          <Label variant="overline" colour="brand">
            {t(`bazi.luck.present.${presence}`)}
          </Label>
        )}
        <Label variant="strong">{title}</Label>
        <Footnote>{dotted(format.pillarSound(pillar), gods.join("\u00a0/ "))}</Footnote>
        {children}
      </View>
      <Glyph icon={expanded === undefined ? ChevronRight : fold} colour="inkSoft" />
    </Pressable>
  );
}
