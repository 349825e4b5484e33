import { defineConfig } from "@playwright/test";
import { ADDRESSES, EDITIONS } from "./e2e/support/editions";
import { chromiumOptions } from "./scripts/chromium";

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
    { name: "e2e", testDir: "e2e", fullyParallel: true },
    { name: "bench", testDir: "scripts/bench", testMatch: "*.bench.ts", timeout: 1_800_000 },
    { name: "screenshots", testDir: "scripts", testMatch: "screenshots.spec.ts" },
  ],
  webServer: EDITIONS.map((edition) => ({
    command: `serve --single --no-clipboard --no-compression --no-request-logging -l tcp://${new URL(ADDRESSES[edition]).host} dist/${edition}`,
    url: ADDRESSES[edition],
    env: { NO_UPDATE_CHECK: "1" },
    reuseExistingServer: !process.env.CI,
  })),
});
