import { constantFrom, oneof, sample, string } from "fast-check";
import { expect, openApp, test } from "./support/app";

/** Each route, with the parameters that it reads. A star is a path segment. */
const ROUTES = {
  "/": ["date", "time"],
  "/finder": ["point"],
  "/method": ["id"],
  "/upgrade": ["feature"],
  "/date-place": ["focus"],
  "/hexagram": ["channel"],
  "/arrange": ["of"],
  "/bazi-slot": ["slot", "view"],
  "/bazi-pillar": ["slot", "position", "choice"],
  "/records/new": ["date", "time", "longitude", "timeZone", "secondOccurrence"],
  "/records/*": [],
  "/channel/*": [],
  "/settings/channel-name/*": [],
};

const nearMisses = constantFrom(
  "",
  "A",
  "day",
  "lu",
  "LU99",
  "__proto__",
  "constructor",
  "2027-02-30",
  "0001-01-01",
  "25:00",
  "1e999",
  "{{x}}",
  "%",
  "\u0000",
);
const values = sample(oneof(nearMisses, nearMisses, string({ unit: "grapheme", maxLength: 8 })), {
  seed: 7,
  numRuns: 300,
});

for (const [route, parameters] of Object.entries(ROUTES)) {
  test(`odd links to ${route} crash nothing and move no date`, async ({ page }) => {
    let taken = route.length * 7;
    const next = () => encodeURIComponent(values[taken++]);
    for (const repeats of [1, 1, 1, 2]) {
      const query = parameters.flatMap((name) => Array.from({ length: repeats }, () => `${name}=${next()}`));
      await openApp(page, {
        edition: "paid",
        path: `${route.replace("*", `x${next()}`)}?${query.join("&")}`,
      });
      await expect(page.getByText("Something went wrong")).toHaveCount(0);
      await expect(page.getByTestId("not-now")).toHaveCount(0);
    }
  });
}

test("a link to an impossible date says so", async ({ page }) => {
  await openApp(page, { edition: "paid", path: "/?date=2027-02-30" });
  await expect(page.getByText("The link’s date or time is not valid.")).toBeVisible();
});

test("a link may give a time without a leading zero, and without a date", async ({ page }) => {
  await openApp(page, { path: "/?time=9:30" });
  await expect(page.getByTestId("not-now")).toContainText("Wed 10 Mar 2027 · 09:30");
});
