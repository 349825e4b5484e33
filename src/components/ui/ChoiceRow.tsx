import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement, ReactNode } from "react";
import { Glyph, type Icon } from "./Glyph";
import { MenuRow } from "./MenuRow";

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  icon?: Icon;
  leading?: ReactNode;
  selected: boolean;
  onPress: () => void;
  testID?: string;
}

/** One row of a set from which one is chosen. Put the set in a view with the `radiogroup` role. */
export function ChoiceRow({ selected, ...row }: ChoiceRowProps): ReactElement {
  return (
    <MenuRow
      {...row}
      role="radio"
      aria-checked={selected}
      trailing={
        <Glyph icon={selected ? CircleCheck : Circle} colour={selected ? "brand" : "inkSoft"} size="large" />
      }
    />
  );
}
