import type { ReactElement } from "react";
import { View } from "react-native";
import { Label } from "@/components/ui/Label";
import type { ColourName } from "@/constants/palette";

interface SignTileProps {
  hanzi: string;
  colour?: ColourName;
  large?: boolean;
}

/** Characters on a tinted tile. The words beside it say the same, so it is not spoken. */
export function SignTile({ hanzi, colour = "brand", large }: SignTileProps): ReactElement {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-tag px-1 bg-${colour}/10 ${large ? "min-h-11 min-w-11" : "min-h-7 min-w-7"}`}
    >
      <Label hanzi variant={large ? "figure" : "title"} colour={colour}>
        {hanzi}
      </Label>
    </View>
  );
}
