import { useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import useLatestCallback from "use-latest-callback";
import { isSameOrder, moveTo } from "@/lib/core/order";
import { useT } from "@/lib/hooks/useT";
import { keepGroups, useGroupOrder, useHiddenGroups, type GroupLayout } from "@/lib/stores/groupOrder.store";
import type { OrderedScreen } from "@/types/settings";
import type { GroupTitle } from "./group";

interface Arrangement {
  readonly order: string[];
  readonly hiddenIds: readonly string[];
  /** What the last step did. */
  readonly report: string;
  readonly canUndo: boolean;
  readonly isDefault: boolean;
  readonly titleOf: (id: string) => string;
  readonly move: (id: string, toIndex: number) => void;
  readonly tapArrow: (id: string, by: number) => void;
  readonly toggle: (id: string) => void;
  readonly reset: () => void;
  readonly undo: () => void;
}

/** Sooner than this, a finger cannot have meant the row that has just come under it. */
const QUICK_TAP_MS = 500;

/** A screen's groups under edit. Each step is kept at once, announced, and can be taken back. */
export function useArrangement(screen: OrderedScreen, groups: readonly GroupTitle[]): Arrangement {
  const t = useT();
  const defaultIds = groups.map(({ id }) => id);
  const order = useGroupOrder(screen, defaultIds);
  const hiddenIds = useHiddenGroups(screen);
  const [earlier, setEarlier] = useState<readonly GroupLayout[]>([]);
  const [report, setReport] = useState("");
  const lastTap = useRef<{ id: string; row: number; by: number; atMs: number }>(null);
  const titleOf = (id: string): string => groups[defaultIds.indexOf(id)].title;

  function apply(change: Partial<GroupLayout>, text: string, history: readonly GroupLayout[]): void {
    lastTap.current = null;
    keepGroups(screen, change);
    setEarlier(history);
    setReport(text);
    AccessibilityInfo.announceForAccessibility(text);
  }

  function step(change: Partial<GroupLayout>, text: string): void {
    apply(change, text, [{ groupIds: order, hiddenIds }, ...earlier]);
  }

  function move(id: string, toIndex: number): void {
    const groupIds = moveTo(order, id, toIndex);
    if (isSameOrder(groupIds, order)) return;
    step(
      { groupIds },
      t("arrange.position", { name: titleOf(id), position: toIndex + 1, total: order.length }),
    );
  }

  function tapArrow(tappedId: string, by: number): void {
    const tap = { id: tappedId, row: order.indexOf(tappedId), by, atMs: performance.now() };
    const last = lastTap.current;
    const goesOn =
      last?.by === by && tap.atMs - last.atMs < QUICK_TAP_MS && (last.row === tap.row || last.id === tap.id);
    const { id, row } = goesOn ? last : tap;
    move(id, order.indexOf(id) + by);
    lastTap.current = { ...tap, id, row };
  }

  function toggle(id: string): void {
    const name = titleOf(id);
    if (hiddenIds.includes(id))
      step({ hiddenIds: hiddenIds.filter((other) => other !== id) }, t("arrange.wasShown", { name }));
    else step({ hiddenIds: [...hiddenIds, id] }, t("arrange.wasHidden", { name }));
  }

  return {
    order,
    hiddenIds,
    report,
    titleOf,
    // These keep their identity, so that a step redraws only the rows that it changes.
    move: useLatestCallback(move),
    tapArrow: useLatestCallback(tapArrow),
    toggle: useLatestCallback(toggle),
    canUndo: earlier.length > 0,
    isDefault: isSameOrder(order, defaultIds) && hiddenIds.length === 0,
    reset: () => step({ groupIds: [], hiddenIds: [] }, t("arrange.wasReset")),
    undo: () => apply(earlier[0], t("arrange.wasUndone"), earlier.slice(1)),
  };
}
