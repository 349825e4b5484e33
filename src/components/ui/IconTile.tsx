import type { ReactElement } from "react";
import { View } from "react-native";
import { Glyph, type Icon } from "./Glyph";

export function IconTile({ icon, large }: { icon: Icon; large?: boolean }): ReactElement {
  return (
    <View
      className={`items-center justify-center bg-wash ${large ? "h-16 w-16 rounded-feature" : "h-9 w-9 rounded-small"}`}
    >
      <Glyph icon={icon} size={large ? "large" : "medium"} />
    </View>
  );
}
