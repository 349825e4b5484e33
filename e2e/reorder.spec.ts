import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { birthRow, expect, openApp, test, type Start } from "./support/app";
import { boxOf, carryAbove, Finger, shownOrder, untilDraggable } from "./support/finger";

const CHANNEL = ["command", "transporting", "entryExit", "saAm", "fiveSystems", "organPair"];
const BIORHYTHM = ["chart", "today", "critical"];
const DAILY = [
  "naZi",
  "ziWuLiuZhu",
  "sameClan",
  "husbandWife",
  "interGeneration",
  "weiQi",
  "lingGui",
  "feiTeng",
  "seasonal",
  "phases",
];

const ON_DAILY: Start = { edition: "paid" };
const ON_CHANNEL: Start = { edition: "paid", path: "/channel/LU" };
const ON_BIORHYTHM: Start = { edition: "paid", path: "/biorhythm", stored: { birthRecords: [birthRow(1)] } };

const swapped = ([first, second, ...rest]: string[]) => [second, first, ...rest];
const expectOrder = (page: Page, ids: string[], prefix?: string) =>
  expect.poll(() => shownOrder(page, prefix)).toEqual(ids);
const scrollTop = (page: Page, screen: string) =>
  page.getByTestId(`groups-${screen}`).evaluate((scroller) => scroller.scrollTop);

async function expectKept(page: Page, ids: string[]): Promise<void> {
  await expectOrder(page, ids);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem("groupOrders")))
    .toContain(JSON.stringify(ids));
  await page.reload();
  await expectOrder(page, ids);
}

test("check 8: dragged Channel groups keep their order after a restart, on every channel", async ({
  page,
}) => {
  await openApp(page, ON_CHANNEL);
  await (await carryAbove(page, "transporting", "command")).lift();
  await expectKept(page, swapped(CHANNEL));
  await page.goto(page.url().replace("LU", "KI"));
  await expectOrder(page, swapped(CHANNEL));
});

for (const [name, start, ids] of [
  ["Daily", ON_DAILY, DAILY],
  ["Biorhythm", ON_BIORHYTHM, BIORHYTHM],
] as const) {
  test(`dragged ${name} groups keep their order after a restart`, async ({ page }) => {
    await openApp(page, start);
    await (await carryAbove(page, ids[1], ids[0])).lift();
    await expectKept(page, swapped(ids));
  });
}

test("one gesture carries the last Daily group to the top", async ({ page }) => {
  await openApp(page, ON_DAILY);
  await untilDraggable(page);
  const last = page.getByTestId("group-phases");
  await last.evaluate((group) => group.scrollIntoView());
  const liftedAt = await scrollTop(page, "daily");
  const finger = await Finger.hold(page, last, 1000);
  expect(await scrollTop(page, "daily"), "lifting near an edge scrolls nothing").toBe(liftedAt);
  await finger.moveTo(20);
  await expect.poll(async () => (await shownOrder(page))[0]).toBe("phases");
  await expect.poll(() => scrollTop(page, "daily")).toBeLessThan(400);
  await finger.lift();
  await expectKept(page, ["phases", ...DAILY.slice(0, -1)]);
});

test("heights of 80, 240 and 80 land rightly while saving takes half a second", async ({ page }) => {
  await page.addInitScript(() => {
    const write = Storage.prototype.setItem;
    Storage.prototype.setItem = function (key, text) {
      if (key === "groupOrders") setTimeout(() => write.call(this, key, text), 500);
      else write.call(this, key, text);
    };
  });
  await openApp(page, ON_BIORHYTHM);
  await page.addStyleTag({
    content: `[data-testid^="group-"] { height: 80px; overflow: hidden } [data-testid="group-today"] { height: 240px }`,
  });
  await untilDraggable(page);
  const topOf = async (id: string) => (await boxOf(page.getByTestId(`group-${id}`))).y;
  await expect.poll(async () => (await topOf("critical")) - (await topOf("today"))).toBe(252);
  const finger = await Finger.hold(page, page.getByTestId("group-chart"));
  await finger.moveBy(252);
  await expectOrder(page, swapped(BIORHYTHM));
  await finger.lift();
  do expect(await shownOrder(page)).toEqual(swapped(BIORHYTHM));
  while (!(await page.evaluate(() => localStorage.getItem("groupOrders"))));
  await expectKept(page, swapped(BIORHYTHM));
});

test("a drag outlasts the turn of the hour, and the cards catch up when it ends", async ({ page }) => {
  await openApp(page, { ...ON_DAILY, now: "2027-03-10T09:58:00Z" });
  // The Spleen's hour gives way to the Heart's at 11:00.
  await expect(page.getByTestId("open-naZi")).toHaveText("SP5");
  const finger = await carryAbove(page, "ziWuLiuZhu", "naZi");
  await page.clock.fastForward("02:30");
  await finger.moveBy(24);
  await expect(page.getByTestId("open-naZi")).toHaveText("SP5");
  await finger.lift();
  await expect(page.getByTestId("open-naZi")).toHaveText("HT7");
  await expectKept(page, swapped(DAILY));
});

test("Daily asks for no frames while it is idle, before a drag and after one", async ({ page }) => {
  const framesInASecond = () =>
    page.evaluate(async () => {
      const original = window.requestAnimationFrame;
      let frames = 0;
      window.requestAnimationFrame = (callback) => (frames++, original(callback));
      await new Promise((done) => setTimeout(done, 1000));
      window.requestAnimationFrame = original;
      return frames;
    });
  await openApp(page, { edition: "paid" });
  await untilDraggable(page);
  await expect.poll(framesInASecond, { timeout: 30_000 }).toBe(0);
  const finger = await Finger.hold(page, page.getByTestId("group-naZi"));
  expect(await framesInASecond()).toBeGreaterThan(0);
  await finger.lift();
  await expect.poll(framesInASecond, { timeout: 30_000 }).toBe(0);
});

