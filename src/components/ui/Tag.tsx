import type { ReactElement } from "react";
import { View } from "react-native";
import type { ColourName } from "@/constants/palette";
import { Glyph, type Icon } from "./Glyph";
import { Label } from "./Label";

interface TagProps {
  label: string;
  colour?: ColourName;
  icon?: Icon;
}

/** A status. Square-cornered, since pills mean tappable. Put it in a row, or it stretches. */
export function Tag({ label, colour = "brand", icon }: TagProps): ReactElement {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-tag border px-1.5 py-0.5 bg-${colour}/10 border-${colour}/25`}
    >
      {icon && <Glyph icon={icon} colour={colour} size="small" />}
      <Label variant="captionStrong" colour={colour} className="shrink">
        {label}
      </Label>
    </View>
  );
}
