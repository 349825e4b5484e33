import { defineConfig } from "@playwright/test";
import { ADDRESSES, EDITIONS } from "./e2e/support/editions";
import { ONE_BUTTON } from "./scripts/bench/setups";
import { chromiumOptions } from "./scripts/chromium";

const serve = (folder: string, url: string) => ({
  command: `serve --single --no-clipboard --no-compression --no-request-logging -l tcp://${new URL(url).host} ${folder}`,
  url,
  env: { NO_UPDATE_CHECK: "1" },
  reuseExistingServer: !process.env.CI,
});

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: true,
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    launchOptions: chromiumOptions(),
  },
  projects: [
    { name: "e2e", testDir: "e2e", fullyParallel: true, use: { actionTimeout: 30_000 } },
    { name: "bench", testDir: "scripts/bench", testMatch: "*.bench.ts", timeout: 1_800_000 },
    { name: "screenshots", testDir: "scripts", testMatch: "screenshots.spec.ts" },
  ],
  webServer: [
    ...EDITIONS.map((edition) => serve(`dist/${edition}`, ADDRESSES[edition])),
    ...(process.argv.includes("bench") ? [serve(ONE_BUTTON.folder, ONE_BUTTON.address)] : []),
  ],
});
