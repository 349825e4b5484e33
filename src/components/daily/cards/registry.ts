import { isMethodLocked } from "@/lib/edition";
import { useGroupOrder } from "@/lib/stores/groupOrder.store";
import { FEI_TENG, LING_GUI } from "./eightMethods";
import type { DailyGroup, HourlyGroup } from "./group";
import { INTER_GENERATION } from "./interGeneration";
import { MOON } from "./moon";
import { NA_ZI } from "./naZi";
import { HUSBAND_WIFE, SAME_CLAN } from "./partners";
import { CHANNEL_PHASES } from "./phases";
import { SEASONAL } from "./seasonal";
import { WEI_QI } from "./weiQi";
import { ZI_WU_LIU_ZHU } from "./ziWuLiuZhu";

/** Daily's groups, in their default order. Stored layouts and backups hold these ids. */
export const DAILY_GROUPS = {
  naZi: NA_ZI,
  ziWuLiuZhu: ZI_WU_LIU_ZHU,
  sameClan: SAME_CLAN,
  husbandWife: HUSBAND_WIFE,
  interGeneration: INTER_GENERATION,
  weiQi: WEI_QI,
  lingGui: LING_GUI,
  feiTeng: FEI_TENG,
  seasonal: SEASONAL,
  phases: CHANNEL_PHASES,
  moon: MOON,
} as const satisfies Record<string, DailyGroup>;

export type DailyGroupId = keyof typeof DAILY_GROUPS;

export const DAILY_GROUP_IDS = Object.keys(DAILY_GROUPS) as readonly DailyGroupId[];

export function isGroupLocked(id: DailyGroupId): boolean {
  const { method } = DAILY_GROUPS[id];
  return method !== "moon" && isMethodLocked(method);
}

const isHourly = (group: DailyGroup): group is HourlyGroup => "column" in group;

/** The unlocked hourly groups in the user's order, hidden ones too. */
export function useHourlyGroups(): (HourlyGroup & { readonly id: DailyGroupId })[] {
  const order = useGroupOrder("daily", DAILY_GROUP_IDS) as DailyGroupId[];
  return order.flatMap((id) => {
    const group = DAILY_GROUPS[id];
    return isHourly(group) && !isGroupLocked(id) ? [{ ...group, id }] : [];
  });
}
