import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { deleteBirth } from "@/lib/stores/births.store";
import { refreshClock } from "@/lib/moment/clock.store";
import { renderApp } from "./renderApp";

const SAVED = "2027-01-01T00:00:00.000Z";

async function openWith(births: Record<string, string>, now?: string) {
  const entries = Object.entries(births).map(([label, date]) => [
    label,
    label,
    date,
    "23:50",
    null,
    "Asia/Tokyo",
    false,
    SAVED,
    SAVED,
  ]);
  await AsyncStorage.setItem("birthRecords", JSON.stringify({ version: 1, entries }));
  await renderApp("/biorhythm", now);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

const values = () => screen.getAllByTestId(/^value-/).map(({ props }) => props.children);

function setClock(time: string) {
  jest.setSystemTime(new Date(time));
  act(refreshClock);
}

test("with no record it asks for one", async () => {
  await openWith({});
  expect(screen.queryByTestId("group-chart")).toBeNull();
  fireEvent.press(screen.getByRole("button", { name: /^Add/ }));
  expect(screen).toHavePathname("/records/new");
});

test("it shows the newest record, then the chosen one, and survives its deletion", async () => {
  // 10 March 2027 is 10,000 days after 23 October 1999.
  await openWith({ Ada: "1999-10-23", Ben: "2027-03-03" });
  expect(values()).toEqual(["+94%", "+100%", "+97%"]);

  fireEvent.press(screen.getByLabelText("Choose a record"));
  fireEvent.press(screen.getByText("Ada"));
  expect(values()).toEqual(["−98%", "+78%", "+19%"]);
  expect(screen.getByLabelText(/from 23 Feb to 25 Mar. Today: Physical −98%/)).toBeTruthy();
  expect(screen.getAllByTestId("critical-day")[0]).toHaveTextContent("Mon 15 MarIn 5 daysPhysical · Rising");

  await act(() => deleteBirth("Ada"));
  expect(screen.getByText("Days since birth: 7")).toBeTruthy();
});

test("the chosen record is marked in the picker, and outlasts a restart", async () => {
  await openWith({ Ada: "1999-10-23", Ben: "2027-03-03" });
  fireEvent.press(screen.getByLabelText("Choose a record"));
  expect(screen.getAllByTestId("record-row")[0]).toHaveTextContent(/^Ben.*Selected$/);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  fireEvent.press(screen.getByText("Ada"));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(await AsyncStorage.getItem("settings")).toContain('["biorhythmRecordId","Ada"]');
  screen.unmount();
  await openWith({ Ada: "1999-10-23", Ben: "2027-03-03" });
  expect(screen.getByText("Days since birth: 10000")).toBeTruthy();
});

test("a critical day above zero says when the curve crosses", async () => {
  await openWith({ Ada: "2027-02-27" });
  expect(values()[0]).toBe("+14%");
  expect(screen.getByText("Crosses zero before tomorrow")).toBeTruthy();
});

test("a birth today in Tokyo, where Berlin's tomorrow has begun, is on day 0", async () => {
  await openWith({ Ada: "2027-03-11" }, "2027-03-10T20:00:00Z");
  expect(screen.getByText("Days since birth: 0")).toBeTruthy();
});

test("the count turns at local midnight, also after the clocks go forward", async () => {
  // Berlin moves to summer time on 28 March 2027.
  await openWith({ Ada: "2027-03-15" });
  setClock("2027-03-28T21:59:00Z");
  expect(screen.getByText("Days since birth: 13")).toBeTruthy();
  setClock("2027-03-28T22:00:00Z");
  expect(screen.getByText("Days since birth: 14")).toBeTruthy();
  expect(values()[1]).toBe("0%");
});
