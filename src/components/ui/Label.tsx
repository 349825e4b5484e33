import { Children, memo, useContext, type ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import type { ColourName } from "@/constants/palette";
import { LookContext } from "@/lib/hooks/usePalette";
import { Announcement } from "./Announcement";

const VARIANTS = {
  tab: ["text-tab", "bold"],
  caption: ["text-caption", "regular"],
  captionStrong: ["text-caption", "bold"],
  overline: ["text-caption uppercase tracking-wide", "bold"],
  body: ["text-body", "regular"],
  strong: ["text-body", "bold"],
  title: ["text-title", "bold"],
  heading: ["text-heading", "heavy"],
  figure: ["text-figure", "heavy"],
  display: ["text-display", "heavy"],
  hero: ["text-hero", "heavy"],
} as const;

const INTER = { regular: "font-inter", bold: "font-inter-bold", heavy: "font-inter-heavy" };
const SYSTEM = { regular: "font-normal", bold: "font-bold", heavy: "font-extrabold" };
/** The serif is bold already. Asked for a bold of it, by a label around this one, Android drops it. */
const SERIF = { hanzi: "font-hanzi font-normal", kanji: "font-kanji font-normal" };

export type LabelVariant = keyof typeof VARIANTS;

export interface LabelProps extends TextProps {
  variant?: LabelVariant;
  colour?: ColourName;
  /** Sets stems, branches and point names in the bundled serif. */
  hanzi?: boolean;
  /** Makes the text a heading for screen readers. */
  level?: 1 | 2 | 3;
}

/** All text in the app. `className` is for layout only. With the alert role, screen readers speak it at once. */
export const Label = memo(function Label({
  variant = "body",
  colour = "ink",
  hanzi,
  level,
  className = "",
  ...props
}: LabelProps): ReactElement {
  const { systemFont, hanziFont } = useContext(LookContext);
  const [size, weight] = VARIANTS[variant];
  const font = hanzi ? SERIF[hanziFont] : (systemFont ? SYSTEM : INTER)[weight];
  const heading = level && { role: "heading" as const, "aria-level": level };
  const text = (
    <Text
      maxFontSizeMultiplier={1.6}
      {...heading}
      className={`${size} ${font} text-${colour} ${className}`}
      {...props}
    />
  );
  if (props.role !== "alert") return text;
  const words = Children.toArray(props.children).filter((child) => typeof child !== "object");
  return (
    <>
      {text}
      <Announcement text={words.join("")} />
    </>
  );
});
