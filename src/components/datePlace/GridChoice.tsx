import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

interface GridChoiceProps {
  spoken: string;
  selected: boolean;
  onPress: () => void;
  /** Text in the `onBrand` colour while selected. */
  children: ReactNode;
  testID?: string;
}

/** One of a set of tiles that stand three to a row. */
export function GridChoice({ spoken, selected, children, ...props }: GridChoiceProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      aria-label={spoken}
      className="w-1/3 p-0.5 active:opacity-70"
      {...props}
    >
      <View
        className={`min-h-11 grow items-center justify-center rounded-small border py-0.5 ${selected ? "border-brand bg-brand" : "border-divider bg-panel"}`}
      >
        {children}
      </View>
    </Pressable>
  );
}
