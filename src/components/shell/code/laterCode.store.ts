import { create } from "zustand";
import { LANGUAGES } from "@/constants/choices";
import { loadCatalogue } from "@/lib/i18n/catalogues";

export const useLaterCode = create<typeof import("./laterCode") | null>(() => null);

/** Loads every other screen and language, so that none waits, or needs a connection, from then on. */
export async function loadLaterCode(): Promise<void> {
  const [code] = await Promise.all([import("./laterCode"), ...LANGUAGES.map(loadCatalogue)]);
  useLaterCode.setState(code, true);
}
