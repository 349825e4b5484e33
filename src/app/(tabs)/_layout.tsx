import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { TabBar, TABS } from "@/components/shell/TabBar";
import { TabScene } from "@/components/shell/TabScene";

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={(props) => <TabScene {...props} />}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
