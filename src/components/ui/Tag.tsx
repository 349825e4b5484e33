import { memo, type ReactElement } from "react";
import { View } from "react-native";
import type { Tone } from "@/constants/palette";
import { Glyph, type Icon } from "./Glyph";
import { Label } from "./Label";

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

/** A status. Square-cornered, since pills mean tappable. Put it in a row, or it stretches. */
export const Tag = memo(function Tag({ label, tone = "brand", icon }: TagProps): ReactElement {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-tag border px-1.5 py-0.5 bg-${tone}/10 border-${tone}/25`}
    >
      {icon && <Glyph icon={icon} tone={tone} size="small" />}
      <Label variant="captionStrong" tone={tone} className="shrink">
        {label}
      </Label>
    </View>
  );
});
