import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Label } from "./Label";

interface SegmentsProps<Value> {
  /** What the choice is about; spoken, not shown. */
  label: string;
  options: readonly { readonly value: Value; readonly label: string; readonly testID?: string }[];
  selected: Value;
  onSelect: (value: Value) => void;
}

/** One of a few, in a bar. Unlike chips, the parts keep their places when one is picked. */
export function Segments<Value extends string>({
  label,
  options,
  selected,
  onSelect,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-control bg-wash">
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === selected}
          testID={option.testID}
          className={`min-h-11 min-w-11 max-w-full grow justify-center rounded-control px-2 py-1 active:opacity-70 ${option.value === selected ? "bg-brand" : "bg-wash"}`}
          onPress={() => onSelect(option.value)}
        >
          <Label
            variant="captionStrong"
            colour={option.value === selected ? "onBrand" : "ink"}
            className="text-center"
          >
            {option.label}
          </Label>
        </Pressable>
      ))}
    </View>
  );
}
