import type { ReactNode } from "react";
import type { Group } from "./group";

/** A group whose cards stand under its title. */
export function titledGroup(id: string, title: string, cards: ReactNode): Group {
  return { id, title, content: cards, titled: true };
}
