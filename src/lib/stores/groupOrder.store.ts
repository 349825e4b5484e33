import { useShallow } from "zustand/react/shallow";
import { reconcileOrder } from "@/lib/core/order";
import { isLocked } from "@/lib/edition";
import { createPersistentStore } from "@/lib/persistence/createPersistentStore";
import { GROUP_ORDERS } from "@/lib/persistence/recordTypes";
import type { GroupOrder, OrderedScreen } from "@/types/settings";

export const useGroupOrders = createPersistentStore(GROUP_ORDERS);

/** A screen's ids in the user's order. The list keeps its identity until the order changes. */
export function useGroupOrder(screen: OrderedScreen, defaultIds: readonly string[]): string[] {
  return useGroupOrders(
    useShallow(({ value }) => {
      const stored = isLocked("reorder") ? undefined : value.find((order) => order.screen === screen);
      return reconcileOrder(defaultIds, stored?.groupIds ?? []);
    }),
  );
}

const NONE: readonly string[] = [];

/** The groups that the user has hidden on a screen. */
export function useHiddenGroups(screen: OrderedScreen): readonly string[] {
  const hidden = useGroupOrders(({ value }) => value.find((order) => order.screen === screen)?.hiddenIds);
  return (!isLocked("reorder") && hidden) || NONE;
}

export type GroupLayout = Required<Omit<GroupOrder, "screen">>;

/** Shows the change at once, however long storage takes. No `groupIds` stand for the default order. */
export function keepGroups(screen: OrderedScreen, change: Partial<GroupLayout>): void {
  void useGroupOrders.change((orders) => {
    const { groupIds = [], hiddenIds = [] } = {
      ...orders.find((order) => order.screen === screen),
      ...change,
    };
    const others = orders.filter((order) => order.screen !== screen);
    if (hiddenIds.length > 0) return [...others, { screen, groupIds, hiddenIds }];
    return groupIds.length > 0 ? [...others, { screen, groupIds }] : others;
  });
}
