import * as fc from "fast-check";
import { PALETTES, THEME_COLORS, COLOUR_NAMES, type Palette, type Scheme } from "@/constants/palette";
import { blend, contrastRatio } from "../contrast";
import { resolvePalette } from "../resolvePalette";

const SCHEMES: Scheme[] = ["light", "dark"];
const ON_GROUNDS = COLOUR_NAMES.filter((colour) => colour !== "onBrand" && colour !== "onHero");

/** Every text colour on every ground that the components put it on. */
function textOnGrounds(palette: Palette): [name: string, text: string, ground: string][] {
  const { canvas, panel, wash, onHero, heroFrom, heroTo, brand, onBrand } = palette;
  const colours = ON_GROUNDS.flatMap((colour) => {
    const tints = [canvas, panel].map((ground) => blend(palette[colour], ground, 0.1));
    return [
      ...[canvas, panel, wash, ...tints].map((ground) => [colour, palette[colour], ground]),
      ...tints.map((tint) => [`ink in a ${colour} notice`, palette.ink, tint]),
    ];
  });
  const hero = [heroFrom, blend(heroFrom, heroTo, 0.5), heroTo].flatMap((gradient) => {
    const disc = blend(onHero, gradient, 0.05);
    const buttonOnDisc = blend(onHero, disc, 0.1);
    return [gradient, disc, buttonOnDisc].map((ground) => ["onHero", onHero, ground]);
  });
  return [...colours, ...hero, ["onBrand", onBrand, brand]] as [string, string, string][];
}

const unreadable = (palette: Palette) =>
  textOnGrounds(palette).filter(([, text, ground]) => !(contrastRatio(text, ground) >= 4.5));

test.each([
  ["#000000", "#ffffff", 21],
  ["#767676", "#ffffff", 4.54],
  ["#777777", "#ffffff", 4.48],
  ["#ff0000", "#ffffff", 4],
  ["#0000ff", "#ffffff", 8.59],
  ["#000000", "#00ff00", 15.3],
])("%s against %s has WCAG's ratio of %d", (first, second, ratio) => {
  expect(contrastRatio(first, second)).toBeCloseTo(ratio, 2);
});

test("a blend lays its share of one colour over another", () => {
  expect(blend("#ff0000", "#0000ff", 0.2)).toBe("#3300cc");
});

/** CIE 1976's colour difference, for sRGB under D65. About 2 can just be seen. */
function deltaE(...colors) {
  const [one, other] = colors.map((hex) => {
    const rgb = hex.match(/\w\w/g).map((pair) => ((parseInt(pair, 16) / 255 + 0.055) / 1.055) ** 2.4);
    const [x, y, z] = [
      [0.434, 0.3762, 0.1898],
      [0.2126, 0.7152, 0.0722],
      [0.0178, 0.1095, 0.8727],
    ].map((row) => Math.cbrt(row.reduce((sum, weight, index) => sum + weight * rgb[index], 0)));
    return [116 * y, 500 * (x - y), 200 * (y - z)];
  });
  return Math.hypot(...one.map((value, index) => value - other[index]));
}

describe.each(SCHEMES)("the %s scheme", (scheme) => {
  test.each(Object.entries(THEME_COLORS))("keeps all text at 4.5:1 in %s", (_name, color) => {
    expect(unreadable(resolvePalette(scheme, color))).toEqual([]);
  });

  test("keeps all text at 4.5:1 in any colour that a backup may bring", () => {
    const color = fc.integer({ min: 0, max: 0xffffff }).map((rgb) => `#${rgb.toString(16).padStart(6, "0")}`);
    const extremes = ["#000000", "#ffffff", "#FFFF00", "#00ff00", "#0000ff", "#808080"];
    fc.assert(
      fc.property(color, (themeColor) => {
        expect(unreadable(resolvePalette(scheme, themeColor))).toEqual([]);
      }),
      { numRuns: 300, examples: extremes.map((extreme): [string] => [extreme]) },
    );
  });

  test("gives each offered colour a brand and hero of its own", () => {
    const palettes = Object.values(THEME_COLORS).map((color) => resolvePalette(scheme, color));
    expect(new Set(palettes.map(({ brand }) => brand)).size).toBe(palettes.length);
    expect(new Set(palettes.map(({ heroTo }) => heroTo)).size).toBe(palettes.length);
  });

  test.each(Object.entries(THEME_COLORS))(
    "tells buttons, errors, Reduce and Tonify apart in %s",
    (_name, color) => {
      const palette = resolvePalette(scheme, color);
      const names = ["brand", "alarm", "reduce", "good"];
      const alike = names.flatMap((one, index) =>
        names
          .slice(index + 1)
          .filter((other) => deltaE(palette[one], palette[other]) < 20)
          .map((other) => [one, other]),
      );
      expect(alike).toEqual([]);
    },
  );

  test("keeps a field's edge at 3:1", () => {
    const { fieldEdge, canvas, panel, wash } = PALETTES[scheme];
    for (const ground of [canvas, panel, wash]) expect(contrastRatio(fieldEdge, ground)).toBeGreaterThan(3);
  });
});
