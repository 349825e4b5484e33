import type { PathProps } from "react-native-svg";
import { WHITE, type Palette } from "@/constants/palette";
import type { Layer } from "@/lib/core/anatomy/figure";

/** How each layer of a schematic is filled and stroked. */
export function inksOf(palette: Palette): Record<Layer, PathProps> {
  const { panel, earth, inkSoft, note, fire } = palette;
  // Bone is lighter than skin in both schemes.
  const ivory = panel === WHITE ? 0.85 : 0.12;
  return {
    skin: { fill: earth, fillOpacity: 0.13, stroke: inkSoft, strokeWidth: 1.5 },
    bones: { fill: WHITE, fillOpacity: ivory, stroke: earth, strokeOpacity: 0.45, strokeWidth: 0.9 },
    pale: { fill: WHITE, fillOpacity: ivory + 0.15, stroke: inkSoft },
    shaded: { fill: inkSoft, fillOpacity: 0.55 },
    lines: { stroke: inkSoft, strokeOpacity: 0.8 },
    muscle: { fill: note, fillOpacity: 0.24, stroke: note, strokeOpacity: 0.7, strokeWidth: 0.8 },
    bone: { fill: earth, fillOpacity: 0.2, stroke: earth, strokeOpacity: 0.8 },
    artery: { fill: fire, fillOpacity: 0.55 },
    line: { stroke: note, strokeWidth: 1.2, strokeDasharray: "4 3" },
    guide: { stroke: fire, strokeOpacity: 0.7, strokeDasharray: "4 3" },
  };
}
