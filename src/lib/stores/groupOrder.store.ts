import { useShallow } from "zustand/react/shallow";
import { reconcileOrder } from "@/lib/core/order";
import { isLocked } from "@/lib/edition";
import { createPersistentStore } from "@/lib/persistence/createPersistentStore";
import { GROUP_ORDERS } from "@/lib/persistence/recordTypes";
import type { OrderedScreen } from "@/types/settings";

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

/** Shows the order at once, however long storage takes. An empty list stands for the default order. */
export function keepGroupOrder(screen: OrderedScreen, groupIds: readonly string[]): void {
  void useGroupOrders.change((orders) => [
    ...orders.filter((order) => order.screen !== screen),
    ...(groupIds.length > 0 ? [{ screen, groupIds }] : []),
  ]);
}
