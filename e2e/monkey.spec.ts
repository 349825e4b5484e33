/** A seeded walk through both editions. MONKEY_STEPS and MONKEY_SEED make it longer, or another. */
import type { Page } from "@playwright/test";
import * as fc from "fast-check";
import { birthRow, expect, openApp, test } from "./support/app";
import { ADDRESSES, EDITIONS } from "./support/editions";
import { untilAtRest } from "./support/finger";
import { SCREENS } from "./support/screens";

const WALK_LENGTH = Number(process.env.MONKEY_STEPS ?? 120);
const SEED = Number(process.env.MONKEY_SEED ?? 20270106);

const TEXTS = [
  "",
  "0",
  "4",
  "12",
  "30",
  "45",
  "1988",
  "2027",
  "9999",
  "-1",
  "1e9",
  "9:30",
  "24:00",
  "13,4",
  "lu 7",
  "列缺",
  "Berlin",
  "四川成都",
  "初一",
  "{{x}}",
  "<b>",
  "\u200b",
  "😀".repeat(60),
];
const MINUTES = [1, 9, 24, 120, 24 * 60, 9 * 24 * 60];

/** Test ids that only the paid edition may draw. */
const PAID_ONLY =
  /^(extra|luck|relation)-|^(glance|open|rule|next|until|booked|point-open)-(sameClan|husbandWife|interGeneration|weiQi|feiTeng|seasonal|phases)$/;

/** Nothing leaves the test's own server. The guard fixture fails the test on a request that tries. */
async function installStandIns(page: Page, origin: string) {
  await page.context().route(
    (url) => url.origin !== origin,
    (route) => route.abort(),
  );
  page.on(
    "filechooser",
    (chooser) => void chooser.setFiles("test/fixtures/backup-v1.json").catch(() => undefined),
  );
  await page.addInitScript(() => {
    window.open = () => null;
    navigator.share = async () => undefined;
    // The store link sets the page's address.
    window.navigation.addEventListener("navigate", (event) => {
      if (event.destination.url.includes("/store/apps/")) event.preventDefault();
    });
  });
}

/** Runs in the page: scrolls one of the reachable elements into view, and gives its middle. */
function aimAt([selector, dice]) {
  const top = [...document.querySelectorAll("[aria-modal=true]")].findLast((modal) =>
    modal.checkVisibility(),
  );
  const all = [...(top ?? document).querySelectorAll(selector)].filter((element) =>
    element.checkVisibility(),
  );
  const element = all[dice % all.length];
  if (!element) return null;
  element.scrollIntoView({ block: "nearest", inline: "nearest" });
  const box = element.getBoundingClientRect();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const name = element.dataset.testid ?? element.ariaLabel ?? element.textContent.slice(0, 30);
  return element.contains(document.elementFromPoint(x, y)) ? { x, y, name } : null;
}

async function tapOne(page: Page, selector: string, dice: number) {
  const target = await page.evaluate(aimAt, [selector, dice]);
  if (target) await page.touchscreen.tap(target.x, target.y);
  return target?.name;
}

/** Does one thing, and says what. */
async function act(page: Page, [kind, dice, more]: number[]): Promise<string> {
  const pick = (list) => list[more % list.length];
  const share = kind % 100;
  if (share < 4) {
    await page.reload();
    return "restart";
  }
  if (share < 10) {
    await page.goto(new URL(pick(SCREENS)[1], page.url()).href);
    return `link ${pick(SCREENS)[1]}`;
  }
  if (share < 15) {
    // After 2³¹ ms of fast-forwarding, Playwright's clock gives a new page no frames. So only the last minute runs.
    await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + (pick(MINUTES) - 1) * 60_000);
    await page.clock.fastForward(60_000);
    return `wait ${pick(MINUTES)} minutes`;
  }
  if (share < 22 && (await tapOne(page, "[data-testid=back]", dice))) return "back";
  const field = share < 42 && (await tapOne(page, "input", dice));
  if (!field)
    return `tap ${await tapOne(page, "[role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]", dice)}`;
  await page.keyboard.press("ControlOrMeta+A");
  await page.keyboard.press("Backspace");
  await page.keyboard.insertText(pick(TEXTS));
  return `type ${pick(TEXTS)} in ${field}`;
}

const storedIds = (page: Page): Promise<string[]> =>
  page.evaluate(() => JSON.parse(localStorage.birthRecords).entries.map(([id]) => id));

for (const edition of EDITIONS) {
  test(`${WALK_LENGTH} random steps break nothing in the ${edition} edition (seed ${SEED})`, async ({
    page,
  }) => {
    test.setTimeout(60_000 + WALK_LENGTH * 2000);
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(String(error.stack)));
    await installStandIns(page, ADDRESSES[edition]);
    await openApp(page, { edition, stored: { birthRecords: [birthRow(1), birthRow(2, { time: null })] } });
    const trail: string[] = [];
    let ids = await storedIds(page);
    for (const dice of fc.sample(fc.noBias(fc.tuple(fc.nat(), fc.nat(), fc.nat())), {
      seed: SEED,
      numRuns: WALK_LENGTH,
    })) {
      trail.push(await act(page, dice));
      const story = `step ${trail.length}, at ${page.url()}, after: ${trail.slice(-8).join(" › ")}`;
      await expect(page.getByRole("heading", { level: 1 }).last(), story).toBeVisible();
      await untilAtRest(page);
      expect(errors, story).toEqual([]);
      const drawn = await page
        .locator("[data-testid]")
        .evaluateAll((all) => all.map(({ dataset }) => dataset.testid));
      if (edition === "free")
        expect(
          drawn.filter((id) => PAID_ONLY.test(id)),
          story,
        ).toEqual([]);
      const before = ids;
      ids = await storedIds(page);
      // Only a confirmed Delete or Replace may take a record away.
      if (trail.at(-1) !== "tap confirm") expect(ids, story).toEqual(expect.arrayContaining(before));
    }
  });
}
