import type { CDPSession, Locator, Page } from "@playwright/test";
import { expect } from "./app";

/** Well over the app's long press, so that a busy machine still sees one. */
const LONG_TOUCH_MS = 700;
const STEP_PX = 12;
/** Tabs that are not in front stay in the page. */
const SHOWN = ':not([aria-hidden="true"] *):visible';

export async function boxOf(target: Locator) {
  await expect(target).toBeVisible();
  return (await target.boundingBox())!;
}

/** For touches by position. A locator's own tap waits for the double-tap guard and a sliding sheet by itself. */
export function untilAtRest(page: Page): Promise<void> {
  return expect(page.getByTestId(/^(tap-guard|sheet-sliding)$/)).toHaveCount(0);
}

/** The first visible element with this test id. */
export const shown = (page: Page, testId: string): Locator =>
  page.getByTestId(testId).filter({ visible: true }).first();

export async function tapInTurn(page: Page, ...testIds: string[]): Promise<void> {
  for (const testId of testIds) await shown(page, testId).tap();
}

/** The ids of the visible elements whose test id starts with `prefix`, from top to bottom. */
export function shownOrder(page: Page, prefix = "group-"): Promise<string[]> {
  return page
    .locator(`[data-testid^="${prefix}"]${SHOWN}`)
    .evaluateAll(
      (elements, start) =>
        elements
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((element) => element.getAttribute("data-testid")!.slice(start)),
      prefix.length,
    );
}

/** One finger on the screen, sending the browser's real touch events. */
export class Finger {
  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
    private readonly x: number,
    public y: number,
  ) {}

  static async touch(page: Page, target: Locator): Promise<Finger> {
    await untilAtRest(page);
    const { x, y, width, height } = await boxOf(target);
    const session = await page.context().newCDPSession(page);
    const finger = new Finger(page, session, x + Math.min(width / 2, 60), y + Math.min(height / 2, 16));
    await finger.send("touchStart");
    return finger;
  }

  /** A long press near the top of the target. */
  static async hold(page: Page, target: Locator, holdMs = LONG_TOUCH_MS): Promise<Finger> {
    const finger = await Finger.touch(page, target);
    await page.waitForTimeout(holdMs);
    return finger;
  }

  async moveTo(y: number, stepPx = STEP_PX): Promise<void> {
    while (this.y !== y) {
      this.y = Math.abs(y - this.y) <= stepPx ? y : this.y + Math.sign(y - this.y) * stepPx;
      await this.send("touchMove");
    }
    await this.page.evaluate(
      () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
    );
  }

  moveBy(distance: number): Promise<void> {
    return this.moveTo(this.y + distance);
  }

  lift(): Promise<void> {
    return this.send("touchEnd");
  }

  /** The system takes the touch away, as for an incoming call. */
  cancel(): Promise<void> {
    return this.send("touchCancel");
  }

  private async send(type: "touchStart" | "touchMove" | "touchEnd" | "touchCancel"): Promise<void> {
    const touchPoints = type === "touchStart" || type === "touchMove" ? [{ x: this.x, y: this.y }] : [];
    await this.session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
}

/** Lifts a group by its heading and carries it to another group's place above, without letting go. */
export async function carryAbove(page: Page, id: string, otherId: string): Promise<Finger> {
  const [group, other] = [id, otherId].map((name) => page.getByTestId(`group-${name}`));
  const distance = (await boxOf(other)).y - (await boxOf(group)).y;
  const finger = await Finger.hold(page, group);
  await finger.moveBy(distance);
  return finger;
}
