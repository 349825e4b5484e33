/** Named sizes, in points. Tailwind's classes are generated from them. */

/** Font size and line height. */
export const TEXT_SIZES = {
  tab: [11, 14],
  caption: [12, 16],
  body: [14, 20],
  title: [16, 22],
  heading: [17, 22],
  figure: [20, 26],
  display: [30, 36],
  hero: [36, 42],
} as const;

export const CORNERS = {
  none: 0,
  tag: 6,
  small: 8,
  card: 12,
  control: 13,
  feature: 18,
  sheet: 20,
  full: 999,
} as const;

export const FONTS = {
  inter: "Inter-Regular",
  "inter-bold": "Inter-Bold",
  "inter-heavy": "Inter-ExtraBold",
  hanzi: "NotoSerifSC-Bold",
  kanji: "NotoSerifJP-Bold",
} as const;

export const ICON_SIZES = { small: 14, medium: 18, large: 22 } as const;

export const GUTTER = 14;
export const CARD_GAP = 12;
/** On tablets, content stays a readable column. */
export const CONTENT_MAX_WIDTH = 720;
