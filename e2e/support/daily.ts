import type { Locator, Page } from "@playwright/test";

/** A card on Daily, brought into view: far ones are not drawn. */
export async function card(page: Page, id: string): Promise<Locator> {
  const group = page.getByTestId(`group-${id}`);
  await group.evaluate((element) => element.scrollIntoView());
  return group;
}
