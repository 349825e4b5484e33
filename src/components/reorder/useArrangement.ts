import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { isSameOrder } from "@/lib/core/order";
import { useT } from "@/lib/hooks/useT";
import { keepGroupOrder, useGroupOrder } from "@/lib/stores/groupOrder.store";
import type { OrderedScreen } from "@/types/settings";
import type { GroupTitle } from "./arranging";

interface Arrangement {
  readonly order: string[];
  /** What the last step did. */
  readonly report: string;
  readonly canUndo: boolean;
  readonly isDefault: boolean;
  readonly titleOf: (id: string) => string;
  readonly reorder: (ids: string[], movedId: string) => void;
  readonly reset: () => void;
  readonly undo: () => void;
}

/** A screen's order under edit. Each step is kept at once, announced, and can be taken back. */
export function useArrangement(screen: OrderedScreen, groups: readonly GroupTitle[]): Arrangement {
  const t = useT();
  const defaultIds = groups.map(({ id }) => id);
  const order = useGroupOrder(screen, defaultIds);
  const [earlier, setEarlier] = useState<readonly string[][]>([]);
  const [report, setReport] = useState("");
  const titleOf = (id: string): string => groups[defaultIds.indexOf(id)].title;

  function step(ids: string[], history: readonly string[][], text: string): void {
    keepGroupOrder(screen, ids);
    setEarlier(history);
    setReport(text);
    AccessibilityInfo.announceForAccessibility(text);
  }

  return {
    order,
    report,
    titleOf,
    canUndo: earlier.length > 0,
    isDefault: isSameOrder(order, defaultIds),
    reorder(ids, movedId) {
      const place = { name: titleOf(movedId), position: ids.indexOf(movedId) + 1, total: ids.length };
      step(ids, [order, ...earlier], t("arrange.position", place));
    },
    reset: () => step([], [order, ...earlier], t("arrange.wasReset")),
    undo: () => step(earlier[0], earlier.slice(1), t("arrange.wasUndone")),
  };
}
