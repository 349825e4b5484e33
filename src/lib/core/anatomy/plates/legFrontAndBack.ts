/** The outer side is to the left. The outer ankle bone's peak is at y = 0, and the knee crease 16 cun above it. */
import type { Frame, Plate, Shape, Spot } from "../../../../types/anatomy";
import { band, dashed, measured, muscle, oval, pin, trace } from "../shapes";
import { FIBULA, FOOT_SKIN, TIBIA, TOENAILS } from "./foot";

const OUTER_EDGE = trace(
  "-33,-270 -29,-218 -24,-188 -21.5,-168 -21.5,-152 -23,-138 -25,-112 -23,-82 -16.8,-48 -13.4,-22 -13.8,-9 -15.4,0",
);
const INNER_EDGE = trace(
  "15,-4 12.8,-15 12.4,-30 15.4,-55 22,-85 24.5,-110 21.5,-138 21.5,-152 23.5,-168 25,-190 29,-220 33,-270",
);

const FEMUR = trace(
  "-8,-270 -7.5,-205 -12,-185 -17.5,-174 -17,-163.5 -10,-160.5 0,-163 10,-160.5 18,-163.5 19,-174 12,-186 6,-205 4,-270",
);

const LEG: Frame = { centre: [0, -73], size: 246, rulerAt: -38 };
const KNEE: Frame = { centre: [0, -158], size: 130 };

/** The hollow outside the patellar ligament, 16 cun above ST41. */
const ST35: Spot = [-9.5, -162];
const ST41: Spot = [0, -2];
const BL60: Spot = [-8.5, 0];

/** A standing foot points at the viewer. */
const foreshortened = (shape: Shape): Shape => shape.map(([x, y]) => [x - y * 0.04, 3 + y * 0.55]);

export const LEG_ANTERIOR: Plate = {
  view: "legAnterior",
  sides: ["lateral", "medial"],
  skin: [...OUTER_EDGE, ...foreshortened(FOOT_SKIN), ...INNER_EDGE],
  bones: [
    [FEMUR, FIBULA],
    [TIBIA, trace("0,-183 7,-181.6 9,-174 5.5,-167 0,-164 -5.5,-167 -9,-174 -7,-181.6")],
  ],
  lines: [],
  pale: TOENAILS.map(foreshortened),
  landmarks: {
    patella: pin("0,-174"),
    lateralMalleolus: pin("-12,0"),
    tibialCrest: dashed(trace("0.5,-142 1,-115 1.5,-80 3,-45 5,-22")),
    kneeHollow: { muscle: band("0,-166,4.2 0,-155,3.4 0.4,-144,3"), pins: [ST35] },
    tibialisAnterior: muscle(
      "-10,-147,2.4 -8,-131,5.4 -6.6,-105,6 -5,-80,5.4 -1.4,-50,3 3,-22,1.4 6,-2,1.2 10,12,1",
    ),
    rectusFemoris: muscle("0,-185,5 0,-195,4.6 -0.4,-210,4.8 -1,-232,8.6 -2,-270,10"),
    vastusLateralis: muscle("-10,-186,1.4 -15.4,-200,5 -18.4,-220,7.6 -22,-270,9"),
  },
  visitors: { ST41 },
  sites: {
    ST34: {
      frame: { centre: [0, -182], size: 130, rulerAt: -33 },
      place: measured(trace("-7.6,-183 -7.6,-223")),
      landmarks: ["vastusLateralis", "rectusFemoris", "patella"],
    },
    ST36: {
      frame: LEG,
      place: measured([ST35, ST41], 16),
      landmarks: ["kneeHollow", "tibialisAnterior"],
      guides: ["ST41"],
      line: [ST35, ST41],
    },
    ST40: {
      frame: LEG,
      place: measured(trace("-12,0 -11.4,-80"), 16),
      landmarks: ["tibialisAnterior", "tibialCrest", "lateralMalleolus"],
    },
  },
};

export const LEG_POSTERIOR: Plate = {
  view: "legPosterior",
  sides: ["lateral", "medial"],
  skin: [
    ...OUTER_EDGE,
    ...trace("-13,8 -12.6,15 -12.6,22 -8,26.5 1,27.4 9,26 12,20 11.6,11 13.4,3"),
    ...INNER_EDGE,
  ],
  bones: [
    [FEMUR, TIBIA, oval([0, 3], 7.4, 4)],
    [FIBULA, oval([-0.4, 14.6], 8, 9.6)],
  ],
  lines: [
    "-18,-160.8 1,-160 20,-160.8",
    "-6,-156 0.4,-140 0.4,-140 7.6,-156",
    "-12.6,-165 -9,-180 -2,-196",
    "12.6,-165 9.6,-180 3,-196",
    "0.4,-140 0.6,-115 0.4,-90 -3.6,-80 -10,-75",
    "0.4,-90 4,-78 11,-72 16,-76",
  ].map(trace),
  landmarks: {
    kneeCrease: pin("-12,-160.4"),
    semitendinosus: muscle("9,-235,6.6 10.4,-208,5 13,-185,2.2 16,-162,1.3 17.4,-142,1"),
    gastrocnemius: {
      muscle: trace(
        "-9,-164 -15,-152 -20.5,-130 -22,-108 -18.5,-86 -11,-75 -4,-79.6 -0.3,-90 0,-120 -1.6,-145",
      ),
      pins: trace("-11,-104"),
    },
    achillesTendon: muscle("0,-72,8.6 0,-56,6.2 0,-35,3.6 0,-10,2.8 0,10,4", "0,-32"),
  },
  visitors: { BL60 },
  sites: {
    BL40: { frame: KNEE, place: [1, -160], landmarks: ["kneeCrease"] },
    BL58: {
      frame: { ...LEG, centre: [0, -76], size: 224 },
      place: measured([BL60, [-10.5, -160]], 16),
      landmarks: ["gastrocnemius", "achillesTendon"],
      guides: ["BL60"],
    },
    KI10: { frame: KNEE, place: [12.4, -160.3], landmarks: ["semitendinosus", "kneeCrease"] },
  },
};
