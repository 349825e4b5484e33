import { Tabs } from "expo-router/js-tabs";
import type { NavigationState } from "expo-router/react-navigation";
import type { ReactElement } from "react";
import { Scene } from "@/components/shell/Scene";
import { TabBar, TABS } from "@/components/shell/TabBar";

/** The chosen tab is still in view behind a sheet, when it has lost the focus. */
const isChosen = ({ key }: { key: string }, { routes, index }: NavigationState): boolean =>
  routes[index].key === key;

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, navigation, children }) => (
        <Scene exposure={isChosen(route, navigation.getState()) ? "shown" : "hidden"}>{children}</Scene>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
