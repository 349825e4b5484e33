/** What people call a time zone. */
import { LANGUAGES } from "../../../src/constants/choices";

/** The zones that stand for a named time, with its short forms. Where two share one, the first leads. */
const SHORT_FORMS: Readonly<Record<string, string>> = {
  "America/New_York": "EST EDT ET Eastern US/Eastern 美东",
  "America/Chicago": "CST CDT CT Central US/Central",
  "America/Denver": "MST MDT MT Mountain US/Mountain",
  "America/Phoenix": "MST",
  "America/Los_Angeles": "PST PDT PT Pacific US/Pacific 美西 太平洋时间",
  "America/Anchorage": "AKST AKDT",
  "Pacific/Honolulu": "HST",
  "America/Toronto": "EST EDT ET Eastern",
  "America/Winnipeg": "CST CDT CT Central",
  "America/Edmonton": "MST MDT MT Mountain",
  "America/Vancouver": "PST PDT PT Pacific",
  "America/Halifax": "AST ADT Atlantic",
  "America/St_Johns": "NST NDT",
  "America/Sao_Paulo": "BRT",
  "Europe/London": "BST",
  "Europe/Lisbon": "WET WEST WEZ",
  "Europe/Berlin": "CET CEST MEZ MESZ",
  "Europe/Paris": "CET CEST",
  "Europe/Madrid": "CET CEST",
  "Europe/Rome": "CET CEST",
  "Europe/Athens": "EET EEST OEZ",
  "Europe/Moscow": "MSK МСК",
  "Africa/Lagos": "WAT",
  "Africa/Nairobi": "EAT",
  "Africa/Johannesburg": "SAST",
  "Asia/Dubai": "GST",
  "Asia/Karachi": "PKT",
  "Asia/Kolkata": "IST",
  "Asia/Jerusalem": "IST IDT",
  "Asia/Bangkok": "ICT",
  "Asia/Jakarta": "WIB",
  "Asia/Singapore": "SGT",
  "Asia/Kuala_Lumpur": "MYT",
  "Asia/Manila": "PHT",
  "Asia/Shanghai": "CST BJT 北京时间",
  "Asia/Urumqi": "新疆时间",
  "Asia/Hong_Kong": "HKT",
  "Asia/Seoul": "KST",
  "Asia/Tokyo": "JST",
  "Australia/Perth": "AWST",
  "Australia/Adelaide": "ACST ACDT",
  "Australia/Sydney": "AEST AEDT",
  "Australia/Brisbane": "AEST",
  "Pacific/Auckland": "NZST NZDT",
};

const JANUARY = Date.UTC(2020, 0);
const JULY = Date.UTC(2020, 6);

/** "Pacific Time", with its standard and summer names, in each language of the CLDR data in Node. */
function longNames(timeZone: string): string[] {
  const styles = [
    ["longGeneric", JANUARY],
    ["long", JANUARY],
    ["long", JULY],
  ] as const;
  return LANGUAGES.flatMap((language) =>
    styles.flatMap(([timeZoneName, instantMs]) =>
      new Intl.DateTimeFormat(language, { timeZone, timeZoneName })
        .formatToParts(instantMs)
        .filter(({ type, value }) => type === "timeZoneName" && !/\d/.test(value))
        .map(({ value }) => value),
    ),
  );
}

export const SPOKEN_ZONES = Object.entries(SHORT_FORMS).map(([zone, forms]) => ({
  zone,
  names: [...forms.split(" "), ...longNames(zone)],
}));
