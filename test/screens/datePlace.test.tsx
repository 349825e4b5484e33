import * as Location from "expo-location";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Linking } from "react-native";
import { useSelection } from "@/lib/moment/selection.store";
import { changeSettings, useSettings } from "@/lib/stores/settings.store";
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

const settings = () => useSettings.getState().value;
const summary = () => screen.getByTestId("draft-summary");

async function enterTown(query: string) {
  type("place-search", query);
  await screen.findAllByTestId("place-result");
  fireEvent(screen.getByTestId("place-search"), "submitEditing");
}

test("Save waits for a position, and for a town that is only typed", async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockReturnValue(new Promise(() => undefined));
  const app = await renderApp("/date-place");
  press("use-location");
  press("save-date-place");
  expect(summary()).toHaveTextContent("Your location is still being found.");
  type("place-search", "Hamburg");
  await wait(10);
  press("save-date-place");
  expect(summary()).toHaveTextContent(/Choose a town from the list/);
  expect(app.getPathname()).toBe("/date-place");
  await enterTown("Hamburg");
  press("save-date-place");
  expect(settings()).toMatchObject({ placeName: "Hamburg", timeZone: "Europe/Berlin", latitude: 53.55 });
});

test("a town keeps its name while its longitude is refined, and takes it along when it goes", async () => {
  await renderApp("/date-place");
  await enterTown("München");
  for (const typed of ["", "1", "11", "11.6"]) type("longitude", typed);
  press("save-date-place");
  expect(settings()).toMatchObject({ placeName: "München", longitude: 11.6, latitude: 48.14 });
  press("open-date-place");
  await enterTown("Madrid");
  press("use-device-zone");
  press("save-date-place");
  expect(settings()).toMatchObject({ placeName: null, timeZone: null, longitude: null, latitude: null });
});

test.each([
  ["keep-zone", "Europe/London"],
  ["take-device-zone", null],
])("a longitude far from the stored town asks for the zone: %s", async (answer, timeZone) => {
  await renderApp("/date-place");
  await enterTown("London");
  press("save-date-place");
  press("open-date-place");
  type("longitude", "13.4");
  press("save-date-place");
  expect(settings().placeName).toBe("London");
  press(answer);
  press("save-date-place");
  expect(settings()).toMatchObject({ placeName: null, timeZone, longitude: 13.4, latitude: null });
});

test("tapping the day again keeps the second of a repeated time", async () => {
  await renderApp("/date-place");
  typeDate("31", "10", "2027");
  type("time", "0230");
  fireEvent.press(screen.getByLabelText("Second, UTC+01:00"));
  press("day-2027-10-31");
  expect(screen.getByLabelText("Second, UTC+01:00")).toBeChecked();
});

test("the day that Samoa skipped is named", async () => {
  await renderApp("/date-place");
  await enterTown("Apia");
  typeDate("30", "12", "2011");
  expect(screen.getByText(/skipped 30 December 2011, so 31 December 2011 is used/)).toBeTruthy();
});

test("Now brings the calendar back from another century", async () => {
  await renderApp("/date-place");
  press("month-title");
  fireEvent.press(screen.getByLabelText("Go to 1927"));
  press("draft-now");
  expect(screen.getByTestId("month-title")).toHaveTextContent("March 2027");
});

test("the free edition names its week for a typed date outside it", async () => {
  device.edition = "free";
  await renderApp("/date-place");
  type("date-day", "20");
  expect(summary()).toHaveTextContent("The free edition shows 3 Mar to 17 Mar.");
});

test("a lunar date shows its civil date, and offers the leap month only where there is one", async () => {
  await renderApp("/date-place");
  press("date-lunar");
  typeDate("初一", "四月", "2021");
  expect(screen.queryByTestId("date-leap")).toBeNull();
  typeDate("30", "2", "2022");
  await wait(1000);
  expect(screen.getByText("In 2022 this lunar month has only 29 days.")).toBeTruthy();
  typeDate("1", "4", "2020");
  press("date-leap");
  expect(screen.getByTestId("date-as-civil")).toHaveTextContent("Gregorian: Sat 23 May 2020");
  press("save-date-place");
  expect(selected()).toBe("2020-05-23T08:30:00.000Z");
});

test("pillars and hours follow the school", async () => {
  await renderApp("/date-place");
  typeDate("20", "5", "2024");
  type("time", "23:20");
  expect(summary()).toHaveTextContent(/Yi-You day, Bing-Zi hour/);
  act(() => changeSettings({ daySchool: "midnight" }));
  expect(summary()).toHaveTextContent(/Jia-Shen day, Bing-Zi hour/);
  act(() => changeSettings({ summerTime: "removed" }));
  expect(summary()).toHaveTextContent(/Jia-Shen day, Yi-Hai hour/);
  expect(screen.getByLabelText("Hai, 22:00–00:00")).toBeChecked();
});
