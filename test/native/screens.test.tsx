import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, within } from "expo-router/testing-library";
import { Dimensions, Platform, Pressable, Text, View } from "react-native";
import { GroupFrame } from "@/components/reorder/GroupFrame";
import { createViewport } from "@/components/reorder/viewport";
import { PALETTES } from "@/constants/palette";
import stored from "@test/fixtures/stored-v1.json";
import { renderApp } from "@test/screens/renderApp";
import { device } from "@test/stand-ins/device";
import { faultsOf } from "./faults";
import { ROUTES, SCENES } from "./scenes";
import { NARROWEST_PHONE } from "./sizes";
import { stylesheet } from "./styles";

// Every scene starts a fresh app, whichever stores it has.
jest.mock("zustand/vanilla", () => {
  const { createStore } = jest.requireActual("zustand/vanilla");
  const stores = [];
  const tracked = (initial) => stores[stores.push(createStore(initial)) - 1];
  return { stores, createStore: (initial) => (initial ? tracked(initial) : tracked) };
});

// So tall that nothing waits to be scrolled into view.
Dimensions.set({ window: { width: NARROWEST_PHONE, height: 10_000, scale: 2, fontScale: 1 } });

beforeEach(() => {
  for (const store of jest.requireMock("zustand/vanilla").stores)
    store.setState(store.getInitialState(), true);
});

test("a colour's class sets nothing but a colour", () => {
  const colours = Object.keys(PALETTES.light);
  const isColourClass = new RegExp(`^(border|bg|text)-(${colours.join("|")})(/\\d+)?$`);
  const classes = Object.keys(stylesheet.rules).filter((name) => isColourClass.test(name));
  expect(classes.length).toBeGreaterThan(colours.length);
  expect(classes.filter((name) => /Width|Size/.test(JSON.stringify(stylesheet.rules[name])))).toEqual([]);
});

test("the checks find a boxed divider, a small target, a lost font and bare text", () => {
  const view = render(
    <View>
      <Pressable
        testID="row"
        className="h-px border border-t"
        style={{ borderColor: "grey" }}
        onPress={jest.fn()}
      />
      <Text style={{ fontFamily: "Inter-Bold", fontWeight: "700", fontSize: 14, color: "red" }}>bold</Text>
      <View>bare</View>
    </View>,
  );
  expect(faultsOf(view.toJSON())).toEqual([
    'View "row" is a divider with a box around it',
    'View "row" is a target whose height may be 1',
    'Text "bold" asks for Inter-Bold at weight 700, for which Android takes its own font',
    'View "bare" has text outside a label, which is an error',
  ]);
});

test("a drag's shift reaches a group's view, and leaves it with the drop", () => {
  const group = { id: "a", title: "A", content: null, viewport: createViewport(jest.fn()), drawn: true };
  const view = render(<GroupFrame {...group} shift={-70} />);
  expect(view.toJSON().props.style.transform).toEqual([{ translateY: -70 }]);
  view.rerender(<GroupFrame {...group} />);
  expect(view.toJSON().props.style?.transform).toBeUndefined();
});

test("every scene belongs to a route", () => {
  expect(ROUTES).toEqual(expect.arrayContaining(Object.keys(SCENES)));
});

// Between them, the two platforms show each edition in our own fonts and in the system's.
const RUNS = Platform.select({
  ios: [
    ["paid", "en"],
    ["free", "ja"],
  ],
  android: [
    ["paid", "ja"],
    ["free", "en"],
  ],
});

describe.each(RUNS)("the %s edition in %s", (edition, language) => {
  const scenes = ROUTES.flatMap((route) =>
    (SCENES[route] ?? [{ path: `/${route.replace(/^\(\w+\)\//, "")}` }])
      .filter(({ only = edition }) => only === edition)
      .map((scene) => ({ route, ...scene })),
  );

  async function shownFaults() {
    await act(() => jest.advanceTimersByTimeAsync(100));
    return faultsOf(screen.toJSON(), { systemFont: language === "ja" });
  }

  test.each(scenes)("draws $route", async ({ route, path, taps = [] }) => {
    Object.assign(device, { edition, languageCode: language });
    await AsyncStorage.setItem("birthRecords", stored.birthRecords);
    const app = await renderApp(path);
    const faults = await shownFaults();
    for (const testID of taps) {
      const [part] = screen.getAllByTestId(testID);
      await act(async () => fireEvent.press(within(part).queryAllByRole("button")[0] ?? part));
      faults.push(...(await shownFaults()));
    }
    expect(app.getSegments().join("/")).toBe(route);
    expect([...new Set(faults)]).toEqual([]);
  });
});
