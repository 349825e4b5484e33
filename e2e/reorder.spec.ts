import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { birthRow, expect, openApp, test, type Start } from "./support/app";
import { boxOf, carryAbove, Finger, shownOrder, tapInTurn } from "./support/finger";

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
  "moon",
];

const ON_DAILY: Start = { edition: "paid" };
const ON_CHANNEL: Start = { edition: "paid", path: "/channel/LU" };
const ON_BIORHYTHM: Start = { edition: "paid", path: "/biorhythm", stored: { birthRecords: [birthRow(1)] } };

const swapped = ([first, second, ...rest]: string[]) => [second, first, ...rest];
const expectOrder = (page: Page, ids: string[], prefix?: string) =>
  expect.poll(() => shownOrder(page, prefix)).toEqual(ids);
const scrollTop = (page: Page, screen: string) =>
  page.getByTestId(`groups-${screen}`).evaluate((scroller) => scroller.scrollTop);

const group = (page: Page, id: string) => page.getByTestId(`group-${id}`);
const topOf = async (page: Page, id: string) => (await boxOf(group(page, id))).y;

/** Scrolls a Daily group to the top, as a scroll bar would, and waits until it is drawn. */
async function leapTo(page: Page, id: string): Promise<void> {
  await group(page, id).evaluate((element) => element.scrollIntoView());
  await expect(group(page, id).getByRole("button").first()).toBeVisible();
}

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
    if (name === "Daily") await leapTo(page, ids[0]);
    await (await carryAbove(page, ids[1], ids[0])).lift();
    await expectKept(page, swapped(ids));
  });
}

test("one gesture carries the last Daily group to the top, over undrawn ones", async ({ page }) => {
  await openApp(page, ON_DAILY);
  await leapTo(page, "moon");
  await expect(page.getByTestId("open-naZi")).toHaveCount(0);
  const finger = await Finger.hold(page, group(page, "moon"));
  await finger.moveTo(20);
  await expect.poll(async () => (await shownOrder(page))[0]).toBe("moon");
  await finger.lift();
  await expect(group(page, "moon")).toBeInViewport();
  await expectKept(page, ["moon", ...DAILY.slice(0, -1)]);
});

test("an edge scrolls only for a finger that has moved towards it, and as far as the last group", async ({
  page,
}) => {
  await openApp(page, ON_DAILY);
  await leapTo(page, "ziWuLiuZhu");
  const finger = await Finger.hold(page, group(page, "ziWuLiuZhu"));
  const liftedAt = await scrollTop(page, "daily");
  await page.waitForTimeout(600);
  expect(await scrollTop(page, "daily")).toBe(liftedAt);
  await finger.moveTo(830, 60);
  await expect(page.getByTestId("carried-group")).toContainText("11 / 11");
  await finger.lift();
  await expectOrder(page, ["naZi", ...DAILY.slice(2), "ziWuLiuZhu"]);
});

test("a mouse drops a group where another was, and the message undoes it", async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1100 });
  await openApp(page, ON_CHANNEL);
  const target = await topOf(page, "entryExit");
  await page.mouse.move(80, (await topOf(page, "command")) + 16);
  await page.mouse.down();
  await expect(page.getByTestId("carried-group")).toContainText("1 / 6");
  await page.mouse.move(80, target + 16, { steps: 5 });
  await page.mouse.up();
  await expectOrder(page, ["transporting", "entryExit", "command", ...CHANNEL.slice(3)]);
  expect(await page.evaluate(() => String(getSelection()))).toBe("");
  await expect(page.getByText("Source, connecting and cleft: position 3 of 6")).toBeVisible();
  await page.getByRole("button", { name: "Undo" }).click();
  await expectKept(page, CHANNEL);
});

test("a drop leaves every group where the drag showed it", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openApp(page, ON_DAILY);
  await leapTo(page, "lingGui");
  const finger = await Finger.hold(page, group(page, "lingGui"));
  await finger.moveTo((await topOf(page, "feiTeng")) + 16);
  await expect(page.getByTestId("carried-group")).toContainText("8 / 11");
  const tops = () => Promise.all(["lingGui", "feiTeng", "seasonal"].map((id) => topOf(page, id)));
  const shown = await tops();
  await finger.lift();
  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
  expect(await tops()).toEqual(shown);
});

test("a far card is a heading until it is near, and drawing it moves nothing in view", async ({ page }) => {
  await openApp(page, ON_DAILY);
  await expect(group(page, "feiTeng").getByRole("heading")).toHaveText("Fei Teng Ba Fa");
  await expect(page.getByTestId("open-feiTeng")).toHaveCount(0);
  await leapTo(page, "feiTeng");
  await expect(page.getByTestId("open-feiTeng")).toBeInViewport();
  await expect(page.getByTestId("open-naZi")).toHaveCount(0);

  // On the way back, cards of unknown height are drawn above the view.
  const moves = await page.getByTestId("groups-daily").evaluate(async (scroller) => {
    const distances: number[] = [];
    for (let step = 0; step < 10; step++) {
      const cards = [...scroller.querySelectorAll('[data-testid^="group-"]')];
      const card = cards.find((each) => each.getBoundingClientRect().bottom > 200)!;
      const before = card.getBoundingClientRect().top;
      scroller.scrollTop -= 100;
      for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
      distances.push(Math.round(card.getBoundingClientRect().top - before));
    }
    return distances;
  });
  expect(moves).toEqual(Array(10).fill(100));

  await page.keyboard.press("Tab");
  for (const id of DAILY) await expect(group(page, id).getByRole("button").first()).toBeAttached();
});

