/** BaZi's fixed vocabularies, each in its customary order. */

export const PILLAR_UNITS = ["year", "month", "day", "hour"] as const;

export const SIDES = ["A", "B"] as const;

/** Two for each step of the generating order from the day master: the same polarity, then the opposite. */
export const TEN_GODS = [
  "friend",
  "robWealth",
  "eatingGod",
  "hurtingOfficer",
  "indirectWealth",
  "directWealth",
  "sevenKillings",
  "directOfficer",
  "indirectResource",
  "directResource",
] as const;

/** The day master in a season, by the steps of the generating order from the season's element to its own. */
export const SEASON_STATES = [
  { id: "same", hanzi: "旺" },
  { id: "generated", hanzi: "相" },
  { id: "controlled", hanzi: "死" },
  { id: "controlling", hanzi: "囚" },
  { id: "generating", hanzi: "休" },
] as const;

export const LIFE_STAGES = [
  { id: "birth", hanzi: "长生" },
  { id: "bath", hanzi: "沐浴" },
  { id: "capping", hanzi: "冠带" },
  { id: "office", hanzi: "临官" },
  { id: "peak", hanzi: "帝旺" },
  { id: "decline", hanzi: "衰" },
  { id: "sickness", hanzi: "病" },
  { id: "death", hanzi: "死" },
  { id: "tomb", hanzi: "墓" },
  { id: "extinction", hanzi: "绝" },
  { id: "conception", hanzi: "胎" },
  { id: "nurture", hanzi: "养" },
] as const;

/** One image for every two pillars; a line is a decade, from Jia-Zi. */
export const NA_YIN_IMAGES = [
  ...["海中金", "炉中火", "大林木", "路旁土", "剑锋金"],
  ...["山头火", "涧下水", "城头土", "白蜡金", "杨柳木"],
  ...["泉中水", "屋上土", "霹雳火", "松柏木", "长流水"],
  ...["沙中金", "山下火", "平地木", "壁上土", "金箔金"],
  ...["覆灯火", "天河水", "大驿土", "钗钏金", "桑柘木"],
  ...["大溪水", "沙中土", "天上火", "石榴木", "大海水"],
] as const;
