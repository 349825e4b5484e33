import type { ReactElement } from "react";
import { Circle, Path, Svg } from "react-native-svg";
import { usePalette } from "@/lib/hooks/usePalette";

const SYNODIC_MONTH_DAYS = 29.53;
const RADIUS = 10;

interface MoonFigureProps {
  lunarDay: number;
  /** From the south, the moon waxes from the left. */
  southern: boolean;
  size: number;
}

/** The moon as it roughly looks in the night of a lunar day. */
export function MoonFigure({ lunarDay, southern, size }: MoonFigureProps): ReactElement {
  const { heroFrom, onHero, fieldEdge } = usePalette();
  const angle = (2 * Math.PI * (lunarDay - 0.5)) / SYNODIC_MONTH_DAYS;
  const isWaxing = angle < Math.PI;
  const isCrescent = Math.cos(angle) > 0;
  const litOnRight = isWaxing !== southern;
  // Down the lit limb, then up the terminator, which is half an ellipse.
  const limb = `A${RADIUS} ${RADIUS} 0 0 ${Number(litOnRight)} 0 ${RADIUS}`;
  const bulge = (RADIUS * Math.abs(Math.cos(angle))).toFixed(2);
  const terminator = `A${bulge} ${RADIUS} 0 0 ${Number(litOnRight !== isCrescent)} 0 ${-RADIUS}`;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-11 -11 22 22">
      <Circle r={RADIUS + 0.4} fill={heroFrom} stroke={fieldEdge} strokeWidth={0.8} />
      <Path d={`M0 ${-RADIUS}${limb}${terminator}Z`} fill={onHero} />
    </Svg>
  );
}
