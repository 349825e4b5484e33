import { Fragment, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import type { ColourName } from "@/constants/palette";
import { GUTTER } from "@/constants/scales";
import type { Layer, Relation } from "@/lib/core/bazi/relations";
import { usePalette } from "@/lib/hooks/usePalette";
import { useT } from "@/lib/hooks/useT";
import type { PlacedPillar } from "@/types/bazi";
import { DrawnSign } from "../DrawnSign";
import { SMALL_FONT, TILE_GAP } from "../gridLayout";
import { Lettering } from "../Lettering";
import { signOf } from "../wording";
import { assignLanes } from "./lanes";

interface RelationLinksProps {
  pillars: readonly PlacedPillar[];
  /** Numbered from 1 in this order, which has the stems first. */
  relations: readonly Relation[];
}

const TILE = 26;
const LANE = 20;
const CAPTION = 18;
const BADGE_RADIUS = 8.5;
const CHART_GAP = 10;
const MAX_WIDTH = 460;

export const colourOf = ({ element }: Relation): ColourName => (element ? "good" : "alarm");

/** The pillars in a row, with links between stems above them and between branches below. */
export function RelationLinks({ pillars, relations }: RelationLinksProps): ReactElement {
  const t = useT();
  const palette = usePalette();
  // Inside the page's gutters, and the card's padding and edges.
  const width = Math.min(useWindowDimensions().width - 4 * GUTTER - 2, MAX_WIDTH);
  const isSecond = ({ side }: PlacedPillar): boolean => side !== pillars[0].side;
  const step = (width - (pillars.some(isSecond) ? CHART_GAP : 0)) / pillars.length;
  const xOf = (placed: PlacedPillar): number =>
    (pillars.indexOf(placed) + 0.5) * step + (isSecond(placed) ? CHART_GAP : 0);

  const inLayer = (layer: Layer): Relation[] => relations.filter((relation) => relation.layer === layer);
  const [stemLanes, branchLanes] = (["stem", "branch"] as const).map((layer) =>
    assignLanes(inLayer(layer).map(({ members }) => members.map(xOf))),
  );
  const captionY = (Math.max(-1, ...stemLanes) + 1) * LANE;
  const stemY = captionY + CAPTION;
  const bottomY = stemY + 2 * TILE + TILE_GAP;
  const height = bottomY + (Math.max(-1, ...branchLanes) + 1) * LANE + TILE_GAP;
  const links = [
    ...stemLanes.map((lane) => ({ fromY: captionY, y: captionY - (lane + 0.5) * LANE })),
    ...branchLanes.map((lane) => ({ fromY: bottomY, y: bottomY + (lane + 0.6) * LANE })),
  ].map((link, index) => ({
    ...link,
    xs: relations[index].members.map(xOf).sort((a, b) => a - b),
    color: palette[colourOf(relations[index])],
    dashes: relations[index].element ? undefined : "4 3",
  }));

  return (
    <Svg aria-hidden width={width} height={height} style={{ alignSelf: "center" }}>
      {links.map(({ xs, y, fromY }, index) =>
        xs.map((x) => (
          <Line key={`${index}-${x}`} x1={x} x2={x} y1={fromY} y2={y} stroke={palette.divider} />
        )),
      )}
      {pillars.map((placed) => {
        const { side, unit, pillar } = placed;
        const x = xOf(placed) - TILE / 2;
        return (
          <Fragment key={side + unit}>
            <Lettering
              x={xOf(placed)}
              y={captionY + CAPTION / 2}
              size={SMALL_FONT}
              colour="inkSoft"
              textAnchor="middle"
            >
              {`${side}·${t(`bazi.relations.initial.${unit}`)}`}
            </Lettering>
            <DrawnSign
              sign={signOf("stem", pillar.stem)}
              x={x}
              y={stemY}
              size={TILE}
              solid={unit === "day"}
            />
            <DrawnSign sign={signOf("branch", pillar.branch)} x={x} y={stemY + TILE + TILE_GAP} size={TILE} />
          </Fragment>
        );
      })}
      {links.map(({ xs, y, color, dashes }, index) => (
        <Fragment key={index}>
          <Line
            x1={xs[0]}
            x2={xs.at(-1)}
            y1={y}
            y2={y}
            stroke={color}
            strokeWidth={2}
            strokeDasharray={dashes}
          />
          {xs.map((x) => (
            <Circle key={x} cx={x} cy={y} r={3.5} fill={color} />
          ))}
          <Circle cx={xs[0] + step / 2} cy={y} r={BADGE_RADIUS} fill={color} />
          <Lettering
            x={xs[0] + step / 2}
            y={y}
            size={SMALL_FONT}
            face="inter-bold"
            colour="panel"
            textAnchor="middle"
          >
            {String(index + 1)}
          </Lettering>
        </Fragment>
      ))}
    </Svg>
  );
}
