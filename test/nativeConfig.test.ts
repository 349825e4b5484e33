/** What each edition's Info.plist and AndroidManifest will hold, as Expo's own introspection gives it. */
import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { join } from "node:path";

const ROOT = join(__dirname, "..");

function introspect(edition?: string) {
  const cli = join(ROOT, "node_modules/expo/bin/cli");
  return spawnSync(process.execPath, [cli, "config", "--type", "introspect", "--json"], {
    cwd: ROOT,
    encoding: "utf8",
    env: { ...process.env, APP_EDITION: edition, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

interface Element {
  $: Record<string, string>;
}

function nativeConfig(edition?: string) {
  const config = JSON.parse(introspect(edition).stdout);
  const { ios, android } = config._internal.modResults;
  const { application, "uses-permission": permissions } = android.manifest.manifest;
  const named = (removed: boolean): string[] =>
    (permissions as Element[])
      .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  return {
    config,
    plist: ios.infoPlist,
    application: application[0],
    asked: named(false),
    removed: named(true),
  };
}

const EDITIONS = ["free", "paid"] as const;
const built = {} as Record<(typeof EDITIONS)[number], ReturnType<typeof nativeConfig>>;

beforeAll(() => {
  built.free = nativeConfig(undefined);
  built.paid = nativeConfig("paid");
});

test("an unset edition is the free one", () => {
  expect(built.free.config.extra.edition).toBe("free");
  expect(built.paid.config.extra.edition).toBe("paid");
});

test("an unknown edition fails the build", () => {
  const { status, stderr } = introspect("pro");
  expect(status).not.toBe(0);
  expect(stderr).toContain('APP_EDITION must be "free" or "paid", not "pro"');
});

test("both editions can be installed side by side", () => {
  const identities = EDITIONS.map((edition) => {
    const { config, plist } = built[edition];
    return [plist.CFBundleDisplayName, config.ios.bundleIdentifier, config.android.package, config.scheme];
  });
  identities[0].forEach((value, index) => {
    expect([value, identities[1][index]]).toEqual([expect.any(String), expect.any(String)]);
    expect(value).not.toBe(identities[1][index]);
  });
});

test("the Upgrade sheet's Android page is the paid edition's", () => {
  const page = new URL(built.free.config.extra.storePages.android);
  expect(page.searchParams.get("id")).toBe(built.paid.config.android.package);
});

const PLAYBACK = ["FOREGROUND_SERVICE", "FOREGROUND_SERVICE_MEDIA_PLAYBACK", "MODIFY_AUDIO_SETTINGS"];
const BASICS = [...PLAYBACK, "INTERNET", "VIBRATE"];
const LOCATION = ["ACCESS_COARSE_LOCATION", "ACCESS_FINE_LOCATION"];

test("on Android only the paid edition asks for location, and neither for a microphone or storage", () => {
  expect(built.free.asked).toEqual([...BASICS].sort());
  expect(built.paid.asked).toEqual([...BASICS, ...LOCATION].sort());
  // Gradle would merge these in from the libraries.
  expect(built.free.removed).toEqual(expect.arrayContaining(LOCATION));
});

describe.each(EDITIONS)("the %s edition", (edition) => {
  test("plays audio in the background, and does nothing else there", () => {
    const { plist, application } = built[edition];
    expect(plist.UIBackgroundModes).toEqual(["audio"]);
    const services = (application.service as Element[]).map(({ $ }) => $["android:foregroundServiceType"]);
    expect(services).toEqual(["mediaPlayback"]);
  });

  test("strikes out the storage permissions that libraries declare", () => {
    expect(built[edition].removed).toEqual(
      expect.arrayContaining(["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"]),
    );
  });

  test("declares the scene that iOS 27 demands at launch", () => {
    const scenes = built[edition].plist.UIApplicationSceneManifest?.UISceneConfigurations;
    expect(scenes?.UIWindowSceneSessionRoleApplication).toEqual([
      expect.objectContaining({ UISceneDelegateClassName: expect.stringMatching(/SceneDelegate$/) }),
    ]);
  });

  test("asks for no right to the calendar", () => {
    const { plist, asked, removed } = built[edition];
    expect([...Object.keys(plist), ...asked].filter((name) => /calendar|reminder/i.test(name))).toEqual([]);
    expect(removed).toEqual(expect.arrayContaining(["READ_CALENDAR", "WRITE_CALENDAR"]));
  });

  test("embeds every bundled font", () => {
    const [, { fonts }] = built[edition].config.plugins.find(([name]) => name === "expo-font");
    const files = readdirSync(join(ROOT, "assets/fonts")).filter((file) => file.endsWith(".ttf"));
    expect(fonts.sort()).toEqual(files.map((file) => `./assets/fonts/${file}`).sort());
  });

  test("keeps patients' data out of Android's cloud backup", () => {
    expect(built[edition].application.$["android:allowBackup"]).toBe("false");
  });

  test("has no iOS prompt for a microphone or always-on location, and the others in eight languages", () => {
    const { config, plist } = built[edition];
    const prompts = Object.keys(plist).filter((key) => key.endsWith("UsageDescription"));
    expect(prompts.sort()).toEqual(["NSLocationWhenInUseUsageDescription", "NSMotionUsageDescription"]);
    expect(Object.keys(config.locales)).toEqual(["en", "de", "es", "fr", "it", "ja", "ru", "zh-Hans"]);
    for (const prompt of prompts) {
      const texts = plist.CFBundleLocalizations.map(
        (language: string) => config.locales[language].ios[prompt],
      );
      expect(new Set(texts).size).toBe(8);
      expect(texts[0]).toBe(plist[prompt]);
      // Expo writes them into InfoPlist.strings unescaped.
      for (const text of texts) expect(text).toMatch(/^[^"\\\n]+$/);
    }
  });
});
