import { router } from "expo-router";
import { create } from "zustand";
import { clearFlash } from "@/components/ui/FlashMessage";
import type { OrderedScreen } from "@/types/settings";
import type { GroupTitle } from "./group";

/** The groups of each screen that has opened the Arrange view, in their default order. */
export const useGroupTitles = create<Partial<Record<OrderedScreen, readonly GroupTitle[]>>>(() => ({}));

export function openArrange(screen: OrderedScreen, groups: readonly GroupTitle[]): void {
  // A drop's Undo must not follow into Arrange, where it would undo later moves.
  clearFlash();
  useGroupTitles.setState({ [screen]: groups.map(({ id, title }) => ({ id, title })) });
  router.navigate({ pathname: "/arrange", params: { of: screen } });
}
