import nativewind from "nativewind/preset";
import { PALETTES, COLOUR_NAMES } from "./src/constants/palette";
import { CORNERS } from "./src/constants/scales";

const mapValues = <T, R>(
  table: Record<string, T>,
  convert: (value: T, key: string) => R,
): Record<string, R> =>
  Object.fromEntries(Object.entries(table).map(([key, value]) => [key, convert(value, key)]));

export default {
  content: ["./src/**/*.tsx"],
  presets: [nativewind],
  darkMode: "class",
  // Otherwise the browser works out some fifty unused variables for every element.
  experimental: { optimizeUniversalDefaults: true },
  // Components build these from a colour's name.
  safelist: COLOUR_NAMES.flatMap((colour) => [`bg-${colour}`, `bg-${colour}/10`, `border-${colour}/25`]),
  theme: {
    colors: {
      transparent: "transparent",
      ...mapValues(PALETTES.light, (_, token) => `rgb(var(--${token}) / <alpha-value>)`),
    },
    // In px, so that the browser's font size leaves it alone, as a phone's text size does.
    spacing: {
      px: "1px",
      ...Object.fromEntries(Array.from({ length: 129 }, (_, half) => [half / 2, `${half * 2}px`])),
    },
    borderRadius: mapValues(CORNERS, (radius) => `${radius}px`),
  },
};
