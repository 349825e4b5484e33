import { act, fireEvent, screen } from "expo-router/testing-library";
import { clearSide, fillSide } from "@/lib/stores/chartSides.store";
import { device } from "@test/stand-ins/device";
import { renderApp } from "./renderApp";

function enter(date: string, time: string | null, timeZone = "Europe/Berlin", secondOccurrence = false) {
  fillSide("A", { kind: "entered", birth: { date, time, timeZone, longitude: null, secondOccurrence } });
}

beforeEach(() => {
  clearSide("A");
  clearSide("B");
});

test("a side on now follows the clock into the next double hour", async () => {
  await renderApp("/bazi", "2027-03-10T09:59:00Z");
  fireEvent.press(screen.getByTestId("fill-B-now"));
  expect(screen.getByLabelText(/^B: Hour\. Ding-Si.*In doubt/)).toBeTruthy();
  await act(() => jest.advanceTimersByTimeAsync(61_000));
  expect(screen.getByLabelText(/^B: Hour\. Wu-Wu/)).toBeTruthy();
});

test("a double tap in the side's sheet stays on the charts", async () => {
  const app = await renderApp("/");
  fireEvent.press(screen.getByTestId("tab-bazi"));
  fireEvent.press(await screen.findByTestId("slot-A"));
  const now = await screen.findByTestId("slot-now");
  act(() => [now, now].forEach((chip) => fireEvent.press(chip)));
  expect(app.getPathname()).toBe("/bazi");
  expect(screen.getByLabelText(/^A: Day\. Wu-Zi/)).toBeTruthy();
});

test.each([
  ["2024-03-31", false, /skipped 02:30, so 03:30 is used/],
  ["2024-10-27", false, /02:30 twice.*UTC\+02:00/],
  ["2024-10-27", true, /02:30 twice.*UTC\+01:00/],
])("a change of the clocks on %s is explained", async (date, second, note) => {
  enter(date, "02:30", "Europe/Berlin", second);
  await renderApp("/bazi");
  expect(screen.getByText(note)).toBeTruthy();
});

test("without a time on the day of Great Cold, the seasonal qi names the hour at which its year turns", async () => {
  device.edition = "paid";
  enter("2026-01-20", null, "Asia/Shanghai");
  await renderApp("/bazi");
  expect(await screen.findByText(/This year begins on this day at 09:4[45]/)).toBeTruthy();
  expect(screen.getByText("Water in excess")).toBeTruthy();
  expect(screen.getByText(/the year pillar changes only at the start of spring/)).toBeTruthy();
});

test.each(["/bazi-pillar?slot=A&position=hour", "/bazi-pillar?slot=A&position=x", "/bazi-slot?slot=C"])(
  "the link %s, which names nothing, leads to the charts",
  async (link) => {
    enter("2000-01-01", null);
    const app = await renderApp(link);
    expect(app.getPathname()).toBe("/bazi");
  },
);
