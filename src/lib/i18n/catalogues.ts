import type { Language } from "@/types/settings";
import { de } from "./locales/de";
import { en } from "./locales/en";
import { es } from "./locales/es";
import { fr } from "./locales/fr";
import { it } from "./locales/it";
import { ja } from "./locales/ja";
import { ru } from "./locales/ru";
import { zhHans } from "./locales/zh-Hans";
import { onDemand } from "./onDemand";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: { [Section in keyof typeof en]: ReturnType<(typeof en)[Section]> } };
  }
}

/** Functions over named imports, so that Metro's inline requires evaluate only the language in use. */
export const CATALOGUES: Readonly<Record<Language, () => object>> = {
  en: () => onDemand(en),
  de: () => onDemand(de),
  es: () => onDemand(es),
  fr: () => onDemand(fr),
  it: () => onDemand(it),
  ja: () => onDemand(ja),
  ru: () => onDemand(ru),
  "zh-Hans": () => onDemand(zhHans),
};

/** Only the web has anything to wait for. */
export const loadCatalogue: (language: Language) => Promise<void> = () => Promise.resolve();
