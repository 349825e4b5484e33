import * as Location from "expo-location";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Linking } from "react-native";
import { useSelection } from "@/lib/moment/selection.store";
import { useSettings } from "@/lib/stores/settings.store";
import { device } from "@test/stand-ins/device";
import { renderApp } from "./renderApp";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const type = (testID: string, text: string) => fireEvent.changeText(screen.getByTestId(testID), text);
const press = (testID: string) => fireEvent.press(screen.getByTestId(testID));
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const selected = () => new Date(useSelection.getState().selectedMs!).toISOString();

function typeDate(day: string, month: string, year: string) {
  type("date-day", day);
  type("date-month", month);
  type("date-year", year);
}

beforeEach(() => {
  device.edition = "paid";
});

test("with date and time untouched, Daily goes on following the clock", async () => {
  await renderApp("/date-place");
  type("longitude", "73°59′W");
  await wait(3 * 60_000);
  expect(screen.getByTestId("time")).toHaveDisplayValue("10:33");
  press("save-date-place");
  expect(useSelection.getState().selectedMs).toBeNull();
  expect(useSettings.getState().value.longitude).toBeCloseTo(-73.983, 3);
});

test("Save names every fault, applies nothing and keeps what was typed", async () => {
  await renderApp("/date-place");
  typeDate("30", "2", "2027");
  type("time", "25:00");
  type("longitude", "-73 E");
  press("mode-solar");
  press("save-date-place");
  expect(screen.getByText("The last day of February 2027 is day 28.")).toBeTruthy();
  expect(screen.getByText("Hours run from 0 to 23.")).toBeTruthy();
  expect(screen.getByText(/The sign and the direction disagree/)).toBeTruthy();
  expect(screen.getByTestId("longitude")).toHaveDisplayValue("-73 E");
  expect(useSettings.getState().value.timeMode).toBe("clock");
});

test("a skipped time moves forward, and says so", async () => {
  await renderApp("/date-place");
  typeDate("28", "3", "2027");
  type("time", "2.30");
  expect(screen.getByText("The clocks went forward and skipped 02:30, so 03:30 is used.")).toBeTruthy();
  press("save-date-place");
  expect(selected()).toBe("2027-03-28T01:30:00.000Z");
});

test("the second of a repeated time can be chosen, and is still chosen on return", async () => {
  await renderApp("/date-place");
  typeDate("31", "10", "2027");
  type("time", "0230");
  fireEvent.press(screen.getByLabelText("Second, UTC+01:00"));
  press("save-date-place");
  expect(selected()).toBe("2027-10-31T01:30:00.000Z");
  press("open-date-place");
  expect(screen.getByLabelText("Second, UTC+01:00")).toBeChecked();
});

test("the free window moves on at midnight while the sheet is open", async () => {
  device.edition = "free";
  const app = await renderApp("/date-place", "2027-03-10T22:58:00Z");
  press("day-2027-03-03");
  await wait(3 * 60_000);
  expect(screen.getByText("Dates outside 4 Mar – 18 Mar")).toBeTruthy();
  press("save-date-place");
  expect(app.getPathname()).toBe("/upgrade");
  expect(useSelection.getState().selectedMs).toBeNull();
});

test("a refused location keeps the typed longitude, and links to the settings", async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: false } as never);
  jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await renderApp("/date-place");
  type("longitude", "13,4");
  press("use-location");
  fireEvent.press(await screen.findByLabelText("Open settings"));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByTestId("longitude")).toHaveDisplayValue("13,4");
});

test("a late position does not overwrite a longitude typed meanwhile", async () => {
  const fix = { coords: { latitude: 35.7, longitude: 139.7 } };
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: true } as never);
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000, fix)));
  await renderApp("/date-place");
  press("use-location");
  await wait(1000);
  type("longitude", "13.4");
  await wait(5000);
  expect(screen.getByTestId("longitude")).toHaveDisplayValue("13.4");
  press("use-location");
  await wait(6000);
  expect(screen.getByTestId("longitude")).toHaveDisplayValue("139.7");
});
