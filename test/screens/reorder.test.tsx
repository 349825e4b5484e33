/** A drag as phones report it, over a made-up layout: a view 600 high, and groups 300 high with no gaps. */
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo, AppState, ScrollView, View } from "react-native";
import { useGroupOrders } from "@/lib/stores/groupOrder.store";
import { device } from "@test/stand-ins/device";
import { renderApp } from "./renderApp";

const CHANNEL = ["command", "transporting", "entryExit", "saAm", "fiveSystems", "organPair"];

const idsOf = (prefix, options?) =>
  screen
    .getAllByTestId(new RegExp(`^${prefix}`), options)
    .map(({ props }) => props.testID.slice(prefix.length));
const isDrawn = (id) => screen.getByTestId(`group-${id}`).props.style.height === undefined;
const scroller = () => screen.getByTestId("groups-channel");
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const touchAt = (pageY) => ({ nativeEvent: { pageX: 50, pageY, touches: [{}] } });

function send(handler, pageY = 0) {
  let area = scroller().parent;
  while (!area.props.onTouchCancel) area = area.parent;
  let answer;
  act(() => void (answer = area.props[handler](touchAt(pageY))));
  return answer;
}

async function rest(ms) {
  expect(screen.getByTestId("group-command").props.onStartShouldSetResponder(touchAt(16))).toBe(false);
  await wait(ms);
}

beforeEach(() => {
  device.edition = "paid";
});

describe("with a layout", () => {
  beforeAll(() => {
    const frame = { getBoundingClientRect: () => ({ top: 0, height: 600 }) };
    jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue(frame);
    Object.defineProperties(View.prototype, {
      offsetHeight: { value: 300 },
      offsetTop: {
        get() {
          return 300 * CHANNEL.indexOf(this.props.testID?.slice("group-".length));
        },
      },
    });
  });
  afterAll(() => jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReset());

  test("half a second lifts a group and takes the touch from the scroller; the drop can be undone", async () => {
    await renderApp("/channel/LU");
    await rest(490);
    expect(send("onMoveShouldSetResponderCapture")).toBe(false);
    expect(scroller()).toHaveProp("scrollEnabled", true);
    await wait(10);
    expect(send("onMoveShouldSetResponderCapture")).toBe(true);
    expect(send("onResponderTerminationRequest")).toBe(false);
    expect(scroller()).toHaveProp("scrollEnabled", false);

    send("onTouchMove", 316);
    expect(idsOf("group-")).toEqual(CHANNEL);
    send("onTouchEnd");
    expect(idsOf("group-")).toEqual(["transporting", "command", ...CHANNEL.slice(2)]);
    expect(scroller()).toHaveProp("scrollEnabled", true);
    fireEvent.press(await screen.findByTestId("flash-action"));
    expect(idsOf("group-")).toEqual(CHANNEL);
  });

  test.each([
    ["the finger strays", "onTouchMove"],
    ["the scroller takes over", "onTouchCancel"],
    ["the finger lifts", "onTouchEnd"],
  ])("nothing lifts if %s first", async (_, handler) => {
    await renderApp("/channel/LU");
    await rest(400);
    send(handler, 30);
    await wait(400);
    expect(screen.queryByTestId("carried-group")).toBeNull();
  });

  test.each([
    ["a cancelled touch", "onTouchCancel"],
    ["a second finger", "onResponderStart"],
  ])("%s puts the group back", async (_, handler) => {
    await renderApp("/channel/LU");
    await rest(500);
    send("onTouchMove", 316);
    expect(screen.getByText("2 / 6")).toBeOnTheScreen();
    send(handler);
    send("onTouchEnd");
    expect(useGroupOrders.getState().value).toEqual([]);
    expect(scroller()).toHaveProp("scrollEnabled", true);
  });

  test("leaving the app calls a drag off", async () => {
    const { addEventListener } = jest.mocked(AppState);
    addEventListener.mockClear();
    await renderApp("/channel/LU");
    await rest(500);
    expect(screen.getByTestId("carried-group")).toBeOnTheScreen();
    act(() => addEventListener.mock.calls.forEach(([, listener]) => listener("background")));
    expect(screen.queryByTestId("carried-group")).toBeNull();
  });

  test("the edge scrolls to the last group, and the touched one stays drawn", async () => {
    await renderApp("/channel/LU");
    await rest(500);
    send("onTouchMove", 600);
    await wait(3000);
    expect(isDrawn("command")).toBe(true);
    send("onTouchEnd");
    expect(idsOf("group-")).toEqual([...CHANNEL.slice(1), "command"]);
  });

  test("groups are drawn ahead of a scroll, and put away when it rests", async () => {
    await renderApp("/channel/LU");
    expect(CHANNEL.filter(isDrawn)).toEqual(CHANNEL.slice(0, 3));
    fireEvent.scroll(scroller(), { nativeEvent: { contentOffset: { y: 600 } } });
    expect(CHANNEL.filter(isDrawn)).toEqual(CHANNEL);
    await wait(500);
    expect(CHANNEL.filter(isDrawn)).toEqual(CHANNEL.slice(1, 5));
    expect(screen.getByTestId("group-command")).toHaveStyle({ height: 300 });
  });

  test("a screen reader gets every group", async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
    await renderApp("/channel/LU");
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);
    expect(CHANNEL.filter(isDrawn)).toEqual(CHANNEL);
  });
});

describe("in Arrange", () => {
  const dailys = () => idsOf("group-", { includeHiddenElements: true });

  async function press(testID) {
    fireEvent.press(screen.getByTestId(testID));
    await wait(200);
  }

  beforeEach(async () => {
    await renderApp("/");
    await press("arrange-daily");
  });

  test("a hidden group leaves Daily, and Undo and Reset bring it back", async () => {
    const all = dailys();
    for (const wayBack of ["undo-step", "reset-groups", "hide-weiQi"]) {
      await press("hide-weiQi");
      expect(dailys()).toEqual(all.filter((id) => id !== "weiQi"));
      await press(wayBack);
      expect(dailys()).toEqual(all);
    }
  });

  test.each([
    [200, ["ziWuLiuZhu", "sameClan", "naZi"]],
    [900, ["naZi", "ziWuLiuZhu", "sameClan"]],
  ])("two taps %i ms apart on the first row's arrow give %j", async (pause, order) => {
    await press("hide-weiQi");
    for (let tap = 0; tap < 2; tap++) {
      fireEvent.press(screen.getAllByLabelText(/^Move down/)[0]);
      await wait(pause);
    }
    expect(dailys().slice(0, 3)).toEqual(order);
    expect(dailys()).not.toContain("weiQi");
  });
});