test("a line of Open now lands exactly on its card, over undrawn ones", async ({ page }) => {
  await openApp(page, ON_DAILY);
  await page.getByTestId("glance-feiTeng").tap();
  const landing = (await boxOf(page.getByTestId("groups-daily"))).y + 8;
  await expect.poll(() => topOf(page, "feiTeng")).toBe(landing);
  await expect(page.getByTestId("open-naZi")).toHaveCount(0);
  expect(await topOf(page, "feiTeng")).toBe(landing);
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
  await expect.poll(async () => (await topOf(page, "critical")) - (await topOf(page, "today"))).toBe(252);
  const finger = await Finger.hold(page, page.getByTestId("group-chart"));
  await finger.moveBy(252);
  await expectOrder(page, swapped(BIORHYTHM));
  await finger.lift();
  do expect(await shownOrder(page)).toEqual(swapped(BIORHYTHM));
  while (!(await page.evaluate(() => localStorage.getItem("groupOrders"))));
  await expectKept(page, swapped(BIORHYTHM));
});

test("a drag outlasts the turn of the hour, and the cards follow the clock meanwhile", async ({ page }) => {
  await openApp(page, { ...ON_DAILY, now: "2027-03-10T09:58:00Z" });
  await leapTo(page, "naZi");
  // The Spleen's hour gives way to the Heart's at 11:00.
  await expect(page.getByTestId("open-naZi")).toHaveText("SP5");
  const finger = await carryAbove(page, "ziWuLiuZhu", "naZi");
  await page.clock.fastForward("02:30");
  await expect(page.getByTestId("open-naZi")).toHaveText("HT7");
  await finger.moveBy(24);
  await finger.lift();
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
  await expect.poll(framesInASecond, { timeout: 30_000 }).toBe(0);
  await leapTo(page, "naZi");
  const finger = await Finger.hold(page, group(page, "naZi"));
  await finger.moveTo(830, 60);
  expect(await framesInASecond()).toBeGreaterThan(0);
  await finger.lift();
  await expect.poll(framesInASecond, { timeout: 30_000 }).toBe(0);
});

test("a drag works after a change of tab", async ({ page }) => {
  await openApp(page, { ...ON_BIORHYTHM, path: "/bazi" });
  await page.getByTestId("tab-biorhythm").tap();
  await (await carryAbove(page, "today", "chart")).lift();
  await expectOrder(page, swapped(BIORHYTHM));
  await page.getByTestId("tab-daily").tap();
  await expectOrder(page, DAILY);
  await page.getByTestId("tab-biorhythm").tap();
  await (await carryAbove(page, "chart", "today")).lift();
  await expectOrder(page, BIORHYTHM);
});

test("leaving the screen calls a drag off, and so does a cancelled touch", async ({ page }) => {
  await openApp(page, ON_BIORHYTHM);
  const finger = await carryAbove(page, "today", "chart");
  // A second finger taps the tab.
  for (const event of ["pointerdown", "click"]) await page.getByTestId("tab-channels").dispatchEvent(event);
  await expect(page.getByTestId("channel-LU")).toBeVisible();
  await finger.lift();
  await page.getByTestId("tab-biorhythm").click();
  await expectOrder(page, BIORHYTHM);

  await (await carryAbove(page, "today", "chart")).cancel();
  await expect(page.getByTestId("carried-group")).toHaveCount(0);
  await expectOrder(page, BIORHYTHM);
  expect(await page.evaluate(() => localStorage.getItem("groupOrders"))).toBeNull();
});

for (const edition of ["free", "paid"] as const) {
  test(`${edition}: a slow tap on a point is a tap`, async ({ page }) => {
    await openApp(page, { ...ON_CHANNEL, edition });
    await group(page, "command").getByRole("button").first().click({ delay: 700 });
    await expect(page).toHaveURL(/LU9/);
  });

  test(`${edition}: a finger that rests on a Daily point taps it`, async ({ page }) => {
    await openApp(page, { edition });
    await leapTo(page, "naZi");
    await (await Finger.hold(page, page.getByTestId("open-naZi"))).lift();
    await expect(page).toHaveURL(/SP5/);
  });

  test(`${edition}: a finger that rests 0.4 s and then moves scrolls`, async ({ page }) => {
    await openApp(page, { ...ON_CHANNEL, edition });
    await page.clock.pauseAt("2027-03-10T09:35:00Z");
    const finger = await Finger.touch(page, group(page, "transporting"));
    await page.clock.runFor(400);
    const moving = finger.moveTo(finger.y - 160, 40);
    await expect.poll(() => scrollTop(page, "channel")).toBeGreaterThan(50);
    await page.clock.runFor(400);
    await page.clock.resume();
    await moving;
    await expect(page.getByTestId("carried-group")).toHaveCount(0);
    await finger.lift();
    await expect(page).toHaveURL(/channel\/LU$/);
    await expectOrder(page, CHANNEL);
  });
}

