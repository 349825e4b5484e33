import type { Page } from "@playwright/test";
import { expect, openApp, test, type Start } from "./support/app";
import { hearTenSeconds, listen, openOutputs } from "./support/listen";

async function openMetronome(page: Page, start: Start = {}) {
  await listen(page);
  await openApp(page, { path: "/metronome", now: null, ...start });
}

const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

test("check 11: at 60 BPM the metronome gives 10 beats in 10 seconds", async ({ page }) => {
  await openMetronome(page);
  await expect(page.getByTestId("tempo")).toHaveText("60");
  await button(page, "Start").tap();
  expect(await hearTenSeconds(page)).toHaveLength(10);

  await page.waitForFunction(
    () => Number(getComputedStyle(document.querySelector("[data-testid=beat-pulse]")!).opacity) > 0.5,
  );
  expect(await page.evaluate(() => window.heard.vibrations)).toBeGreaterThan(0);
  await button(page, "Stop").tap();
  await expect.poll(() => openOutputs(page)).toBe(0);
});

for (const [bpm, clicks] of [
  [30, 5],
  [126, 21],
  [240, 40],
]) {
  test(`at ${bpm} BPM, ten seconds of sound hold ${clicks} evenly spaced clicks`, async ({ page }) => {
    await openMetronome(page, { edition: "paid", stored: { metronome: [{ presetId: "custom", bpm }] } });
    await button(page, "Start").tap();
    const seconds = await hearTenSeconds(page);
    expect(seconds).toHaveLength(clicks);
    seconds.forEach((at, beat) => expect(at).toBeCloseTo((beat * 60) / bpm, 3));
  });
}

test("after hasty taps one sound plays, at the last tempo, and another screen can stop it", async ({
  page,
}) => {
  await openMetronome(page);
  for (let tap = 0; tap < 5; tap++) await page.getByTestId("metronome-toggle").tap();
  for (const id of ["LU", "LI", "LU", "LI"]) await page.getByTestId(`preset-${id}`).tap();
  await button(page, "Back").tap();
  await page.getByTestId("tab-more").tap();
  const bar = page.getByTestId("metronome-bar").last();
  await expect(bar).toContainText(/Large Intestine.*108 BPM/);
  await expect(async () => expect(await hearTenSeconds(page)).toHaveLength(18)).toPass();
  expect(await openOutputs(page)).toBe(1);

  await button(page, "Stop the metronome").tap();
  await expect(page.getByTestId("metronome-bar")).toHaveCount(0);
  await expect.poll(() => openOutputs(page)).toBe(0);
});

test("the slider reaches 30 and 240, and the buttons step by one", async ({ page }) => {
  await openMetronome(page);
  const slider = page.getByRole("slider", { name: "Tempo" });
  const { width } = (await slider.boundingBox())!;
  // The library's track has no width until it has been measured.
  await expect(slider.locator("[role=slider]")).toHaveCSS("width", `${width}px`);
  await slider.tap({ position: { x: width - 2, y: 6 } });
  await expect(slider).toHaveAttribute("aria-valuenow", "240");
  await expect(button(page, "Faster")).toBeDisabled();
  await slider.tap({ position: { x: 2, y: 38 } });
  await expect(page.getByTestId("tempo")).toHaveText("30");
  await button(page, "Faster").tap();
  await expect(slider).toHaveAttribute("aria-valuetext", "31 BPM");
});

test("after a drag that the system cancels, the tempo shown is the one in force", async ({ page }) => {
  await openMetronome(page);
  const slider = page.getByRole("slider", { name: "Tempo" });
  const { x, y, width, height } = (await slider.boundingBox())!;
  await expect(slider.locator("[role=slider]")).toHaveCSS("width", `${width}px`);
  const screen = await page.context().newCDPSession(page);
  for (const [type, ...shares] of [
    ["touchStart", 0.15],
    ["touchMove", 0.5],
    ["touchMove", 0.8],
    ["touchCancel"],
  ] as const) {
    const touchPoints = shares.map((share) => ({ x: x + share * width, y: y + height / 2 }));
    await screen.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
  await expect(page.getByTestId("tempo")).toHaveText(/^[12]\d\d$/);
  await expect(slider).toHaveAttribute("aria-valuenow", await page.getByTestId("tempo").innerText());
});

test("the free edition locks the other presets and forgets its tempo", async ({ page }) => {
  await openMetronome(page);
  await page.getByTestId("preset-LU").tap();
  await expect(page.getByTestId("tempo")).toHaveText("126");
  await page.reload();
  await expect(page.getByTestId("tempo")).toHaveText("60");
  await page.getByTestId("preset-ST").tap();
  await expect(page.getByTestId("wanted-metronome")).toBeVisible();
});

test("the paid edition remembers its preset", async ({ page }) => {
  await openMetronome(page, { edition: "paid" });
  await page.getByTestId("preset-PC").tap();
  await page.waitForFunction(() => localStorage.getItem("metronome"));
  await page.reload();
  await expect(page.getByTestId("tempo")).toHaveText("176");
  await expect(page.getByTestId("preset-PC")).toBeChecked();
});
