import type { ReactElement } from "react";
import { Rect } from "react-native-svg";
import { CORNERS } from "@/constants/scales";
import { usePalette } from "@/lib/hooks/usePalette";
import { Lettering } from "@/components/ui/Lettering";
import type { Sign } from "./wording";

interface DrawnSignProps {
  sign: Sign;
  x: number;
  y: number;
  size: number;
  /** Marks the day master. */
  solid?: boolean;
}

/** A stem or branch on a tile of its element's colour, inside a drawing. */
export function DrawnSign({ sign, x, y, size, solid }: DrawnSignProps): ReactElement {
  const fill = usePalette()[sign.element];
  return (
    <>
      <Rect
        x={x}
        y={y}
        width={size}
        height={size}
        rx={CORNERS.tag}
        fill={fill}
        fillOpacity={solid ? 1 : 0.1}
      />
      <Lettering
        x={x + size / 2}
        y={y + size / 2}
        size={size * 0.74}
        face="hanzi"
        colour={solid ? "panel" : sign.element}
        textAnchor="middle"
      >
        {sign.hanzi}
      </Lettering>
    </>
  );
}
