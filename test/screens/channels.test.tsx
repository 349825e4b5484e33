import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { AccessibilityInfo, Dimensions } from "react-native";
import { device } from "@test/stand-ins/device";
import { renderApp } from "./renderApp";

const DEFAULT_ORDER = ["command", "transporting", "entryExit", "saAm", "fiveSystems", "organPair"];

const store = (key: string, entries: unknown[]) =>
  AsyncStorage.setItem(key, JSON.stringify({ version: 1, entries }));
const shownOrder = () => screen.getAllByTestId(/^group-/).map(({ props }) => props.testID.slice(6));
const codesIn = (testID: string) =>
  within(screen.getByTestId(testID))
    .getAllByText(/^[A-Z]+\d+$/)
    .map(({ props }) => props.children);

const setWidth = (width: number) => Dimensions.set({ window: { ...Dimensions.get("window"), width } });

beforeEach(() => setWidth(390));

test("a channel's row opens its reference, under the user's own name", async () => {
  await store("channelNames", [{ channelId: "LU", name: "Lungs", abbr: "LUN" }]);
  await renderApp("/channels");
  expect(screen.getAllByTestId(/^channel-/)).toHaveLength(12);
  fireEvent.press(screen.getByText("Lungs"));
  expect(shownOrder()).toEqual(DEFAULT_ORDER);
  expect(codesIn("group-command")).toEqual(["LUN9", "LUN7", "LUN6"]);
  expect(codesIn("group-transporting")).toEqual(["LUN11", "LUN10", "LUN9", "LUN8", "LUN5"]);
  expect(screen.getByRole("button", { name: /Mother/ })).toHaveTextContent(/^LUN9.*Earth$/);
  expect(screen.getByRole("button", { name: /Child/ })).toHaveTextContent(/^LUN5.*Water$/);
  expect(codesIn("saAm-deficiency")).toEqual(["LUN9", "SP3", "LUN10", "HT8"]);
  expect(screen.getByTestId("organ-pair")).toHaveTextContent(/Bladder/);
  fireEvent.press(screen.getByTestId("organ-pair"));
  expect(screen).toHavePathname("/channel/BL");
});

test("on a tablet, a channel and its partners open beside the list", async () => {
  setWidth(820);
  await renderApp("/channels");
  fireEvent.press(screen.getByTestId("channel-ST"));
  expect(codesIn("group-command")).toEqual(["ST42", "ST40", "ST34"]);
  fireEvent.press(screen.getByTestId("system-1"));
  expect(codesIn("group-command")).toEqual(["LI4", "LI6", "LI7"]);
  expect(screen).toHavePathname("/channels");
});

test("the search keeps what it refuses, and a result opens the point's page", async () => {
  await renderApp("/channels");
  const type = (text: string) => fireEvent.changeText(screen.getByTestId("point-search"), text);
  type("x".repeat(41));
  expect(screen.getByText("A search can have at most 40 characters.")).toBeTruthy();
  expect(screen.getByDisplayValue("x".repeat(41))).toBeTruthy();
  fireEvent.press(screen.getByTestId("clear-point-search"));
  expect(screen.getAllByTestId(/^channel-/)).toHaveLength(12);
  type("sp6");
  expect(screen.getByText("No such point here")).toBeTruthy();
  type("tw 5");
  fireEvent.press(screen.getByText("SJ5"));
  expect(screen).toHavePathname("/point/SJ5");
});

test("the free edition renders no cold or heat formula, and offers the upgrade", async () => {
  await renderApp("/channel/ST");
  expect(screen.queryByTestId(/saAm-(cold|heat)/)).toBeNull();
  fireEvent.press(screen.getByLabelText("Sa-Am cold and heat, in the paid edition"));
  expect(screen.getByTestId("wanted-saAm")).toBeTruthy();
});

test("the paid edition names the rule for heat, and marks what is unconfirmed", async () => {
  device.edition = "paid";
  await renderApp("/channel/PC");
  expect(screen.getByTestId("saAm-heat")).toHaveTextContent(
    /Fire\/water rule.*PC3.*Tonify.*KI10.*Tonify.*PC8.*Sedate.*HT8.*Sedate/,
  );
  expect(screen.getByTestId("system-2")).toHaveTextContent(/StomachEither sideSystem 2/);
  expect(screen.getByTestId("system-5")).toHaveTextContent(/KidneyOpposite side\*/);
  expect(screen.getByText(/take PC2 on women. This is not confirmed/)).toBeTruthy();
});

test("a link to a channel that does not exist says so", async () => {
  await renderApp("/channel/constructor");
  expect(screen.getByText("Nothing here")).toBeTruthy();
});

test("a direct link to Arrange leads the free edition to the Upgrade sheet", async () => {
  await renderApp("/arrange?of=channel");
  expect(screen.getByTestId("wanted-reorder")).toBeTruthy();
});

describe("in the paid edition", () => {
  beforeEach(() => {
    device.edition = "paid";
  });

  test("a damaged stored order is reconciled at first paint", async () => {
    const groupIds = ["organPair", "gone", "saAm", "organPair", "command", "fiveSystems", "transporting"];
    await store("groupOrders", [{ screen: "channel", groupIds }]);
    await renderApp("/channel/LU");
    expect(shownOrder()).toEqual([
      "organPair",
      "saAm",
      "entryExit",
      "command",
      "fiveSystems",
      "transporting",
    ]);
  });

  test("a screen reader's action moves a group and announces its position", async () => {
    const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
    await renderApp("/channel/LU");
    fireEvent.press(screen.getByTestId("arrange-channel"));
    const first = screen.getByHintText("Position 1 of 6");
    expect(first.props.accessibilityActions).toEqual([{ name: "moveDown", label: "Move down" }]);
    await act(async () =>
      fireEvent(first, "accessibilityAction", { nativeEvent: { actionName: "moveDown" } }),
    );
    expect(announce).toHaveBeenLastCalledWith("Source, connecting and cleft: position 2 of 6");
    expect(await AsyncStorage.getItem("groupOrders")).toContain('["transporting","command","entryExit"');
  });
});