test("a held heading is not also tapped", async ({ page }) => {
  await openApp(page, ON_DAILY);
  await leapTo(page, "naZi");
  const finger = await Finger.touch(page, group(page, "naZi"));
  await expect(page.getByTestId("carried-group")).toBeVisible();
  await finger.lift();
  await expect(page.getByTestId("carried-group")).toHaveCount(0);
  await expect(page.getByTestId("rule-naZi")).toBeVisible();
});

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

const untilRowsArePlaced = (page: Page) =>
  expect(page.locator('[style*="position: absolute"] > * > [data-testid^="row-"]').last()).toBeVisible();

test("two quick taps on one spot move a group two places, and a hidden group leaves Daily", async ({
  page,
}) => {
  await openApp(page, ON_DAILY);
  await leapTo(page, "moon");
  await page.getByTestId("arrange-daily").tap();
  await untilRowsArePlaced(page);
  const footer = await boxOf(page.getByTestId("undo-step"));
  await page.getByTestId("hide-weiQi").tap();
  await expect(page.getByTestId("last-step")).toContainText("hidden");
  const { x, y } = await boxOf(page.getByLabel("Move down: Na Zi Fa"));
  await page.clock.pauseAt("2027-03-10T09:35:00Z");
  for (let tap = 0; tap < 2; tap++) {
    await page.touchscreen.tap(x + 22, y + 22);
    await page.clock.runFor(200);
  }
  await page.clock.resume();
  const moved = ["ziWuLiuZhu", "sameClan", "naZi", ...DAILY.slice(3)];
  await expectOrder(page, moved, "row-");
  expect(await boxOf(page.getByTestId("undo-step"))).toEqual(footer);
  await page.goto(new URL("/", page.url()).href);
  await expectOrder(
    page,
    moved.filter((id) => id !== "weiQi"),
  );
});

test("the Arrange view moves by handle and by button, resets and undoes", async ({ page }) => {
  await openApp(page, ON_CHANNEL);
  await page.getByTestId("arrange-channel").tap();
  await untilRowsArePlaced(page);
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

test("a card that is moved while Arrange covers Daily keeps its height", async ({ page }) => {
  await openApp(page, ON_DAILY);
  const { height } = await boxOf(group(page, "naZi"));
  // Daily's scrolling comes to rest only after the move.
  await page.clock.pauseAt("2027-03-10T09:31:00Z");
  await page.getByTestId("arrange-daily").tap();
  await page.getByLabel("Move down: Na Zi Fa").dispatchEvent("click");
  await page.clock.runFor(150);
  await expect(page.getByTestId(/^group-/).first()).toHaveAttribute("data-testid", "group-ziWuLiuZhu");
  await page.clock.runFor(1000);
  await page.clock.resume();
  await tapInTurn(page, "back");
  await expectOrder(page, swapped(DAILY));
  expect((await boxOf(group(page, "naZi"))).height).toBe(height);
});

test("a card that Arrange moves into view is drawn on the return", async ({ page }) => {
  await openApp(page, ON_DAILY);
  await tapInTurn(page, "arrange-daily");
  await page.clock.pauseAt("2027-03-10T09:31:00Z");
  for (let place = 3; place < DAILY.length; place++)
    await page.getByLabel("Move down: Same clan").dispatchEvent("click");
  await page.clock.runFor(1000);
  await page.goBack();
  await expect(page.getByTestId("rule-sameClan")).toBeInViewport();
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
  // An order from before there was a moon group.
  const groupIds = DAILY.slice(0, -1).reverse();
  await page.setViewportSize({ width: 390, height: 1800 });
  await openApp(page, { ...ON_DAILY, stored: { groupOrders: [{ screen: "daily", groupIds }] } });
  await expectOrder(page, [...groupIds, "moon"]);
  const layouts = JSON.parse((await page.evaluate(() => sessionStorage.getItem("layouts")))!);
  expect(layouts).toEqual([expect.stringMatching(/^group-phases,\d+ group-seasonal/)]);
});

test("after a leap to the end, Arrange stays where it is while the cards above it are drawn", async ({
  page,
}) => {
  await openApp(page, { edition: "paid", settings: { language: "ru" } });
  await page.addStyleTag({ content: "html { font-size: 150% }" });
  const arrange = page.getByTestId("arrange-daily");
  const before = await arrange.evaluate((row) => (row.scrollIntoView(), row.getBoundingClientRect().y));
  await expect(page.getByTestId("rule-phases")).toBeVisible();
  expect(Math.abs((await arrange.boundingBox())!.y - before)).toBeLessThan(2);
});
