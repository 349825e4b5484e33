import type { Placing, Plate, Site } from "../../../types/anatomy";
import type { PointCode } from "../../../types/channel";
import { channelOf } from "../channels/channels";
import { pointOf } from "../channels/points";
import { locationOf } from "./locations";
import { ARM_DORSAL, ELBOW_BENT } from "./plates/armDorsal";
import { ARM_PALMAR, UPPER_ARM } from "./plates/armPalmar";
import { FOOT_DORSAL, SOLE } from "./plates/foot";
import { FACE, HEAD_SIDE } from "./plates/head";
import { LEG_ANTERIOR, LEG_POSTERIOR } from "./plates/legFrontAndBack";
import { LEG_LATERAL, LEG_MEDIAL } from "./plates/legSides";
import { CHEST, CHEST_SIDE } from "./plates/trunk";

/** The plates on which a point may lie. Metro evaluates a plate's file only once it is reached. */
function* platesFor(code: PointCode): Generator<Plate, void> {
  if (channelOf(pointOf(code).channelId).limb === "hand") {
    yield* [ARM_PALMAR, UPPER_ARM];
    yield* [ARM_DORSAL, ELBOW_BENT];
  } else {
    yield* [LEG_MEDIAL, LEG_LATERAL];
    yield* [FOOT_DORSAL, SOLE];
    yield* [LEG_ANTERIOR, LEG_POSTERIOR];
  }
  yield* [FACE, HEAD_SIDE];
  yield* [CHEST, CHEST_SIDE];
}

/** The plate that shows a point, and how. */
export function siteOf(code: PointCode): Site & { readonly plate: Plate } {
  for (const plate of platesFor(code)) {
    const site = plate.sites[code];
    if (site) return { ...site, plate };
  }
  throw new RangeError(`No plate shows ${code}`);
}

/** Where a point lies on a plate. Distances come from the table of locations. */
export function placeOn(plate: Plate, code: PointCode): Placing {
  const place = plate.sites[code]?.place ?? plate.visitors?.[code];
  if (!place) throw new RangeError(`${code} is not on the plate ${plate.view}`);
  return typeof place === "function" ? place(locationOf(code).measure?.cun ?? 0) : { at: place };
}
