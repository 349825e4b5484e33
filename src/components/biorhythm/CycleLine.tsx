import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import type { Cycle } from "@/lib/core/biorhythm/cycles";
import { usePalette } from "@/lib/hooks/usePalette";
import { CYCLE_LOOKS } from "./cycleLook";

interface CycleLineProps {
  cycle: Cycle;
  path: string;
  marker: readonly [x: number, y: number];
}

/** A cycle's line and its marker, inside an `Svg`. */
export function CycleLine({ cycle, path, marker: [x, y] }: CycleLineProps): ReactElement {
  const palette = usePalette();
  const { colour, dashes, marker } = CYCLE_LOOKS[cycle];
  return (
    <>
      <Path
        d={path}
        fill="none"
        stroke={palette[colour]}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={dashes}
      />
      <Path d={marker} transform={`translate(${x} ${y})`} fill={palette[colour]} stroke={palette.panel} />
    </>
  );
}

/** A sample of a cycle's line, to stand beside its name. */
export function CycleKey({ cycle }: { cycle: Cycle }): ReactElement {
  return (
    <Svg aria-hidden width={38} height={14}>
      <CycleLine cycle={cycle} path="M2 7H36" marker={[19, 7]} />
    </Svg>
  );
}
