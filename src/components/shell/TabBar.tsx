import type { BottomTabBarProps } from "expo-router/js-tabs";
import Activity from "lucide-react-native/icons/activity";
import Clock from "lucide-react-native/icons/clock";
import Columns4 from "lucide-react-native/icons/columns-4";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Rows3 from "lucide-react-native/icons/rows-3";
import Spline from "lucide-react-native/icons/spline";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Frost } from "@/components/ui/Frost";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { useT } from "@/lib/hooks/useT";

export const TABS = [
  { route: "index", label: "daily", icon: Clock },
  { route: "yi-jing", label: "yiJing", icon: Rows3 },
  { route: "channels", label: "channels", icon: Spline },
  { route: "bazi", label: "bazi", icon: Columns4 },
  { route: "biorhythm", label: "biorhythm", icon: Activity },
  { route: "more", label: "more", icon: Ellipsis },
] as const;

interface TabKeyProps extends Pick<BottomTabBarProps, "navigation"> {
  tab: (typeof TABS)[number];
  selected: boolean;
}

function TabKey({ tab: { route, label, icon }, selected, navigation }: TabKeyProps): ReactElement {
  const t = useT();
  const colour = selected ? "brand" : "inkSoft";
  return (
    <Pressable
      key={route}
      role="tab"
      aria-selected={selected}
      testID={`tab-${label}`}
      className="min-h-15 min-w-11 grow items-center justify-center gap-0.5 px-px active:opacity-70"
      onPress={() => navigation.navigate(route)}
    >
      <View
        className={`h-7 w-10 items-center justify-center rounded-full ${selected ? "bg-wash" : "bg-transparent"}`}
      >
        <Glyph icon={icon} colour={colour} size="large" />
      </View>
      <Label variant="tab" colour={colour} allowFontScaling={false}>
        {t(`common.tabs.${label}`)}
      </Label>
    </Pressable>
  );
}

/** Tabs take the width that their labels need, so that six fit on a narrow phone in every language. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const current = state.routes[state.index].name;
  return (
    <Frost role="navigation" className="border-t" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-[720px] flex-row self-center px-0.5">
        {TABS.map((tab) => (
          <TabKey key={tab.route} tab={tab} selected={tab.route === current} navigation={navigation} />
        ))}
      </View>
    </Frost>
  );
}
