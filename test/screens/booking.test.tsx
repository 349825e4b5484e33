import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform, Share } from "react-native";
import { selectMoment } from "@/lib/moment/selectMoment";
import { openFinder } from "@/lib/navigation/openFinder";
import { changeSettings, useSettings } from "@/lib/stores/settings.store";
import { device } from "@test/stand-ins/device";
import { press } from "./press";
import { renderApp } from "./renderApp";

jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: "done" })),
}));

const keptHours = () => useSettings.getState().value.clinicHours;

/** The search is kept between tests as it is between visits, so each looks for a point of its own. */
async function find(point, settings = {}, now?) {
  await renderApp(`/finder?point=${point}`, now);
  await act(async () =>
    changeSettings({ clinicHours: null, visitMinutes: null, language: "en", ...settings }),
  );
}

const onIos = (version) => jest.spyOn(Platform, "Version", "get").mockReturnValue(version);

beforeEach(() => {
  device.edition = "paid";
});

test("clinic hours are kept only when the user has finished with the field", async () => {
  await find("LU5", { clinicHours: { from: "08:00", to: "17:00" } });
  await press("finder-filters");
  for (const text of ["2", "27", "27:15"]) fireEvent.changeText(screen.getByTestId("clinic-from"), text);
  fireEvent(screen.getByTestId("clinic-from"), "blur");
  fireEvent.changeText(screen.getByTestId("clinic-to"), "24:00");
  expect(keptHours()).toEqual({ from: "08:00", to: "17:00" });
  await act(async () => fireEvent(screen.getByTestId("clinic-to"), "submitEditing"));
  expect(screen.getByTestId("finder-filters")).toHaveTextContent(/08:00–24:00/);
  fireEvent.changeText(screen.getByTestId("clinic-from"), "9.30");
  await press("finder-filters");
  expect(keptHours()).toEqual({ from: "09:30", to: "00:00" });
});

test("the two passes of a repeated hour are different rows", async () => {
  // A Gui day, whose Gui-Chou hour runs through the Kidney's chain: its fourth point, SP5, opens at 02:12.
  await find("SP5", {}, "2027-10-30T23:00:00Z");
  await press("finder-filters", "method-interGeneration");
  const [first, second] = screen.getAllByTestId("opening");
  expect(first).toHaveTextContent(/02:12–02:36.*before the clocks go back/);
  expect(second).toHaveTextContent(/02:12–02:36.*after the clocks go back/);
});

test("back from Daily the search is kept and starts now, with the selected time on offer", async () => {
  await find("SI4");
  await press("finder-filters", "method-naZi");
  await act(async () => fireEvent.press(screen.getAllByTestId("opening")[2]));
  await act(async () => openFinder());
  expect(screen.getByTestId("finder-target")).toHaveTextContent(/SI4/);
  expect(screen.getByTestId("finder-filters")).toHaveTextContent(/Na Zi Fa/);
  expect(screen.getAllByTestId("opening-day")[0]).toHaveTextContent(/Wed 10 Mar/);
  await press("from-selected");
  expect(screen.getAllByTestId("opening-day")[0]).toHaveTextContent(/Fri 12 Mar/);
});

test("a visit goes to the share sheet and to the system's event form, and a failure is shown", async () => {
  onIos("17.0");
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await find("LU7", { visitMinutes: 45 });
  await press("send-opening", "visit-start-up", "reminder-hour");
  fireEvent.changeText(screen.getByTestId("visit-title"), " Mei ");
  await press("send-text", "add-to-calendar");
  expect(share).toHaveBeenCalledWith({
    message: "Mei\nWed 10 Mar 2027 · 13:05–13:50 · LU7 Lièquē\nTime zone: Europe/Berlin",
  });
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: "Mei",
    notes: "Fei Teng Ba Fa · LU7 · open 13:00–15:00",
    startDate: new Date("2027-03-10T12:05Z"),
    endDate: new Date("2027-03-10T12:50Z"),
    alarms: [{ relativeOffset: -60 }],
  });
  jest.mocked(createEventInCalendarAsync).mockRejectedValueOnce(new Error("No activity"));
  await press("add-to-calendar");
  expect(screen.getByTestId("send-outcome")).toHaveTextContent(/No calendar app opened/);
  fireEvent.changeText(screen.getByTestId("visit-title"), "x".repeat(101));
  expect(screen.getByText("Use at most 100 characters.")).toBeOnTheScreen();
  expect(screen.getByTestId("send-file")).toBeDisabled();
});

test("iOS 16, which would ask to read the calendar, is not offered the form", async () => {
  onIos("16.7");
  await find("KI6");
  await press("send-opening");
  expect(await screen.findByTestId("send-file")).toBeOnTheScreen();
  expect(screen.queryByTestId("add-to-calendar")).toBeNull();
});

test("a link to no known point says so, and shows no earlier search", async () => {
  await find("XX9");
  expect(screen.getByText(/The link must name 1 to 6 points/)).toBeOnTheScreen();
  expect(screen.queryByTestId("opening")).toBeNull();
});

test("with summer time removed, the finder and a visit say that they reckon by standard time", async () => {
  await find("HT7", { summerTime: "removed" }, "2027-07-10T08:00:00Z");
  expect(screen.getByTestId("finder-period")).toHaveTextContent(/Reckoned by standard time/);
  await act(async () => router.navigate("/visit"));
  expect(screen.getByText(/^Reckoned by standard time/)).toBeOnTheScreen();
});

test("a course held from a later time is shown with the period that it was planned in", async () => {
  await find("ST41");
  await act(async () => selectMoment(Date.parse("2030-05-01T08:00Z")));
  await press("from-selected", "view-course", "course-first-up", "back");
  await act(async () => openFinder());
  expect(screen.getByTestId("course-first")).toHaveTextContent("2 May");
  expect(screen.getByTestId("finder-period")).toHaveTextContent(/1 May 2030/);
  await press("course-again");
  expect(screen.getByTestId("finder-period")).toHaveTextContent(/10 March 2027/);
});
