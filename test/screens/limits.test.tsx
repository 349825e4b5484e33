/** Screens at the ends of the calendar, and under links that nobody meant. */
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { array, constantFrom, oneof, sample, string } from "fast-check";
import { selectMoment } from "@/lib/moment/selectMoment";
import { useSelection } from "@/lib/moment/selection.store";
import { fillSide } from "@/lib/stores/chartSides.store";
import { changeSettings } from "@/lib/stores/settings.store";
import { device } from "@test/stand-ins/device";
import { press } from "./press";
import { renderApp } from "./renderApp";

// The first test loads nearly every screen.
jest.setTimeout(180_000);

const BIRTH = {
  date: "1988-07-15",
  time: "10:30",
  timeZone: "UTC+05:30",
  longitude: null,
  secondOccurrence: false,
  sex: "male",
};

/** The crash screen takes the place of the app's root. */
async function visit(path, ...testIds) {
  await act(async () => router.navigate(path));
  await press(...testIds);
  expect([path, screen.queryByTestId("app") !== null]).toEqual([path, true]);
}

test.each([
  ["1583-01-01T00:00Z", "Europe/Berlin", 13.4, /1 Jan(uary)? 1583/],
  ["+010000-01-01T07:59Z", "America/Los_Angeles", -118.24, /31 Dec(ember)? 9999/],
])("every screen that follows Daily works at %s", async (instant, timeZone, longitude, date) => {
  device.edition = "paid";
  await renderApp("/more");
  await act(async () => {
    changeSettings({ timeZone, longitude, timeMode: "solar", visitMinutes: 45 });
    selectMoment(Date.parse(instant));
    fillSide("A", { kind: "entered", birth: BIRTH });
    fillSide("B", { kind: "daily" });
  });
  for (const [path, ...taps] of [
    ["/", "fold-moon"],
    ["/yi-jing"],
    ["/bazi", "step-year", "step-forward", "step-day", "step-back"],
    ["/visit"],
    ["/point/LU9"],
    ["/finder?point=LU9", "from-selected", "view-week", "view-course", "view-list"],
    ["/day-table"],
    ["/date-place", "date-lunar", "date-civil"],
  ]) {
    await visit(path, ...taps);
    expect([path, screen.queryAllByText(date).length > 0]).toEqual([path, true]);
  }
});

const LINKS = [
  "/bazi-luck?slot=A&decade=*",
  "/bazi-pillar?slot=A&position=*&choice=*",
  "/bazi-slot?slot=*&view=*",
  "/hexagram?channel=*",
  "/method?id=*&id=*",
  "/upgrade?feature=*",
  "/arrange?of=*",
  "/finder?point=*&point=*",
  "/point/*",
  "/channel/*",
  "/records/*",
  "/settings/channel-name/*",
  "/records/new?date=*&time=*&longitude=*&timeZone=*&sex=*&slot=*",
];

const anyValue = oneof(
  constantFrom("__proto__", "constructor", "length", "-1", "1e9", "%", "9999-12-31", "9".repeat(5000)),
  string({ unit: "grapheme", minLength: 1 }),
);

test.each([
  ["free", 1],
  ["paid", 2],
])("no link's parameters crash the %s edition", async (edition, seed) => {
  device.edition = edition;
  fillSide("A", { kind: "entered", birth: BIRTH });
  const draws = sample(array(anyValue, { minLength: 6 }), { seed, numRuns: 2 * LINKS.length });
  await renderApp("/more");
  for (const [run, values] of draws.entries()) {
    await visit(LINKS[run % LINKS.length].replaceAll("*", () => encodeURIComponent(values.pop())));
    await act(async () => router.dismissTo("/more"));
  }
});

test("a link to the record form keeps the birth's zone, and does not move Daily to the birth", async () => {
  device.edition = "paid";
  await renderApp("/records/new?date=1988-07-15&time=10:30&timeZone=UTC%2B05:30");
  expect(screen.getByTestId("zone")).toHaveTextContent(/^UTC\+05:30/);
  await press("back");
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(useSelection.getState().selectedMs).toBeNull();
  expect(screen.getByTestId("open-now")).toBeOnTheScreen();
});
