import type { SlotMethodId } from "@/lib/core/methods/slotMethods";
import { unlockedMethods } from "@/lib/edition";
import { useHiddenGroups } from "@/lib/stores/groupOrder.store";

/** The id under which a method's group on Daily is stored. */
export function groupOfMethod(method: SlotMethodId): string {
  return method === "ebbFlow" ? "ziWuLiuZhu" : method;
}

/** The slot methods that are neither locked nor hidden on Daily, in their default order. */
export function useShownMethods(): SlotMethodId[] {
  const hidden = useHiddenGroups("daily");
  return unlockedMethods().filter((method) => !hidden.includes(groupOfMethod(method)));
}
