/** Labels are styled without classes, which NativeWind would work out again for each of hundreds. */
import { Platform, StyleSheet, type TextStyle } from "react-native";
import type { ColourName } from "@/constants/palette";
import { FONTS, TEXT_SIZES } from "@/constants/scales";
import type { Look } from "@/lib/hooks/usePalette";

const VARIANTS = {
  tab: ["tab", "bold"],
  caption: ["caption", "regular"],
  captionStrong: ["caption", "bold"],
  overline: ["caption", "bold"],
  body: ["body", "regular"],
  strong: ["body", "bold"],
  title: ["title", "bold"],
  heading: ["heading", "heavy"],
  figure: ["figure", "heavy"],
  display: ["display", "heavy"],
  hero: ["hero", "heavy"],
} as const;

export type LabelVariant = keyof typeof VARIANTS;

const INTER = { regular: "inter", bold: "inter-bold", heavy: "inter-heavy" } as const;
const SYSTEM = { regular: "400", bold: "700", heavy: "800" } as const;
const OVERLINE: TextStyle = { textTransform: "uppercase", letterSpacing: 0.3 };

const IS_WEB = Platform.OS === "web";

/** Each file is one weight. Asked for a bold of it, by a label around this one, Android drops the font. */
const bundled = (font: keyof typeof FONTS): TextStyle => ({
  fontFamily: IS_WEB ? `${FONTS[font]}, system-ui, sans-serif` : FONTS[font],
  fontWeight: "400",
});

/** In rem, the browser's font size acts like a phone's text size. Tab labels keep theirs, as the platforms' do. */
function sized(size: keyof typeof TEXT_SIZES): TextStyle {
  const [fontSize, lineHeight] = TEXT_SIZES[size].map((points) =>
    IS_WEB && size !== "tab" ? `${points / 16}rem` : points,
  );
  return { fontSize, lineHeight } as TextStyle;
}

const made: Record<string, TextStyle> = {};

export function textStyle(look: Look, variant: LabelVariant, colour: ColourName, hanzi: boolean): TextStyle {
  const [size, weight] = VARIANTS[variant];
  const font = hanzi ? look.hanziFont : look.systemFont ? null : INTER[weight];
  const color = look.palette[colour];
  return (made[variant + font + color] ??= StyleSheet.create({
    text: {
      color,
      ...sized(size),
      ...(font ? bundled(font) : { fontWeight: SYSTEM[weight] }),
      ...(variant === "overline" && OVERLINE),
    },
  }).text);
}

/** The classes that most labels come with. */
const LAYOUT: Partial<Record<string, TextStyle>> = StyleSheet.create({
  shrink: { flexShrink: 1 },
  "flex-1": { flexGrow: 1, flexShrink: 1, flexBasis: "0%" },
  "w-full": { width: "100%" },
  "max-w-full": { maxWidth: "100%" },
  "text-center": { textAlign: "center" },
  "text-right": { textAlign: "right" },
});

/** The styles that a label's classes stand for, or null if they need NativeWind. */
export function layoutStyles(className = ""): TextStyle[] | null {
  const styles = className
    .split(" ")
    .filter(Boolean)
    .map((name) => LAYOUT[name]);
  return styles.every((style) => style !== undefined) ? styles : null;
}
