import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import type { ColourName } from "@/constants/palette";
import { ICON_SIZES } from "@/constants/scales";
import { usePalette } from "@/lib/hooks/usePalette";

/** Import icons singly, from "lucide-react-native/icons/<name>". */
export type Icon = LucideIcon;

interface GlyphProps {
  icon: Icon;
  colour?: ColourName;
  size?: keyof typeof ICON_SIZES;
}

/** A decorative icon in a palette colour. */
export function Glyph({ icon: Shape, colour = "brand", size = "medium" }: GlyphProps): ReactElement {
  return <Shape aria-hidden color={usePalette()[colour]} size={ICON_SIZES[size]} style={{ flexShrink: 0 }} />;
}
