import { BLACK, PALETTES, THEME_COLORS, WHITE, type Palette, type Scheme } from "@/constants/palette";
import { blend, brighten, contrastRatio, distance } from "./contrast";

const TEXT_CONTRAST = 4.5;
/** White on this leaves room for the hero's translucent tiles. */
const HERO_CONTRAST = 7;
/** A button must not pass for an error, Reduce or Tonify. Pale colours need more room to be told apart. */
const APART: Readonly<Record<Scheme, number>> = { light: 60, dark: 85 };

/** For dark grounds. White alone would turn a deep colour grey. */
const pastelOf = (color: string): string => blend(WHITE, brighten(color, 225), 0.35);

/** Moves a colour towards black or white, no further than it must. */
function shiftUntil(color: string, towards: string, isEnough: (shifted: string) => boolean): string {
  let percent = 0;
  while (percent < 100 && !isEnough(blend(towards, color, percent / 100))) percent += 2;
  return blend(towards, color, percent / 100);
}

/** The scheme's palette in a theme colour. Any colour will do: it is darkened or lightened until it reads, and reads as no status. */
export function resolvePalette(scheme: Scheme, themeColor: string): Palette {
  const base = PALETTES[scheme];
  if (themeColor === THEME_COLORS.navy) return base;
  const reads = (color: string): boolean =>
    [base.alarm, base.reduce, base.good].every((status) => distance(color, status) >= APART[scheme]) &&
    [base.canvas, base.panel, base.wash, blend(color, base.canvas, 0.1), blend(color, base.panel, 0.1)].every(
      (ground) => contrastRatio(color, ground) >= TEXT_CONTRAST,
    );
  const heroTo = shiftUntil(themeColor, BLACK, (color) => contrastRatio(color, base.onHero) >= HERO_CONTRAST);
  return {
    ...base,
    brand:
      scheme === "light"
        ? shiftUntil(themeColor, BLACK, reads)
        : shiftUntil(pastelOf(themeColor), WHITE, reads),
    heroFrom: blend(BLACK, heroTo, 0.2),
    heroTo,
  };
}
