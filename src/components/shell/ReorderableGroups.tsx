import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type { OrderedScreen } from "@/types/settings";
import { COLUMN } from "./ScreenFrame";

export interface Group {
  readonly id: string;
  /** Names the group in the Arrange view and to screen readers. The content shows its own heading. */
  readonly title: string;
  readonly content: ReactNode;
}

interface ReorderableGroupsProps {
  screen: OrderedScreen;
  /** In their default order. */
  groups: readonly Group[];
  /** Scrolls with the groups, above them. */
  header?: ReactNode;
}

/** A screen's scroller and its groups. */
export function ReorderableGroups({ screen, groups, header }: ReorderableGroupsProps): ReactElement {
  return (
    <ScrollView testID={`groups-${screen}`} contentContainerStyle={COLUMN}>
      <View className="gap-3">
        {header}
        {groups.map(({ id, content }) => (
          <View key={id} testID={`group-${id}`}>
            {content}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
