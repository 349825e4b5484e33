import { createContext, useContext } from "react";
import { PALETTES, type Palette } from "@/constants/palette";

export interface Look {
  readonly palette: Palette;
  /** Japanese and Chinese are set in the system font, which has their glyphs in every weight. */
  readonly systemFont: boolean;
  /** The key in `FONTS` of the serif for stems, branches and point names. Japanese has its own shapes. */
  readonly hanziFont: "hanzi" | "kanji";
}

export const LookContext = createContext<Look>({
  palette: PALETTES.light,
  systemFont: false,
  hanziFont: "hanzi",
});

/** The colours in force, for what classes cannot reach: SVG, icons and library props. */
export function usePalette(): Palette {
  return useContext(LookContext).palette;
}
