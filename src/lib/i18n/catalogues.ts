import type { Language } from "@/types/settings";
import de from "./locales/de.json";
import en from "./locales/en.json";
import es from "./locales/es.json";
import fr from "./locales/fr.json";
import it from "./locales/it.json";
import ja from "./locales/ja.json";
import ru from "./locales/ru.json";
import zhHans from "./locales/zh-Hans.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Functions, so that Metro's inline requires evaluate only the language in use. */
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
