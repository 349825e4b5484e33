import nativewind from "nativewind/preset";
import { PALETTES, COLOUR_NAMES } from "./src/constants/palette";
import { FONTS, CORNERS, TEXT_SIZES } from "./src/constants/scales";

const mapValues = <T, R>(
  table: Record<string, T>,
  convert: (value: T, key: string) => R,
): Record<string, R> =>
  Object.fromEntries(Object.entries(table).map(([key, value]) => [key, convert(value, key)]));

const rem = (points: number): string => `${points / 16}rem`;

export default {
  content: ["./src/**/*.tsx"],
  presets: [nativewind],
  darkMode: "class",
  // Otherwise the browser works out some fifty unused variables for every element.
  experimental: { optimizeUniversalDefaults: true },
  // Components build these from a colour's name.
  safelist: COLOUR_NAMES.flatMap((colour) => [
    `text-${colour}`,
    `bg-${colour}`,
    `bg-${colour}/10`,
    `border-${colour}/25`,
  ]),
  theme: {
    colors: {
      transparent: "transparent",
      ...mapValues(PALETTES.light, (_, token) => `rgb(var(--${token}) / <alpha-value>)`),
    },
    // Text is in rem and space in px, so the browser's font size acts like a phone's text size.
    fontSize: {
      ...mapValues(TEXT_SIZES, ([size, leading]) => [rem(size), rem(leading)]),
      // Tab labels keep their size, as in the platforms' own tab bars.
      tab: TEXT_SIZES.tab.map((points) => `${points}px`),
    },
    spacing: {
      px: "1px",
      ...Object.fromEntries(Array.from({ length: 129 }, (_, half) => [half / 2, `${half * 2}px`])),
    },
    borderRadius: mapValues(CORNERS, (radius) => `${radius}px`),
    fontFamily: mapValues(FONTS, (family) => [family, "system-ui", "sans-serif"]),
  },
};
