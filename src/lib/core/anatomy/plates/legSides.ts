/** The toes point left. The inner ankle bone's peak is the origin, 3 cun above the sole and 15 below the kneecap's tip. */
import type { Frame, Plate, Site, Spot } from "../../../../types/anatomy";
import { between } from "../geometry";
import { dashed, longBone, measured, muscle, pin, trace } from "../shapes";

const FRONT = trace(
  "-37,-250 -33,-205 -31,-182 -32.5,-168 -31.5,-155 -27.5,-144 -25.5,-132 -21.5,-110 -17.5,-75 -14.8,-40 -14.4,-18 -16,-7 -20.5,-0.4 -28,4.6 -40,10.4 -54,16 -63,18 -72,19.2 -79,20 -82.5,23.5 -80.5,28 -74,29.6",
);
const BACK = trace(
  "4,30 16,29.6 23,25 24.5,16 22,4 19.6,-10 20,-30 24,-58 31,-88 33,-112 29,-136 23.5,-154 25,-172 29,-205 33,-250",
);

const KNEE_BONES = [
  "-13,-250 -13,-195 -17,-176 -21,-164 -18,-153 -6,-149.5 8,-150 16,-156 15,-166 6,-173 1.5,-195 1,-250",
  "-26.6,-171 -30,-166 -29.2,-157 -25.6,-150 -23,-157 -22.5,-167",
].map(trace);

const TALUS = trace("-9,0 -2,-3 6,1 8.4,7.6 3,11 -5,12.4 -12,13.4 -16.6,11.4 -17.5,6 -13,3.8");
const ACHILLES = muscle("19.8,14,1.2 18.8,4,1.7 17,-10,1.7 17,-30,1.8 19,-52,2.6 22,-72,3.6", "17.4,-36");

const LEG: Frame = { centre: [-8, -72], size: 220, rulerAt: 43 };
const KNEE: Frame = { centre: [0, -140], size: 136 };
const ANKLE: Frame = { centre: [-1, -6], size: 116, rulerAt: 29 };
const FOOT: Frame = { centre: [-29, 6], size: 116 };

const INNER_PEAK: Spot = [0, 0];
const NAVICULAR: Spot = [-20, 16];
const SP5 = between(INNER_PEAK, NAVICULAR);
const SP9: Spot = [7.4, -130];
const ST41: Spot = [-18.6, -1.6];
const KI3: Spot = [11.6, 0];

const ON_TIBIA: Site = {
  frame: LEG,
  place: measured([INNER_PEAK, ...trace("-4.6,-50 -6,-70")], 15),
  landmarks: ["patella", "tibia", "medialMalleolus"],
};

