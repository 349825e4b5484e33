import type { ReactElement } from "react";
import { Pressable } from "react-native";
import type { ColourName } from "@/constants/palette";
import { Glyph, type Icon } from "./Glyph";
import { Label } from "./Label";

const VARIANTS = {
  primary: ["bg-brand border-brand", "onBrand"],
  outline: ["bg-panel border-divider", "brand"],
  danger: ["bg-panel border-alarm/25", "alarm"],
  bare: ["border-transparent", "brand"],
  onHero: ["bg-onHero/10 border-onHero/25", "onHero"],
} as const satisfies Record<string, readonly [string, ColourName]>;

const DISABLED = ["bg-divider/40 border-transparent", "inkSoft"] as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: Icon;
  /** Shows the icon alone; the label is still spoken. */
  iconOnly?: boolean;
  /** Spoken in place of the label. */
  spoken?: string;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  variant = "primary",
  icon,
  iconOnly,
  spoken,
  className = "",
  ...props
}: ButtonProps): ReactElement {
  const [surface, colour] = props.disabled ? DISABLED : VARIANTS[variant];
  const padding = iconOnly ? "" : "px-3.5 py-2";
  return (
    <Pressable
      role="button"
      aria-label={spoken ?? label}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-control border active:opacity-70 ${padding} ${surface} ${className}`}
      {...props}
    >
      {icon && <Glyph icon={icon} colour={colour} />}
      {!iconOnly && (
        <Label variant="strong" colour={colour} className="shrink text-center">
          {label}
        </Label>
      )}
    </Pressable>
  );
}
