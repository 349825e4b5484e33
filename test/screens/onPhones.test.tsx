import { router } from "expo-router";
import { act, fireEvent, render, screen, within } from "expo-router/testing-library";
import { AccessibilityInfo, Modal } from "react-native";
import { FullWindowOverlay, ScreenStackItem } from "react-native-screens";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { flash } from "@/components/ui/FlashMessage";
import { Label } from "@/components/ui/Label";
import { LabelledInput } from "@/components/ui/LabelledInput";
import { Lettering } from "@/components/ui/Lettering";
import { Notice } from "@/components/ui/Notice";
import { answerAlert, lastAlert } from "./alerts";
import { renderApp } from "./renderApp";

const topScreen = () => screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props;

/** Whether the root view keeps a touch from the controls. */
const isSwallowed = (pageX, pageY) =>
  screen.getByTestId("app").props.onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } });

describe("a second touch", () => {
  test.each([
    ["on the same spot after 120 ms", 100, 120, true],
    ["beside it after 300 ms", 115, 300, true],
    ["on the next control", 144, 120, false],
    ["after half a second", 100, 500, false],
  ])("%s, once the screen has changed", async (_, x, gapMs, swallowed) => {
    await renderApp("/more");
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(isSwallowed(100, 300)).toBe(false);
    act(() => router.navigate("/about"));
    await act(() => jest.advanceTimersByTimeAsync(gapMs));
    expect(isSwallowed(x, 300)).toBe(swallowed);
  });

  test("passes while the screen stays", async () => {
    await renderApp("/more");
    expect([isSwallowed(20, 20), isSwallowed(20, 20)]).toEqual([false, false]);
  });
});

test("a screen opened from a sheet fills the window, and is otherwise pushed", async () => {
  await renderApp("/more");
  act(() => router.navigate("/about"));
  expect(topScreen().stackPresentation).toBe("push");
  act(() => router.navigate("/biorhythm-record"));
  expect(topScreen().stackPresentation).toBe("transparentModal");
  act(() => router.navigate("/records/new"));
  expect(topScreen().stackPresentation).toBe("fullScreenModal");
});

test("on the metronome's screen the back swipe starts only at the edge", async () => {
  await renderApp("/metronome");
  expect(topScreen().fullScreenSwipeEnabled).toBe(false);
});

test("a footer's colour runs on under the home bar", async () => {
  await renderApp("/records/new");
  expect(screen.getByTestId("home-bar-ground").props.className).toBe("bg-panel");
});

test("a toast lies over sheets, offers its action and leaves nothing mounted", async () => {
  await renderApp("/more");
  const onPress = jest.fn();
  act(() => flash("Moved", "good", { label: "Undo", onPress }));
  fireEvent.press(within(screen.UNSAFE_getByType(FullWindowOverlay)).getByText("Undo"));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Moved")).toBeNull();

  act(() => flash("Saved"));
  await act(() => jest.advanceTimersByTimeAsync(2900));
  expect(screen.getByText("Saved")).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(screen.UNSAFE_queryByType(FullWindowOverlay)).toBeNull();
});

test("a question is the system's alert, and a tap that follows its answer is swallowed", async () => {
  await renderApp("/records/new");
  fireEvent.changeText(screen.getByTestId("record-label"), "Anna");
  fireEvent.press(screen.getByTestId("back"));
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(screen).toHavePathname("/records/new");
  await answerAlert(lastAlert().buttons.find(({ style }) => style === "destructive").text);
  expect(screen).toHavePathname("/");
  expect(isSwallowed(200, 450)).toBe(true);
});

test("Android's back key cancels a question", () => {
  const answers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<ConfirmDialog title="Delete?" text="For good" confirmLabel="Yes" cancelLabel="No" {...answers} />);
  lastAlert().options.onDismiss();
  expect(answers.onCancel).toHaveBeenCalledTimes(1);
  expect(answers.onConfirm).not.toHaveBeenCalled();
});

test("screen readers hear each error once", () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear();
  render(<LabelledInput label="Name" hint="As on the card" />);
  screen.rerender(<LabelledInput label="Name" value="a" error="Too short" />);
  screen.rerender(<LabelledInput label="Name" value="b" error="Too short" />);
  screen.rerender(<LabelledInput label="Name" error="Enter a name" />);
  screen.rerender(<Notice colour="alarm" text="Not saved" />);
  expect(announce.mock.calls).toEqual([["Too short"], ["Enter a name"], ["Not saved"]]);
});

test("characters ask for the one weight that their font has", () => {
  render(
    <Label hanzi variant="strong">
      戊
    </Label>,
  );
  expect(screen.getByText("戊")).toHaveStyle({ fontFamily: "NotoSerifSC-Bold", fontWeight: "400" });
});

test("iOS, which picks a drawing's font by family and weight, is asked for the bold", () => {
  render(
    <Lettering y={0} size={12} face="inter-bold">
      LU7
    </Lettering>,
  );
  expect(screen.toJSON().props.font).toMatchObject({ fontFamily: "Inter-Bold", fontWeight: "bold" });
});