export const LEG_MEDIAL: Plate = {
  view: "legMedial",
  sides: ["anterior", "posterior"],
  skin: [...FRONT, ...trace("-68,28.6 -63,29.7 -55,30 -44,28.8 -28,27 -12,28.4"), ...BACK],
  bones: [
    [
      ...KNEE_BONES,
      TALUS,
      ...[
        "-12,16 -5,13.6 4,12 10,8.4 17,8.8 20.6,16 19.6,23.6 14,26.6 6,24.4 -4,22.4 -12,21.6",
        "-19,4.8 -23.4,6 -24.4,11 -23.2,16.8 -19.4,18.2 -16.6,15.2 -18.6,10.6",
        "-25,6.8 -33.4,10.4 -34,15 -33,19.8 -25,18.4 -25.6,12",
      ].map(trace),
      longBone([-34.4, 15], [-60, 23.4], 4.6),
      longBone([-60.2, 23.5], [-71, 24], 3.2),
      longBone([-71.2, 24], [-80, 24.4], 2.5),
    ],
    [
      trace(
        "-21,-147 -4,-148 14,-147 16,-141 11,-135.4 4.4,-131 1.2,-120 1,-95 2,-60 3,-30 6,-12 7,-3 4.5,4 0,6.6 -4.5,4 -8.6,-1 -9.5,-8 -9,-22 -11,-45 -14.5,-78 -18.5,-110 -22.5,-132 -21.5,-140",
      ),
    ],
  ],
  lines: [trace("23.5,-154 19,-153.8 14,-154.4")],
  pale: [trace("-73,19.8 -79,20.5 -80.6,22 -74,21.8")],
  landmarks: {
    medialMalleolus: { pins: [INNER_PEAK] },
    navicularTuberosity: pin("-20.4,15"),
    patella: pin("-26,-160"),
    tibia: pin("-8,-88"),
    tibialCondyle: pin("6,-141"),
    calcaneus: pin("13,19"),
    metatarsal1: pin("-47,19"),
    mtpJoint: pin("-60,22.6"),
    kneeCrease: pin("22.6,-154"),
    achillesTendon: ACHILLES,
    tibialisAnterior: muscle("-13,-44,1 -12.6,-18,1.1 -14,-6,1.1 -19.4,3,1.1 -27,11,1.1 -33,17,1.2"),
    semitendinosus: muscle("22,-215,5 22,-190,3.2 21,-172,1.7 18.6,-154,1.4 11,-141,1.1 -10,-128,1.6"),
    skinBorder: dashed(trace("-79,26.6 -65,27 -52,26.4 -40.5,23 -29,21.4 -20,21.4 -6,24.6 8,27")),
  },
  visitors: { ST41 },
  sites: {
    SP2: { frame: FOOT, place: [-65, 27], landmarks: ["mtpJoint", "skinBorder"] },
    SP3: { frame: FOOT, place: [-52, 26.4], landmarks: ["mtpJoint", "skinBorder"] },
    SP4: { frame: FOOT, place: [-40.5, 22.8], landmarks: ["metatarsal1", "skinBorder"] },
    SP5: {
      frame: FOOT,
      place: SP5,
      landmarks: ["medialMalleolus", "navicularTuberosity"],
      line: [INNER_PEAK, NAVICULAR],
    },
    SP8: {
      frame: LEG,
      place: measured([SP9, [4.2, -100]], 13),
      landmarks: ["tibia", "medialMalleolus"],
      guides: ["SP9"],
    },
    SP9: { frame: KNEE, place: SP9, landmarks: ["patella", "tibialCondyle", "tibia"] },
    KI2: { frame: FOOT, place: [-20.4, 21.4], landmarks: ["navicularTuberosity", "skinBorder"] },
    KI3: { frame: ANKLE, place: KI3, landmarks: ["medialMalleolus", "achillesTendon"] },
    KI4: { frame: ANKLE, place: [15, 6.2], landmarks: ["medialMalleolus", "achillesTendon", "calcaneus"] },
    KI5: {
      frame: ANKLE,
      place: measured([KI3, [KI3[0], 30]]),
      landmarks: ["medialMalleolus", "calcaneus"],
      guides: ["KI3"],
    },
    KI6: { frame: ANKLE, place: measured([INNER_PEAK, [0, 30]], 3), landmarks: ["medialMalleolus"] },
    KI7: {
      frame: ANKLE,
      place: measured([INNER_PEAK, ...trace("12,-1 13.4,-20")]),
      landmarks: ["medialMalleolus", "achillesTendon"],
      guides: ["KI3"],
    },
    LR4: {
      frame: FOOT,
      place: between(SP5, ST41),
      landmarks: ["tibialisAnterior", "medialMalleolus"],
      guides: ["SP5", "ST41"],
    },
    LR5: ON_TIBIA,
    LR6: ON_TIBIA,
    LR8: { frame: KNEE, place: [14, -154.4], landmarks: ["patella", "semitendinosus", "kneeCrease"] },
  },
};

/** Lower and farther back than the inner one, and 16 cun below the knee crease. */
const OUTER_PEAK: Spot = [4, 6];

const BEFORE_FIBULA: Site = {
  frame: LEG,
  place: measured([OUTER_PEAK, ...trace("0.6,-14 1.4,-50 2.4,-90")], 16),
  landmarks: ["fibula", "lateralMalleolus"],
};

