import Moon from "lucide-react-native/icons/moon";
import Palette from "lucide-react-native/icons/palette";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { View } from "react-native";
import { LockedRow } from "@/components/paywall/LockedRow";
import { ChoiceRow } from "@/components/ui/ChoiceRow";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { APPEARANCES } from "@/constants/choices";
import { THEME_COLORS } from "@/constants/palette";
import { isLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { changeSettings, useSetting } from "@/lib/stores/settings.store";

const ICONS = { light: Sun, dark: Moon, system: Smartphone };
const COLOR_NAMES = Object.keys(THEME_COLORS) as (keyof typeof THEME_COLORS)[];

function Swatch({ color }: { color: string }): ReactElement {
  return (
    <View className="h-9 w-9 rounded-small border border-fieldEdge" style={{ backgroundColor: color }} />
  );
}

export function AppearanceChoices(): ReactElement {
  const t = useT();
  const currentAppearance = useSetting("appearance");
  const currentColor = useSetting("themeColor").toLowerCase();
  if (isLocked("theme")) {
    return (
      <LockedRow
        feature="theme"
        testID="locked-theme"
        icon={Palette}
        title={t("upgrade.features.theme.title")}
        subtitle={t("upgrade.features.theme.text")}
      />
    );
  }
  return (
    <>
      <GroupHeading minor title={t("more.theme.appearance")} />
      <View role="radiogroup" aria-label={t("more.theme.appearance")} className="gap-2 pb-1">
        {APPEARANCES.map((appearance) => (
          <ChoiceRow
            key={appearance}
            icon={ICONS[appearance]}
            title={t(`more.theme.appearances.${appearance}`)}
            selected={appearance === currentAppearance}
            onPress={() => changeSettings({ appearance })}
          />
        ))}
      </View>
      <GroupHeading minor title={t("more.theme.color")} />
      <View role="radiogroup" aria-label={t("more.theme.color")} className="gap-2">
        {COLOR_NAMES.map((name) => (
          <ChoiceRow
            key={name}
            leading={<Swatch color={THEME_COLORS[name]} />}
            title={t(`more.theme.colors.${name}`)}
            selected={THEME_COLORS[name] === currentColor}
            onPress={() => changeSettings({ themeColor: THEME_COLORS[name] })}
          />
        ))}
      </View>
    </>
  );
}
