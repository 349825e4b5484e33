import type { TFunction } from "i18next";
import { createContext, useContext } from "react";
import { textsIn } from "@/lib/i18n";

export const TextsContext = createContext<TFunction | null>(null);

/** The translating function of the current language. */
export function useT(): TFunction {
  return useContext(TextsContext) ?? textsIn("en");
}
