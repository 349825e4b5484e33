/** The values that a stored setting can take. */

export const LANGUAGES = ["en", "de", "es", "fr", "it", "ja", "ru", "zh-Hans"] as const;
export const TIME_MODES = ["clock", "solar"] as const;
/** Where schools differ. The first value of each is the default. See docs/methods.md. */
export const SCHOOL_CHOICES = {
  naJia: ["xuFeng", "yan"],
  modernFill: ["on", "off"],
  naZiTonify: ["nextHour", "ownHour"],
  lingGuiFive: ["forAll", "bySex"],
  daySchool: ["ziHour", "midnight"],
  seasonClassic: ["nanJing", "lingShu"],
  hemisphere: ["byPlace", "north", "south"],
  summerTime: ["kept", "removed"],
} as const;
export const SEXES = ["male", "female"] as const;
export const APPEARANCES = ["light", "dark", "system"] as const;
export const ORDERED_SCREENS = ["daily", "channel", "biorhythm"] as const;

/** Written with Chinese characters, so their readers need no pinyin, and Inter lacks their glyphs. */
export const HAN_LANGUAGES: readonly string[] = ["ja", "zh-Hans"];
