import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Label } from "./Label";

interface GroupHeadingProps {
  title: string;
  /** Small capitals with a rule, for a section inside a card or form. */
  minor?: boolean;
  trailing?: ReactNode;
}

export function GroupHeading({ title, minor, trailing }: GroupHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Label
        level={2}
        variant={minor ? "overline" : "heading"}
        colour={minor ? "inkSoft" : "ink"}
        className={minor ? "shrink" : "flex-1"}
      >
        {title}
      </Label>
      {minor && <View className="h-px flex-1 bg-divider" />}
      {trailing}
    </View>
  );
}