export const LEG_LATERAL: Plate = {
  view: "legLateral",
  sides: ["anterior", "posterior"],
  skin: [...FRONT, ...trace("-64,30.4 -52,31 -40,30.6 -28,30.6 -12,30"), ...BACK],
  bones: [
    [
      ...KNEE_BONES,
      TALUS,
      ...[
        "-21,-147 -4,-148 13,-147 14,-141 6,-136 -2,-130 -5,-118 -4.4,-90 -2.4,-55 0,-25 5,-10 5,-3 -2,-4.2 -9,-1.4 -9.8,-8 -9.4,-22 -11.4,-45 -14.5,-78 -18.5,-110 -22.5,-132 -21.5,-140",
        "-14,15 -6,14 4,15.4 11,10.4 17.6,10 20.8,17 19.8,24 14,27.2 5,25.4 -5,24 -13.6,23",
        "-19,4.8 -23.4,6 -24.4,10 -23.4,14 -18.4,13.4",
        "-25,6.8 -32.4,10.2 -31,15.4 -25,14.8 -25.4,11",
        "-15.2,15 -25,16 -27.4,19.6 -23,22.8 -15,23",
      ].map(trace),
      longBone([-32, 13.2], [-61, 20.6], 2.2),
      longBone([-28, 18], [-58, 22.8], 2.2),
    ],
    [
      trace(
        "8,-142 13,-139 13,-132 10,-124 9,-90 8,-50 7.5,-15 9.2,1 8.4,8.4 4.6,12.2 0.8,9 -0.8,2 1.5,-12 2.7,-50 3.7,-90 5,-123 3,-132 4,-139",
      ),
      trace(
        "-23,25.2 -28,21.2 -32,22.6 -42,24 -50,23.8 -54,24.4 -54.6,27.2 -51.4,28.2 -47,26.8 -36,26.2 -28,27.2",
      ),
      longBone([-54.8, 26.2], [-62, 26.6], 1.7),
      longBone([-62, 26.6], [-68, 27], 1.4),
    ],
  ],
  lines: [
    "23.5,-154 19,-153.8 15,-154.4",
    "-59,23.4 -66,23.8 -70,26.4 -68.6,29.8",
    "-64,21.6 -71,22.4 -74.6,25.6 -73.4,29.4",
    "-68,20.4 -75,21.4 -78.6,24.6 -77.6,28.8",
  ].map(trace),
  landmarks: {
    lateralMalleolus: { pins: [OUTER_PEAK] },
    patella: pin("-26,-160"),
    fibula: pin("6.4,-92"),
    fibularHead: pin("8.4,-135.4"),
    calcaneus: pin("11,21"),
    cuboid: pin("-20,18.6"),
    metatarsalTuberosity: pin("-26.4,24.8"),
    mtpJoint: pin("-54.6,25"),
    achillesTendon: ACHILLES,
    extensorDigitorumLongus: muscle(
      "-7,-56,2.6 -9.6,-24,1.4 -11.4,-7,1.1 -16.6,3,1.1 -30,11.6,1 -48,19.6,.7 -60,24,.5",
    ),
    skinBorder: dashed(trace("-66,28.4 -57.7,28.6 -47.5,28.6 -31,28.4 -18,27.8 -4,27.6")),
  },
  sites: {
    BL60: { frame: ANKLE, place: [13.2, 6], landmarks: ["lateralMalleolus", "achillesTendon"] },
    BL62: { frame: FOOT, place: [OUTER_PEAK[0], 14.2], landmarks: ["lateralMalleolus", "calcaneus"] },
    BL63: { frame: FOOT, place: [-18.6, 25.4], landmarks: ["cuboid", "metatarsalTuberosity"] },
    BL64: { frame: FOOT, place: [-31, 28.4], landmarks: ["metatarsalTuberosity", "skinBorder"] },
    BL65: { frame: FOOT, place: [-47.5, 28.6], landmarks: ["mtpJoint", "skinBorder"] },
    BL66: { frame: FOOT, place: [-58.2, 28.6], landmarks: ["mtpJoint", "skinBorder"] },
    GB34: { frame: KNEE, place: [0.6, -126], landmarks: ["patella", "fibularHead"] },
    GB36: BEFORE_FIBULA,
    GB37: BEFORE_FIBULA,
    GB38: BEFORE_FIBULA,
    GB40: { frame: FOOT, place: [-5, 12], landmarks: ["extensorDigitorumLongus", "lateralMalleolus"] },
  },
};
