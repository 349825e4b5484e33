// Hermes has no Intl.PluralRules, without which Russian plurals come out wrong.
import "intl-pluralrules";
import { createInstance, type TFunction } from "i18next";
import { initReactI18next } from "react-i18next";
import type { Language } from "@/types/settings";
import { CATALOGUES } from "./catalogues";
import { plainTexts } from "./plainTexts";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {},
  fallbackLng: false,
  load: "currentOnly",
  initAsync: false,
  // Keys are plain paths, which spares each lookup two searches.
  nsSeparator: false,
  ignoreJSONStructure: false,
  react: { useSuspense: false },
});

const texts: Partial<Record<Language, TFunction>> = {};

function loadTexts(language: Language): TFunction {
  // `addResourceBundle` would copy, and so evaluate, every section.
  i18n.store.data[language] = { translation: CATALOGUES[language]() };
  return plainTexts(i18n.getFixedT(language));
}

/** A language's texts, which are loaded on first use. */
export function textsIn(language: Language): TFunction {
  return (texts[language] ??= loadTexts(language));
}

/** Switches the interface's language. */
export function switchLanguage(language: Language): void {
  if (i18n.language === language) return;
  textsIn(language);
  void i18n.changeLanguage(language);
}
