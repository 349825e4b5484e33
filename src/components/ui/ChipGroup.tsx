import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

interface ChipGroupProps {
  /** What the choice is about; spoken, not shown. */
  label: string;
  role?: "radiogroup" | "group";
  children: ReactNode;
}

/** Chips in wrapping rows. */
export function ChipGroup({ label, role = "radiogroup", children }: ChipGroupProps): ReactElement {
  return (
    <View role={role} aria-label={label} className="flex-row flex-wrap gap-x-2">
      {children}
    </View>
  );
}
