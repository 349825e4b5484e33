/** Exports editions for the web (dist/<edition>) or as iOS and Android bundles (dist/native-<edition>). */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const WEB_BUNDLES = "/_expo/static/js/web";
const ANDROID_BYTECODE_LIMIT = 11_000_000;
/** Hermes's compiler ships for x64 Linux, macOS and Windows. */
const HAS_BYTECODE = process.platform !== "linux" || process.arch === "x64";

function expoExport(edition: string, options: string[]): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", ...options], {
    stdio: "inherit",
    env: { ...process.env, APP_EDITION: edition, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

/** The later bundles are downloaded with the first, so that the app can go offline as soon as it is seen. */
function exportWeb(edition: string): void {
  const output = `dist/${edition}`;
  expoExport(edition, ["-p", "web", "--output-dir", output]);
  const page = join(output, "index.html");
  const html = readFileSync(page, "utf8");
  const links = readdirSync(join(output, WEB_BUNDLES))
    .filter((file) => !html.includes(file))
    .map((file) => `<link rel="preload" as="script" fetchpriority="low" href="${WEB_BUNDLES}/${file}">`);
  writeFileSync(page, html.replace("</body>", `${links.join("")}</body>`));
}

function exportNative(edition: string): void {
  const output = `dist/native-${edition}`;
  expoExport(edition, [
    "-p",
    "ios",
    "-p",
    "android",
    "--output-dir",
    output,
    ...(HAS_BYTECODE ? [] : ["--no-bytecode"]),
  ]);
  const folder = join(output, "_expo/static/js/android");
  const bytes = readdirSync(folder).reduce((sum, file) => sum + statSync(join(folder, file)).size, 0);
  console.log(`Android bundle, ${edition} edition: ${(bytes / 1e6).toFixed(2)} MB`);
  if (bytes > ANDROID_BYTECODE_LIMIT)
    throw new Error(`That is over the limit of ${ANDROID_BYTECODE_LIMIT / 1e6} MB`);
}

const [target, ...named] = process.argv.slice(2);
for (const edition of named.length > 0 ? named : ["free", "paid"]) {
  if (target === "native") exportNative(edition);
  else exportWeb(edition);
}
