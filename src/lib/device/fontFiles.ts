import interBold from "@assets/fonts/Inter-Bold.ttf";
import interHeavy from "@assets/fonts/Inter-ExtraBold.ttf";
import inter from "@assets/fonts/Inter-Regular.ttf";
import kanji from "@assets/fonts/NotoSerifJP-Bold.ttf";
import hanzi from "@assets/fonts/NotoSerifSC-Bold.ttf";
import { FONTS } from "@/constants/scales";

export const FONT_FILES = {
  [FONTS.inter]: inter,
  [FONTS["inter-bold"]]: interBold,
  [FONTS["inter-heavy"]]: interHeavy,
  [FONTS.hanzi]: hanzi,
  [FONTS.kanji]: kanji,
};
