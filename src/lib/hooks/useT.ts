import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

/** The translating function of the current language. */
export function useT(): TFunction {
  return useTranslation().t;
}