test("a drag works on a tab that was drawn ahead, and after a change of tab", async ({ page }) => {
  await openApp(page, { ...ON_BIORHYTHM, path: "/bazi" });
  await expect(page.getByTestId("group-chart")).toBeAttached();
  await page.getByTestId("tab-biorhythm").tap();
  await (await carryAbove(page, "today", "chart")).lift();
  await expectOrder(page, swapped(BIORHYTHM));
  await page.getByTestId("tab-daily").tap();
  await expectOrder(page, DAILY);
  await page.getByTestId("tab-biorhythm").tap();
  await (await carryAbove(page, "chart", "today")).lift();
  await expectOrder(page, BIORHYTHM);
});

test("leaving the screen calls a drag off, and a cancelled touch drops the group where it is", async ({
  page,
}) => {
  await openApp(page, ON_BIORHYTHM);
  const finger = await carryAbove(page, "today", "chart");
  // A second finger taps the tab.
  for (const event of ["pointerdown", "click"]) await page.getByTestId("tab-channels").dispatchEvent(event);
  await expect(page.getByTestId("channel-LU")).toBeVisible();
  await finger.lift();
  await page.getByTestId("tab-biorhythm").click();
  await expectOrder(page, BIORHYTHM);

  await (await carryAbove(page, "today", "chart")).cancel();
  await expectKept(page, swapped(BIORHYTHM));
});

test("with reduced motion a drag still reorders", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openApp(page, ON_CHANNEL);
  await (await carryAbove(page, "transporting", "command")).lift();
  await expectKept(page, swapped(CHANNEL));
});

for (const edition of ["free", "paid"] as const) {
  test(`${edition}: a swipe scrolls, a tap opens the finder, and a long press does neither`, async ({
    page,
  }) => {
    await openApp(page, { ...ON_CHANNEL, edition });
    if (edition === "paid") await untilDraggable(page);
    const row = page.getByTestId("group-command").getByRole("button").first();

    await row.click({ delay: 700 });
    if (edition === "free") {
      await expect(page.getByTestId("wanted-reorder")).toBeVisible();
      await page.goBack();
    }
    await expect(page).toHaveURL(/channel\/LU$/);

    await row.tap();
    await expect(page).toHaveURL(/finder\?point=LU9/);
    await page.goBack();

    const finger = await Finger.touch(page, page.getByTestId("group-transporting"));
    await finger.moveTo(finger.y - 160, 40);
    await finger.lift();
    await expect.poll(() => scrollTop(page, "channel")).toBeGreaterThan(50);
    await expectOrder(page, CHANNEL);
  });
}

test("the free edition ignores a stored order, and offers the upgrade", async ({ page }) => {
  const stored = { groupOrders: [{ screen: "channel", groupIds: swapped(CHANNEL) }] };
  await openApp(page, { path: "/channel/LU", stored });
  await expectOrder(page, CHANNEL);
  await (await Finger.hold(page, page.getByTestId("group-command"))).lift();
  await expect(page.getByTestId("wanted-reorder")).toBeVisible();
  await page.goBack();
  await page.getByTestId("arrange-channel").tap();
  await expect(page.getByTestId("wanted-reorder")).toBeVisible();
});

test("the Arrange view moves by handle and by button, resets and undoes", async ({ page }) => {
  await openApp(page, ON_CHANNEL);
  await untilDraggable(page);
  await page.getByTestId("arrange-channel").tap();
  await expect(
    page.locator('[style*="position: absolute"] > * > [data-testid="row-organPair"]'),
  ).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === "serious" || impact === "critical")).toEqual([]);

  const finger = await Finger.hold(page, page.getByTestId("handle-organPair"), 100);
  await finger.moveTo((await boxOf(page.getByTestId("row-command"))).y + 10);
  await finger.lift();
  await expect(page.getByTestId("last-step")).toHaveText("Six-channel organ pair: position 1 of 6");
  await page.getByLabel("Move down: Source, connecting and cleft").tap();
  const arranged = ["organPair", ...swapped(CHANNEL).slice(0, -1)];
  await expectOrder(page, arranged, "row-");

  await page.getByLabel("Reset order").tap();
  await expectOrder(page, CHANNEL, "row-");
  await page.getByLabel("Undo").tap();
  await expectOrder(page, arranged, "row-");
  await page.goBack();
  await expectKept(page, arranged);
});

test("a kept order is there at first paint, and nothing on the screen jumps", async ({ page }) => {
  await page.addInitScript(() => {
    const seen = new Set<string>();
    requestAnimationFrame(function look() {
      const places = [...document.querySelectorAll<HTMLElement>('[data-testid^="group-"]')]
        .map((group) => [group.dataset.testid, Math.round(group.getBoundingClientRect().top)] as const)
        .filter(([, top]) => top < innerHeight);
      if (places.length > 0) seen.add(places.join(" "));
      sessionStorage.setItem("layouts", JSON.stringify([...seen]));
      requestAnimationFrame(look);
    });
  });
  const groupIds = [...DAILY].reverse();
  await openApp(page, { ...ON_DAILY, stored: { groupOrders: [{ screen: "daily", groupIds }] } });
  await untilDraggable(page);
  await expectOrder(page, groupIds);
  const layouts = JSON.parse((await page.evaluate(() => sessionStorage.getItem("layouts")))!);
  expect(layouts).toEqual([expect.stringMatching(/^group-phases,\d+ group-seasonal/)]);
});
