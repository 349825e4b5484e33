// Hermes has no Intl.PluralRules, without which Russian plurals come out wrong.
import "intl-pluralrules";
import { createInstance, type PostProcessorModule, type TFunction } from "i18next";
import { initReactI18next } from "react-i18next";
import type { Language } from "@/types/settings";
import { CATALOGUES } from "./catalogues";

/**
 * i18next searches the text that it has already filled in, so a name such as "{{date}}" could be
 * taken for a placeholder. Values therefore travel with "{" and "$" swapped for noncharacters.
 */
const disguise = (value: string): string => value.replaceAll("{", "\ufdd0").replaceAll("$", "\ufdd1");

const undisguise: PostProcessorModule = {
  type: "postProcessor",
  name: "undisguise",
  process: (text) => text.replaceAll("\ufdd0", "{").replaceAll("\ufdd1", "$"),
};

export const i18n = createInstance();

void i18n
  .use(initReactI18next)
  .use(undisguise)
  .init({
    resources: {},
    fallbackLng: false,
    load: "currentOnly",
    initAsync: false,
    // Keys are plain paths, which spares each lookup two searches.
    nsSeparator: false,
    ignoreJSONStructure: false,
    postProcess: undisguise.name,
    interpolation: { escape: disguise },
    react: { useSuspense: false },
  });

/** A language's texts, which are loaded on first use. */
export function textsIn(language: Language): TFunction {
  if (!i18n.hasResourceBundle(language, "translation")) {
    i18n.addResourceBundle(language, "translation", CATALOGUES[language](), false, true, { skipCopy: true });
  }
  return i18n.getFixedT(language);
}

/** Switches the interface's language. */
export function switchLanguage(language: Language): void {
  if (i18n.language === language) return;
  textsIn(language);
  void i18n.changeLanguage(language);
}
