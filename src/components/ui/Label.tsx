import { Children, memo, useContext, type ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import type { ColourName } from "@/constants/palette";
import { LookContext } from "@/lib/hooks/usePalette";
import { Announcement } from "./Announcement";
import { layoutStyles, textStyle, type LabelVariant } from "./textStyles";

export type { LabelVariant };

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
  hanzi = false,
  level,
  className,
  style,
  ...props
}: LabelProps): ReactElement {
  const own = textStyle(useContext(LookContext), variant, colour, hanzi);
  const layout = layoutStyles(className);
  const heading = level && { role: "heading" as const, "aria-level": level };
  const text = (
    <Text
      maxFontSizeMultiplier={1.6}
      {...heading}
      {...(layout ? { cssInterop: false } : { className })}
      style={[own, ...(layout ?? []), style]}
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
