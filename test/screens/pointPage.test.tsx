import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "expo-router/testing-library";
import { device } from "@test/stand-ins/device";
import { renderApp } from "./renderApp";

// The app starts at 10:30, in the Spleen's hour: SP5 is reduced, and ST41 tonified.

const store = (key: string, entries: unknown[]) =>
  AsyncStorage.setItem(key, JSON.stringify({ version: 1, entries }));

test("an open point says by which method, and its next opening leads to that time on Daily", async () => {
  await renderApp("/point/sp5");
  expect(screen.getByTestId("point-banner")).toHaveTextContent(/^SP5Shāngqiū商丘RiverMetalOpen now/);
  expect(screen.getByTestId("point-open-naZi")).toHaveTextContent("09:00–11:00 Na Zi Fa · Reduce");
  expect(screen.getAllByTestId("point-opening")).toHaveLength(3);
  fireEvent.press(screen.getByText("Thu 11 Mar · 09:00–11:00"));
  expect(screen).toHavePathname("/");
  expect(screen.getByTestId("booked-naZi")).toHaveTextContent(/SP5/);
});

test("the page follows the school, and leads on to the finder", async () => {
  await store("settings", [["naZiTonify", "ownHour"]]);
  await renderApp("/point/SP2");
  expect(screen.getByTestId("point-open-naZi")).toHaveTextContent(/Tonify/);
  fireEvent.press(screen.getByTestId("point-finder"));
  expect(screen).toHavePathnameWithParams("/finder?point=SP2");
});

test.each([
  ["free", /^Not open now/, false],
  ["paid", /^Open now09:00–11:00 Ling Gui Ba Fa · Paired/, true],
])("the %s edition counts only its own methods", async (edition, state, showsPaid) => {
  device.edition = edition;
  await renderApp("/point/PC6");
  expect(screen.getByTestId("point-state")).toHaveTextContent(state);
  expect(screen.queryAllByText(/Paired|Fei Teng/).length > 0).toBe(showsPaid);
  expect(screen.getByTestId("point-caution")).toHaveTextContent(/Median nerve/);
});

test("a location names other points by the user's abbreviation, and no caution is no promise", async () => {
  await store("channelNames", [{ channelId: "LU", name: "Lungs", abbr: "LUN" }]);
  await renderApp("/point/LU6");
  expect(screen.getByTestId("point-location")).toHaveTextContent(/^7\scun .* from LUN9 to LUN5\.$/);
  expect(screen.getByRole("img", { name: "Schematic of LUN6: Right arm, palmar view" })).toBeTruthy();
  expect(screen.queryByTestId(/^point-(caution|finder)$/)).toBeNull();
  expect(screen.getByText(/without a caution is not for that reason safe/)).toBeTruthy();
});

test("in Japanese, points go by their names", async () => {
  device.languageCode = "ja";
  await renderApp("/point/LI6");
  expect(screen.getByTestId("point-banner")).toHaveTextContent(/^偏歴LI6へんれき/);
  expect(screen.getByTestId("point-location")).toHaveTextContent(/^陽渓と曲池/);
});

test("a link to a point that the app lacks says so", async () => {
  await renderApp("/point/SP6");
  expect(screen.getByText("Nothing here")).toBeTruthy();
});

test.each([
  [[], true],
  [["seasonal"], false],
])("with %j hidden, a well point is marked for spring: %s", async (hiddenIds, isMarked) => {
  device.edition = "paid";
  await store("groupOrders", [{ screen: "daily", groupIds: [], hiddenIds }]);
  await renderApp("/point/LU11");
  expect(screen.queryByText(/season/i) !== null).toBe(isMarked);
});
