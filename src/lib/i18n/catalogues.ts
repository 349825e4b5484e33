import type { Language } from "@/types/settings";
import { de } from "./locales/de";
import { en } from "./locales/en";
import { es } from "./locales/es";
import { fr } from "./locales/fr";
import { it } from "./locales/it";
import { ja } from "./locales/ja";
import { ru } from "./locales/ru";
import { zhHans } from "./locales/zh-Hans";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Functions over named imports, so that Metro's inline requires evaluate only the language in use. */
export const CATALOGUES: Readonly<Record<Language, () => object>> = {
  en: () => en,
  de: () => de,
  es: () => es,
  fr: () => fr,
  it: () => it,
  ja: () => ja,
  ru: () => ru,
  "zh-Hans": () => zhHans,
};
