import countries from "@/constants/data/countries.json";
import type { Language } from "@/types/settings";

const NAMES: Readonly<Record<Language, Readonly<Record<string, string>>>> = countries.names;
const OF_ZONE: Readonly<Record<string, string | undefined>> = countries.ofZone;

/** From an ISO 3166 code such as "DE". */
export function countryName(code: string, language: Language): string {
  return NAMES[language][code];
}

/** The country's code. Undefined for a zone without a town, an old name or a fixed offset. */
export function countryOfZone(timeZone: string): string | undefined {
  return OF_ZONE[timeZone];
}
