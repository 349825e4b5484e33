/** What the device says about its language and time zone. */
import { getCalendars, getLocales } from "expo-localization";
import { LANGUAGES } from "@/constants/choices";
import { MS_PER_MINUTE } from "@/lib/core/calendar/units";
import { isTimeZone, offsetName } from "@/lib/core/calendar/zones";
import type { Language } from "@/types/settings";

/** The first of the user's languages that we speak. The script code can be missing, so any Chinese counts. */
export function deviceLanguage(): Language {
  const spoken = getLocales().map(({ languageCode }) =>
    LANGUAGES.find((language) => language.split("-")[0] === languageCode),
  );
  return spoken.find(Boolean) ?? "en";
}

/** The offset that the device's own clock has, or will have, at an instant. */
export function deviceOffsetAt(instantMs: number): number {
  return 0 - new Date(instantMs).getTimezoneOffset() * MS_PER_MINUTE;
}

/** A device may name no zone, or one such as "GMT+1"; then its present offset stands in. */
export function deviceTimeZone(): string {
  const named = getCalendars()[0]?.timeZone;
  return isTimeZone(named) ? named : offsetName(deviceOffsetAt(Date.now()));
}
