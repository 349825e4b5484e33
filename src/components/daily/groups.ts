import type { MethodId } from "@/lib/core/methods/openPoints";

const DACHENG = "Zhenjiu Dacheng 针灸大成";
const DAQUAN = "Zhenjiu Daquan 针灸大全";
const JUYING = "Zhenjiu Juying 针灸聚英";

interface DailyGroup {
  /** The method whose lock and window are the card's. */
  readonly method: MethodId;
  readonly sources: readonly string[];
}

/** Daily's cards, in their default order. */
export const DAILY_GROUPS = {
  naZi: { method: "naZi", sources: [DACHENG, JUYING] },
  ziWuLiuZhu: { method: "ebbFlow", sources: [DAQUAN, DACHENG] },
  sameClan: { method: "sameClan", sources: [DAQUAN, "Tong Jiaheng 2011"] },
  husbandWife: { method: "husbandWife", sources: ["Yixue Rumen 医学入门"] },
  interGeneration: {
    method: "interGeneration",
    sources: ["Ziwu Liuzhu Zhenjing 子午流注针经", "Zhenjiu Wendui 针灸问对"],
  },
  weiQi: { method: "weiQi", sources: ["Ling Shu 灵枢 76"] },
  lingGui: { method: "lingGui", sources: [DAQUAN, DACHENG] },
  feiTeng: { method: "feiTeng", sources: [DAQUAN, JUYING] },
  seasonal: { method: "seasonal", sources: ["Nan Jing 难经 74"] },
  phases: { method: "phases", sources: [DACHENG] },
} as const satisfies Record<string, DailyGroup>;

export type DailyGroupId = keyof typeof DAILY_GROUPS;

export const DAILY_GROUP_IDS = Object.keys(DAILY_GROUPS) as readonly DailyGroupId[];
