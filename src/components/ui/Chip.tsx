import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Glyph, type Icon } from "./Glyph";
import { Label } from "./Label";

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** A radio is one of a set (see `ChipGroup`); a button has no selected state. */
  role?: "radio" | "checkbox" | "button";
  icon?: Icon;
  /** Spoken in place of the label. */
  spoken?: string;
  /** More text, after the label. */
  children?: ReactNode;
  testID?: string;
}

/** A pill, which always means tappable. It is drawn 34 high inside a target of 44. */
export function Chip({
  label,
  selected = false,
  role = "radio",
  icon,
  spoken,
  children,
  ...props
}: ChipProps): ReactElement {
  const colour = selected ? "onBrand" : "ink";
  const shape = icon ?? (selected ? Check : undefined);
  return (
    <Pressable
      role={role}
      aria-checked={role === "button" ? undefined : selected}
      aria-label={spoken ?? label}
      className="min-h-11 min-w-11 max-w-full justify-center active:opacity-70"
      {...props}
    >
      <View
        className={`min-h-8.5 flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1 ${selected ? "border-brand bg-brand" : "border-divider bg-panel"}`}
      >
        {shape && <Glyph icon={shape} colour={colour} size="small" />}
        <Label variant="captionStrong" colour={colour} className="shrink">
          {label}
          {children}
        </Label>
      </View>
    </Pressable>
  );
}
