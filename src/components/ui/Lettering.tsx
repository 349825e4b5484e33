import { useContext, type ReactElement } from "react";
import { Platform } from "react-native";
import { Text, type TextProps } from "react-native-svg";
import type { Palette } from "@/constants/palette";
import { FONTS } from "@/constants/scales";
import { LookContext } from "@/lib/hooks/usePalette";

interface LetteringProps extends Pick<TextProps, "x" | "textAnchor"> {
  /** The middle of the line. */
  y: number;
  size: number;
  face?: "inter" | "inter-bold" | "hanzi";
  colour?: keyof Palette;
  children: string;
}

/** From a line's middle to its baseline, in font sizes. `dominant-baseline` differs between platforms. */
const BASELINE_DROP = 0.36;

/** In a drawing, iOS takes only the family from a font's name. Elsewhere this would thicken the bold file. */
const BOLD = Platform.select({ ios: { fontWeight: "bold" } });

/** What `Label` is outside a drawing. */
export function Lettering({
  y,
  size,
  face = "inter",
  colour = "ink",
  ...props
}: LetteringProps): ReactElement {
  const { palette, systemFont, hanziFont } = useContext(LookContext);
  const font =
    systemFont && face !== "hanzi"
      ? { fontFamily: "sans-serif", fontWeight: face === "inter" ? "normal" : "bold" }
      : { fontFamily: FONTS[face === "hanzi" ? hanziFont : face], ...(face === "inter-bold" && BOLD) };
  return <Text y={y + size * BASELINE_DROP} fontSize={size} fill={palette[colour]} {...font} {...props} />;
}
