/** The fixed vocabularies of the tradition, each in its customary order. */

/** In the generating order. */
export const ELEMENTS = ["wood", "fire", "earth", "metal", "water"] as const;

/** In the order of flow, which is also that of the channel clock from 03:00. */
export const CHANNELS = ["LU", "LI", "ST", "SP", "HT", "SI", "BL", "KI", "PC", "SJ", "GB", "LR"] as const;

export const SHU_RANKS = ["well", "spring", "stream", "river", "sea"] as const;

export const VESSELS = ["ren", "du", "chong", "dai", "yinWei", "yangWei", "yinQiao", "yangQiao"] as const;

export const STEMS = [
  { hanzi: "甲", pinyin: "Jia" },
  { hanzi: "乙", pinyin: "Yi" },
  { hanzi: "丙", pinyin: "Bing" },
  { hanzi: "丁", pinyin: "Ding" },
  { hanzi: "戊", pinyin: "Wu" },
  { hanzi: "己", pinyin: "Ji" },
  { hanzi: "庚", pinyin: "Geng" },
  { hanzi: "辛", pinyin: "Xin" },
  { hanzi: "壬", pinyin: "Ren" },
  { hanzi: "癸", pinyin: "Gui" },
] as const;

export const BRANCHES = [
  { hanzi: "子", pinyin: "Zi", element: "water" },
  { hanzi: "丑", pinyin: "Chou", element: "earth" },
  { hanzi: "寅", pinyin: "Yin", element: "wood" },
  { hanzi: "卯", pinyin: "Mao", element: "wood" },
  { hanzi: "辰", pinyin: "Chen", element: "earth" },
  { hanzi: "巳", pinyin: "Si", element: "fire" },
  { hanzi: "午", pinyin: "Wu", element: "fire" },
  { hanzi: "未", pinyin: "Wei", element: "earth" },
  { hanzi: "申", pinyin: "Shen", element: "metal" },
  { hanzi: "酉", pinyin: "You", element: "metal" },
  { hanzi: "戌", pinyin: "Xu", element: "earth" },
  { hanzi: "亥", pinyin: "Hai", element: "water" },
] as const;

/** Lines run from the bottom; 1 is yang. */
export const TRIGRAMS = {
  qian: { hanzi: "乾", pinyin: "Qian", lines: "111" },
  dui: { hanzi: "兑", pinyin: "Dui", lines: "110" },
  li: { hanzi: "离", pinyin: "Li", lines: "101" },
  zhen: { hanzi: "震", pinyin: "Zhen", lines: "100" },
  xun: { hanzi: "巽", pinyin: "Xun", lines: "011" },
  kan: { hanzi: "坎", pinyin: "Kan", lines: "010" },
  gen: { hanzi: "艮", pinyin: "Gen", lines: "001" },
  kun: { hanzi: "坤", pinyin: "Kun", lines: "000" },
} as const;
