import countries from "@/constants/data/countries.json";
import type { Language } from "@/types/settings";

const NAMES: Readonly<Record<Language, Readonly<Record<string, string>>>> = countries.names;

/** Every zone that has a town, with its country's code. */
export const ZONE_COUNTRIES: readonly (readonly [string, string])[] = Object.entries(countries.ofZone);

/** Everyday names beside the official ones. */
export const COUNTRY_ALIASES: Readonly<Record<string, readonly string[] | undefined>> = {
  US: ["USA", "US", "EE. UU.", "США", "アメリカ", "米国"],
  GB: ["UK", "Great Britain", "Großbritannien", "England", "Scotland", "Wales", "Англия"],
  NL: ["Holland", "Голландия"],
  KR: ["Korea", "Южная Корея"],
  CZ: ["Czech Republic"],
  TR: ["Turkey"],
  AE: ["UAE", "ОАЭ"],
};

/** From an ISO 3166 code such as "DE". */
export function countryName(code: string, language: Language): string {
  return NAMES[language][code];
}
