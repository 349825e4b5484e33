import type { ReactNode } from "react";
import { View } from "react-native";
import { GroupHeading } from "@/components/ui/GroupHeading";
import type { Group } from "./ReorderableGroups";

/** A group whose cards stand under its title. */
export function titledGroup(id: string, title: string, cards: ReactNode): Group {
  const content = (
    <View className="gap-2 pt-1">
      <GroupHeading title={title} />
      {cards}
    </View>
  );
  return { id, title, content };
}
