/** A point's schematic, laid out as SVG path data on a square. */
import type { LandmarkId, Overlay, Plate, Shape, Spot } from "../../../types/anatomy";
import type { PointCode } from "../../../types/channel";
import { calloutPlacer, FIGURE_SIZE, type Callout } from "./callouts";
import { distance, plus, smoothPath, straightPath } from "./geometry";
import { locationOf } from "./locations";
import { drawRuler, type DrawnRuler } from "./ruler";
import { placeOn, siteOf } from "./sites";

export type Layer = Overlay | "skin" | "bones" | "lines" | "pale" | "shaded" | "guide";

export interface Figure extends Pick<Plate, "view" | "sides"> {
  /** In the order of drawing. */
  readonly layers: readonly (readonly [Layer, path: string])[];
  readonly point: Callout;
  readonly guides: readonly (Callout & { readonly code: PointCode })[];
  readonly landmarks: readonly (Callout & { readonly id: LandmarkId })[];
  /** A tenth of a cun is too short for one, and stands under the point's name. */
  readonly ruler: DrawnRuler | null;
}

const OVERLAYS: readonly Overlay[] = ["muscle", "bone", "artery", "line"];
const EXTENTS = {
  point: [29, 11],
  pointWithDistance: [31, 21],
  guide: [23, 10],
  landmark: [10, 10],
} as const;
/** A landmark is best pointed at near the point, but clear of it. */
const PIN_DISTANCE = 40;

function bestPin(pins: Shape, point: Spot, taken: Shape): Spot {
  const cost = (pin: Spot): number =>
    Math.abs(distance(pin, point) - PIN_DISTANCE) +
    (taken.some((spot) => distance(spot, pin) < 16) ? PIN_DISTANCE : 0);
  return pins.reduce((best, pin) => (cost(pin) < cost(best) ? pin : best));
}

export function figureOf(code: PointCode): Figure {
  const { plate, frame, landmarks: ids, guides = [], line } = siteOf(code);
  const zoom = FIGURE_SIZE / frame.size;
  const show = (spot: Spot): Spot =>
    plus([FIGURE_SIZE / 2, FIGURE_SIZE / 2], plus(spot, frame.centre, -1), zoom);
  const curves = (shapes: readonly (Shape | undefined)[] = [], closed = true): string =>
    shapes.map((shape) => (shape ? smoothPath(shape.map(show), closed) : "")).join("");

  const placing = placeOn(plate, code);
  const point = show(placing.at);
  const guideSpots = guides.map((guide) => show(placeOn(plate, guide).at));
  const guideLine = line?.map(show) ?? guideSpots;
  const { rulerAt = 0 } = frame;
  const ruler = placing.ruler
    ? drawRuler(
        {
          ...placing.ruler,
          origin: show(placing.ruler.origin),
          step: plus([0, 0], placing.ruler.step, zoom),
        },
        point,
        show([rulerAt, rulerAt]),
      )
    : null;

  const landmarks = ids.map((id) => {
    const landmark = plate.landmarks[id];
    if (!landmark) throw new RangeError(`The plate ${plate.view} has no ${id}`);
    return landmark;
  });
  const fixedPins = landmarks.flatMap(({ pins }) => (pins.length === 1 ? pins.map(show) : []));
  const pins: Spot[] = [];
  for (const landmark of landmarks)
    pins.push(bestPin(landmark.pins.map(show), point, [...guideSpots, ...fixedPins, ...pins]));
  const callout = calloutPlacer(plate.skin.map(show), point, [
    ...guideSpots,
    ...pins,
    ...(ruler?.occupied ?? []),
    ...(plate.keepClear ?? []).map(show),
  ]);

  const layers: Figure["layers"] = [
    ["skin", curves([plate.skin])],
    ...plate.bones.map((bones) => ["bones", curves(bones)] as const),
    ["pale", curves(plate.pale)],
    ["shaded", curves(plate.shaded)],
    ...OVERLAYS.map(
      (kind) =>
        [
          kind,
          curves(
            landmarks.map((landmark) => landmark[kind]),
            kind !== "line",
          ),
        ] as const,
    ),
    ["lines", curves(plate.lines, false)],
    ["guide", guideLine.length > 1 ? straightPath(guideLine) : ""],
  ];
  return {
    view: plate.view,
    sides: plate.sides,
    layers: layers.filter(([, path]) => path !== ""),
    ruler,
    point: callout(point, locationOf(code).measure && !ruler ? EXTENTS.pointWithDistance : EXTENTS.point),
    guides: guides.map((guide, index) => ({ code: guide, ...callout(guideSpots[index], EXTENTS.guide) })),
    landmarks: ids.map((id, index) => ({ id, ...callout(pins[index], EXTENTS.landmark) })),
  };
}
