/** The measures of a drawn pillar, in the units of its view box. */
import { useWindowDimensions } from "react-native";
import { CONTENT_MAX_WIDTH, GUTTER, TEXT_SIZES } from "@/constants/scales";
import type { ChartPillar, ChartPillars, PillarUnit } from "@/types/bazi";

interface Design {
  /** The narrowest cell in which every language's longest name fits. */
  readonly minWidth: number;
  readonly inset: number;
  readonly titleHeight: number;
  readonly tile: number;
  readonly fontSize: number;
  /** Hidden stems get a line each. With 0 they share one beside the branch, their gods abbreviated. */
  readonly hiddenLine: number;
}

export interface GridLayout extends Design {
  /** Of the view box. */
  readonly width: number;
  /** Points to a unit. */
  readonly zoom: number;
}

export const SMALL_FONT = TEXT_SIZES.tab[0];
export const TILE_GAP = 3;

const COMPACT: Design = {
  minWidth: 144,
  inset: 5,
  titleHeight: 19,
  tile: 27,
  fontSize: SMALL_FONT,
  hiddenLine: 0,
};
const FULL: Design = {
  minWidth: 178,
  inset: 7,
  titleHeight: 22,
  tile: 30,
  fontSize: TEXT_SIZES.caption[0],
  hiddenLine: 14,
};

/** In a lower window, four full pillars would not fit under the sides' names. */
const FULL_MIN_HEIGHT = 760;
const MAX_ZOOM = 1.3;
/** The card's two edges and the line between the charts. */
const RULES_WIDTH = 3;

function gridLayoutFor(windowWidth: number, windowHeight: number): GridLayout {
  const cellWidth = (Math.min(windowWidth, CONTENT_MAX_WIDTH) - 2 * GUTTER - RULES_WIDTH) / 2;
  const design = cellWidth >= FULL.minWidth && windowHeight >= FULL_MIN_HEIGHT ? FULL : COMPACT;
  const zoom = Math.min(cellWidth / design.minWidth, MAX_ZOOM);
  return { ...design, width: cellWidth / zoom, zoom };
}

export function useGridLayout(): GridLayout {
  const { width, height } = useWindowDimensions();
  return gridLayoutFor(width, height);
}

export function pillarHeight(
  { titleHeight, tile, hiddenLine, inset }: Design,
  { hidden }: Pick<ChartPillar, "hidden">,
): number {
  return titleHeight + 2 * tile + TILE_GAP + hidden.length * hiddenLine + inset;
}

/** In points, with the rule under it. A unit without a pillar is as high as a plain one. */
function rowHeight(layout: GridLayout, pillars: readonly ChartPillar[]): number {
  const units = pillars.reduce((sum, pillar) => sum + pillarHeight(layout, pillar), 0);
  return Math.ceil((units || pillarHeight(layout, { hidden: [] })) * layout.zoom) + 1;
}

/** Both charts take the taller of each row, so that they line up. */
export function rowHeightsOf(
  layout: GridLayout,
  charts: readonly ChartPillars[],
): Record<PillarUnit, number> {
  const tallest = (unit: PillarUnit): number =>
    Math.max(...charts.map((chart) => rowHeight(layout, chart[unit])));
  return { year: tallest("year"), month: tallest("month"), day: tallest("day"), hour: tallest("hour") };
}
