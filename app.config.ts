import "tsx/cjs";
import type { ConfigContext, ExpoConfig } from "expo/config";
import { LANGUAGES } from "./src/constants/choices";
import { HERO, PALETTES } from "./src/constants/palette";
import { FONTS } from "./src/constants/scales";
import { CATALOGUES } from "./src/lib/i18n/catalogues";
import type { Language } from "./src/types/settings";

const IDENTITIES = {
  free: { name: "Acu Points", id: "org.acupuncturepointcalculator.free", scheme: "acupoints" },
  paid: { name: "Acu Points Pro", id: "org.acupuncturepointcalculator.pro", scheme: "acupoints-pro" },
};

const NEVER_NEEDED = [
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "READ_CALENDAR",
  "WRITE_CALENDAR",
];
const LOCATION = ["ACCESS_COARSE_LOCATION", "ACCESS_FINE_LOCATION"];

interface PermissionTexts {
  location: string;
  motion: string;
}

const permissionTexts = (language: Language): PermissionTexts =>
  (CATALOGUES[language]() as { datePlace: { permission: PermissionTexts } }).datePlace.permission;

/** iOS shows these in its prompts; Android words its own. */
const LOCALES = Object.fromEntries(
  LANGUAGES.map((language) => {
    const { location, motion } = permissionTexts(language);
    return [
      language,
      { ios: { NSLocationWhenInUseUsageDescription: location, NSMotionUsageDescription: motion } },
    ];
  }),
);

export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  const edition = process.env.APP_EDITION ?? "free";
  if (edition !== "free" && edition !== "paid") {
    throw new Error(`APP_EDITION must be "free" or "paid", not "${edition}"`);
  }
  const { name, id, scheme } = IDENTITIES[edition];
  const blocked = edition === "free" ? [...NEVER_NEEDED, ...LOCATION] : NEVER_NEEDED;
  return {
    ...config,
    name,
    scheme,
    locales: LOCALES,
    ios: { ...config.ios, bundleIdentifier: id },
    android: {
      ...config.android,
      package: id,
      adaptiveIcon: { foregroundImage: "./assets/images/icon-foreground.png", backgroundColor: HERO.from },
      blockedPermissions: blocked.map((permission) => `android.permission.${permission}`),
    },
    plugins: [
      "expo-router",
      ["expo-font", { fonts: Object.values(FONTS).map((family) => `./assets/fonts/${family}.ttf`) }],
      // Without a scene manifest, a build made with Xcode 27 stops at launch.
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
      // The system's own event form needs no right to the calendar.
      ["expo-calendar", { calendarPermission: false, remindersPermission: false }],
      ["expo-localization", { supportedLocales: LANGUAGES }],
      [
        "expo-audio",
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission: permissionTexts("en").location,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // The library links Core Motion, and the App Store refuses a binary that lacks this text.
          motionUsagePermission: permissionTexts("en").motion,
        },
      ],
      [
        "expo-splash-screen",
        {
          image: "./assets/images/splash.png",
          imageWidth: 120,
          backgroundColor: PALETTES.light.canvas,
          dark: { backgroundColor: PALETTES.dark.canvas },
        },
      ],
    ],
    extra: { ...config.extra, edition },
  };
}
