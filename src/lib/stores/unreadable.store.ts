import { create } from "zustand";
import { inTurn, succeeds } from "@/lib/persistence/turns";
import { listCopies, removeCopy, type UnreadableCopy } from "@/lib/persistence/unreadable";
import { STORED_STORES, updateUserData } from "./userData";

/** Null until storage has been asked. Screens read `useUnreadableCopies`. */
export const useCopies = create<{ readonly copies: readonly UnreadableCopy[] | null }>(() => ({
  copies: null,
}));

export async function loadCopies(): Promise<void> {
  useCopies.setState({ copies: await inTurn(() => listCopies()).catch(() => []) });
}

/** Resolves to whether the copy is gone for good. */
export async function deleteCopy(copy: UnreadableCopy): Promise<boolean> {
  const { kind } = copy;
  const gone =
    (await succeeds(inTurn(() => removeCopy(copy)))) &&
    // The damaged text may still lie under its own key, from where the next start would copy it again.
    (STORED_STORES[kind].getState().trouble !== "damaged" ||
      (await updateUserData((data) => ({ [kind]: data[kind] }))));
  await loadCopies();
  return gone;
}
