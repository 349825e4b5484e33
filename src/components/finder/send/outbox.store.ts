import { router } from "expo-router";
import { create } from "zustand";
import type { Visit } from "@/lib/core/booking/visit";

/** The visits that the send sheet shows. Never stored. */
export const useOutbox = create<{ readonly visits: readonly Visit[] }>(() => ({ visits: [] }));

export const fillOutbox = (visits: readonly Visit[]): void => useOutbox.setState({ visits });

export function openSending(visits: readonly Visit[]): void {
  fillOutbox(visits);
  router.navigate("/send-visits");
}
