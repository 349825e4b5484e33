import type { PointCode } from "./channel";

/** A structure near a point, or pregnancy. */
export type Caution =
  | "pregnancy"
  | "lung"
  | "pleuraAndViscera"
  | "eyeball"
  | "dorsalisPedis"
  | "dorsalisPedisBranch"
  | `${"radial" | "ulnar" | "brachial" | "axillary" | "temporal" | "popliteal" | "anteriorTibial" | "posteriorTibial"}Artery`
  | `${"ulnar" | "median" | "tibial" | "deepFibular" | "commonFibular"}Nerve`;

export interface PointLocation {
  /** Where the standard gives a distance from a landmark. */
  readonly measure: { readonly from: string; readonly cun: number; readonly direction: string } | null;
  /** The other points by which it is found. */
  readonly cites: readonly PointCode[];
  /** Those that two sources give. None does not mean safe. */
  readonly cautions: readonly Caution[];
}

type Bone =
  | "clavicle"
  | `rib${1 | 2 | 4 | 5 | 6 | 7}`
  | "mandibularCondyle"
  | "orbitalRim"
  | "radius"
  | "radialStyloid"
  | "ulna"
  | "ulnarHead"
  | "olecranon"
  | "medialEpicondyle"
  | "lateralEpicondyle"
  | "scaphoid"
  | "pisiform"
  | "triquetrum"
  | `metacarpal${1 | 2 | 3 | 4 | 5}`
  | "mcpJoint"
  | "patella"
  | "tibia"
  | "tibialCondyle"
  | "tibialCrest"
  | "fibula"
  | "fibularHead"
  | "medialMalleolus"
  | "lateralMalleolus"
  | "calcaneus"
  | "navicularTuberosity"
  | "cuboid"
  | "cuneiform"
  | `metatarsal${1 | 2 | 3 | 4 | 5}`
  | "metatarsalTuberosity"
  | "mtpJoint";

type Muscle =
  | "bicepsTendon"
  | "bicepsLongHead"
  | "bicepsShortHead"
  | "flexorCarpiRadialis"
  | "flexorCarpiUlnaris"
  | "palmarisLongus"
  | "abductorPollicisLongus"
  | "extensorPollicisLongus"
  | "extensorPollicisBrevis"
  | "extensorDigitorum"
  | "rectusFemoris"
  | "vastusLateralis"
  | "semitendinosus"
  | "gastrocnemius"
  | "achillesTendon"
  | "tibialisAnterior"
  | "extensorHallucisLongus"
  | "extensorDigitorumLongus";

type Surface =
  | "wristCrease"
  | "elbowCrease"
  | "kneeCrease"
  | "axillaryFold"
  | "web"
  | "skinBorder"
  | "heel"
  | "kneeHollow"
  | `${"finger" | "toe"}${1 | 2 | 3 | 4 | 5}`
  | "midline"
  | "midaxillaryLine"
  | "nipple"
  | "pupil"
  | "innerCanthus"
  | "outerCanthus"
  | "eyebrow"
  | "nasolabialGroove"
  | "ala"
  | "tragus"
  | "earRoot";

export type LandmarkId =
  Bone | Muscle | Surface | "radialArtery" | "axillaryArtery" | "temporalArtery" | "dorsalisPedis";

/** x runs to the right and y down. On a plate the unit is a tenth of a cun. */
export type Spot = readonly [x: number, y: number];

/** The spots that a smooth curve passes through. A repeated spot makes a corner. */
export type Shape = readonly Spot[];

/** Ways of drawing a landmark that the plate does not show anyway. */
export type Overlay = "muscle" | "artery" | "bone" | "line";

export interface Landmark extends Partial<Record<Overlay, Shape>> {
  /** Where its label may point. */
  readonly pins: Shape;
}

/** The square of a plate that is shown. */
export interface Frame {
  readonly centre: Spot;
  readonly size: number;
  /** Where a ruler lies clear of the anatomy: its x if it is upright, otherwise its y. */
  readonly rulerAt?: number;
}

export interface Ruler {
  /** The landmark at which it starts. */
  readonly origin: Spot;
  /** From one tick to the next, along x or y. */
  readonly step: Spot;
  /** The ticks up to the next landmark, where the standard divides that span. */
  readonly span?: number;
}

export interface Placing {
  readonly at: Spot;
  readonly ruler?: Ruler;
}

export interface Site {
  readonly frame: Frame;
  /** A spot between landmarks, or the way to it from the standard's distance. */
  readonly place: Spot | ((cun: number) => Placing);
  readonly landmarks: readonly LandmarkId[];
  /** Other points to show. Two are joined by a line. */
  readonly guides?: readonly PointCode[];
  /** A line that the point lies on, where its ends are not points of the table. */
  readonly line?: Shape;
}

export type Side = "radial" | "ulnar" | "lateral" | "medial" | "anterior" | "posterior" | "right" | "left";

export type ViewId =
  | "armPalmar"
  | "armDorsal"
  | "elbowBent"
  | "face"
  | "headSide"
  | "chest"
  | "chestSide"
  | "legAnterior"
  | "legPosterior"
  | "legMedial"
  | "legLateral"
  | "footDorsal"
  | "sole";

/** One view of a part of the body, and the points that are drawn on it. */
export interface Plate {
  readonly view: ViewId;
  /** What lies to the drawing's left and right. */
  readonly sides: readonly [Side, Side];
  readonly skin: Shape;
  /** In layers, the farthest first. */
  readonly bones: readonly (readonly Shape[])[];
  /** Creases and contours. */
  readonly lines: readonly Shape[];
  /** Nails and eyes. */
  readonly pale?: readonly Shape[];
  /** Hair, irises and nipples. */
  readonly shaded?: readonly Shape[];
  /** Features that no label may cover. */
  readonly keepClear?: Shape;
  readonly landmarks: Partial<Record<LandmarkId, Landmark>>;
  readonly sites: Partial<Record<PointCode, Site>>;
  /** Guides whose own drawing is on another plate. */
  readonly visitors?: Partial<Record<PointCode, Spot>>;
}
