/** A browser parses all that a bundle holds, so here each language but English is a bundle of its own. */
import { LANGUAGES } from "@/constants/choices";
import type { Language } from "@/types/settings";
import { en } from "./locales/en";
import { onDemand, type Sections } from "./onDemand";

const BUNDLES: Readonly<Record<Language, () => Promise<Sections>>> = {
  en: async () => en,
  de: async () => (await import("./locales/de")).de,
  es: async () => (await import("./locales/es")).es,
  fr: async () => (await import("./locales/fr")).fr,
  it: async () => (await import("./locales/it")).it,
  ja: async () => (await import("./locales/ja")).ja,
  ru: async () => (await import("./locales/ru")).ru,
  "zh-Hans": async () => (await import("./locales/zh-Hans")).zhHans,
};

const loaded: Partial<Record<Language, Sections>> = {};

export async function loadCatalogue(language: Language): Promise<void> {
  loaded[language] ??= await BUNDLES[language]();
}

/** English stands in for a language whose download has failed. */
export const CATALOGUES = Object.fromEntries(
  LANGUAGES.map((language) => [language, () => onDemand(loaded[language] ?? en)]),
);
