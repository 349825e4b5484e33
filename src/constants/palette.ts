/** Every colour in the app. Classes get them as variables, SVG and icons through `usePalette`. */

/** Colours that may carry text: each keeps 4.5:1 on canvas, panel, wash and its own 10% tint. */
export const COLOUR_NAMES = [
  "ink",
  "inkSoft",
  "brand",
  "good",
  "caution",
  "alarm",
  "reduce",
  "note",
  "wood",
  "fire",
  "earth",
  "metal",
  "water",
  "onBrand",
  "onHero",
] as const;

export type ColourName = (typeof COLOUR_NAMES)[number];
type Surface =
  | "canvas"
  | "panel"
  | "wash"
  | "cautionWash"
  | "alarmWash"
  | "divider"
  | "fieldEdge"
  | "scrim"
  | "heroFrom"
  | "heroTo";
export type Palette = Readonly<Record<ColourName | Surface, string>>;
export type Scheme = "light" | "dark";

export const WHITE = "#ffffff";
export const BLACK = "#000000";

/** The hero keeps its gradient in both schemes. */
export const HERO = { from: "#00486b", to: "#006071" } as const;

const SHARED = { scrim: BLACK, heroFrom: HERO.from, heroTo: HERO.to, onHero: WHITE };

export const PALETTES: Readonly<Record<Scheme, Palette>> = {
  light: {
    ...SHARED,
    canvas: "#e9f6fe",
    panel: WHITE,
    wash: "#d7f2ff",
    cautionWash: "#fff5d6",
    alarmWash: "#ffebe8",
    divider: "#cfd9df",
    fieldEdge: "#728594",
    ink: "#021526",
    inkSoft: "#566370",
    brand: "#004060",
    onBrand: WHITE,
    good: "#17703a",
    caution: "#805c00",
    alarm: "#b3302a",
    reduce: "#a01e6e",
    note: "#006a86",
    wood: "#1c7038",
    fire: "#b52d26",
    earth: "#835a00",
    metal: "#5c616b",
    water: "#1d55b8",
  },
  dark: {
    ...SHARED,
    canvas: "#04141f",
    panel: "#0c2333",
    wash: "#12354b",
    cautionWash: "#33290e",
    alarmWash: "#3a1a1a",
    divider: "#23435a",
    fieldEdge: "#63849b",
    ink: "#e9f6fe",
    inkSoft: "#9fb3c2",
    brand: "#7cc8ee",
    onBrand: "#04141f",
    good: "#5fd08a",
    caution: "#ecc056",
    alarm: "#ff958a",
    reduce: "#ff94dc",
    note: "#5ccbe6",
    wood: "#6fd490",
    fire: "#ff9486",
    earth: "#e8bd5a",
    metal: "#ccd2db",
    water: "#8db8ff",
  },
};

/** The theme colours on offer; the first is the default. */
export const THEME_COLORS = {
  navy: PALETTES.light.brand,
  jade: "#0b5d45",
  indigo: "#3b3f9e",
  plum: "#6b2d6e",
  cinnabar: "#93301f",
  slate: "#37424d",
} as const;

export const SHADOWS = {
  card: "0px 2px 8px rgba(0, 53, 84, 0.07)",
  raised: "0px 8px 28px rgba(0, 53, 84, 0.12)",
} as const;
