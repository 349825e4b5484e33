import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Frost } from "@/components/ui/Frost";
import { Label } from "@/components/ui/Label";
import { useT } from "@/lib/hooks/useT";
import { goBack } from "@/lib/navigation/goBack";
import { BrandTile } from "./BrandTile";

export interface MastheadProps {
  title: string;
  subtitle?: string;
  /** A screen on the stack, with a back button, rather than a tab. */
  stacked?: boolean;
  /** Buttons at the trailing edge. */
  actions?: ReactNode;
}

export function Masthead({ title, subtitle, stacked, actions }: MastheadProps): ReactElement {
  const t = useT();
  const { top } = useSafeAreaInsets();
  return (
    <Frost role="banner" className="border-b" style={{ paddingTop: top }}>
      <View
        className={`min-h-14 flex-row items-center py-1 pr-3.5 ${stacked ? "gap-1 pl-1" : "gap-2.5 pl-3.5"}`}
      >
        {stacked ? (
          <Button
            variant="bare"
            icon={ChevronLeft}
            iconOnly
            testID="back"
            label={t("common.back")}
            onPress={goBack}
          />
        ) : (
          <BrandTile />
        )}
        <View className="flex-1">
          <Label variant="title" colour={stacked ? "ink" : "brand"} level={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Label>
          {subtitle !== undefined && <Footnote maxFontSizeMultiplier={1.3}>{subtitle}</Footnote>}
        </View>
        {actions && <View className="flex-row gap-1.5">{actions}</View>}
      </View>
    </Frost>
  );
}
