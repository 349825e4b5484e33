import { Fragment, type ReactElement } from "react";
import { Circle, G, Path, Rect, Svg } from "react-native-svg";
import { Lettering } from "@/components/ui/Lettering";
import { FIGURE_SIZE } from "@/lib/core/anatomy/callouts";
import type { Figure } from "@/lib/core/anatomy/figure";
import { plus, straightPath } from "@/lib/core/anatomy/geometry";
import { usePalette } from "@/lib/hooks/usePalette";
import type { Spot } from "@/types/anatomy";
import type { PointCode } from "@/types/channel";
import { inksOf } from "./inks";

/** Landmarks are lettered, since numbers would read as cun. */
export const LANDMARK_LETTERS = "ABCD";

const xy = ([x, y]: Spot): { x: number; y: number } => ({ x, y });
const centre = ([cx, cy]: Spot): { cx: number; cy: number } => ({ cx, cy });

function NamePlate({ at: [x, y], name, main }: { at: Spot; name: string; main?: boolean }): ReactElement {
  const palette = usePalette();
  const size = main ? 15 : 13;
  // SVG cannot fit a box to its text. A Han character is one em wide, and others about two thirds.
  const width = 10 + size * [...name].reduce((ems, letter) => ems + (letter >= "\u2e80" ? 1 : 0.68), 0);
  const left = Math.max(1, Math.min(x - width / 2, FIGURE_SIZE - width - 1));
  return (
    <>
      <Rect
        x={left}
        y={y - size * 0.75}
        width={width}
        height={size * 1.5}
        rx={5}
        fill={main ? palette.fire : palette.panel}
        stroke={main ? palette.fire : palette.divider}
      />
      <Lettering
        x={left + width / 2}
        y={y}
        size={size}
        textAnchor="middle"
        face="inter-bold"
        colour={main ? "panel" : "inkSoft"}
      >
        {name}
      </Lettering>
    </>
  );
}

interface DrawingProps {
  code: PointCode;
  figure: Figure;
  /** Such as "1.5 cun". */
  distance: string | null;
  nameOf: (code: PointCode) => string;
}

export function Drawing({ code, figure, distance, nameOf }: DrawingProps): ReactElement {
  const palette = usePalette();
  const inks = inksOf(palette);
  const { layers, point, guides, landmarks, ruler } = figure;
  // A span without a distance in cun is divided in equal parts, of which the point marks the first.
  const measure = distance ?? (ruler?.end ? `1/${ruler.end.span}` : null);
  // Without a ruler the label has two lines, of which the name is the nearer to the point.
  const toName: Spot = [0, point.at[1] < point.pin[1] - 1 ? 10 : -10];
  const nameAt = measure !== null && !ruler ? plus(point.at, toName) : point.at;
  // The point's leader is as faint as the others, lest it be taken for a needle and its angle.
  const leaders = [{ pin: point.pin, at: nameAt }, ...guides, ...landmarks].map(({ pin, at }) =>
    straightPath([pin, at]),
  );
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${FIGURE_SIZE} ${FIGURE_SIZE}`}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {layers.map(([layer, path], index) => (
          <Path key={index} d={path} {...inks[layer]} />
        ))}
        {ruler && (
          <>
            <Path d={ruler.extensions} stroke={palette.inkSoft} strokeDasharray="1 3" />
            <Path d={ruler.scale} stroke={palette.inkSoft} />
            <Path d={ruler.measured} stroke={palette.fire} strokeWidth={2} />
          </>
        )}
        <Path d={leaders.join("")} stroke={palette.ink} strokeWidth={0.8} />
      </G>
      {measure !== null && (
        <Lettering
          {...xy(ruler?.labelAt ?? plus(point.at, toName, -1))}
          size={14}
          textAnchor="middle"
          face="inter-bold"
          colour="fire"
        >
          {measure}
        </Lettering>
      )}
      {distance !== null && ruler?.end && (
        <Lettering {...xy(ruler.end.at)} size={13} textAnchor="middle" colour="inkSoft">
          {String(ruler.end.span)}
        </Lettering>
      )}
      {landmarks.map(({ id, pin, at }, index) => (
        <Fragment key={id}>
          <Circle {...centre(pin)} r={1.7} fill={palette.ink} />
          <Circle {...centre(at)} r={10} fill={palette.panel} stroke={palette.ink} strokeWidth={0.8} />
          <Lettering {...xy(at)} size={13} textAnchor="middle" face="inter-bold">
            {LANDMARK_LETTERS[index]}
          </Lettering>
        </Fragment>
      ))}
      {guides.map((guide) => (
        <Fragment key={guide.code}>
          <Circle
            {...centre(guide.pin)}
            r={3.2}
            fill={palette.panel}
            stroke={palette.ink}
            strokeWidth={1.3}
          />
          <NamePlate at={guide.at} name={nameOf(guide.code)} />
        </Fragment>
      ))}
      <Circle {...centre(point.pin)} r={5.2} fill={palette.fire} stroke={palette.panel} strokeWidth={1.4} />
      <NamePlate main at={nameAt} name={nameOf(code)} />
    </Svg>
  );
}
