import { impactAsync } from "expo-haptics";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { audio } from "@test/stand-ins/audio";
import { installClickAsset } from "@test/stand-ins/clickAsset";
import { device } from "@test/stand-ins/device";
import { renderApp } from "./renderApp";

jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Light: "light", Medium: "medium" },
  impactAsync: jest.fn(async () => undefined),
}));

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function openAndStart() {
  device.edition = "paid";
  await renderApp("/metronome");
  installClickAsset();
  jest.mocked(impactAsync).mockClear();
  fireEvent.press(screen.getByLabelText("Start"));
}

test("the hand feels each click once, also across the loop's seam, until Stop", async () => {
  await openAndStart();
  await wait(64_500);
  expect(impactAsync).toHaveBeenCalledTimes(65);
  fireEvent.press(screen.getByLabelText("Stop"));
  await wait(3000);
  expect(impactAsync).toHaveBeenCalledTimes(65);
});

test("closing the app stops the sound", async () => {
  await openAndStart();
  await wait(500);
  expect(audio.players).toMatchObject([{ playing: true }]);
  screen.unmount();
  expect(audio.players).toMatchObject([{ playing: false, released: true, lockScreenTitle: null }]);
});

test("a sound that fails says so, and offers Start again", async () => {
  await openAndStart();
  await wait(500);
  act(() => audio.players[0].report(false, "Source error"));
  expect(screen.getByText(/The sound could not be played/)).toBeTruthy();
  expect(screen.getByLabelText("Start")).toBeTruthy();
});

test("a screen reader hears the tempo and can step it", async () => {
  device.edition = "paid";
  await renderApp("/metronome");
  const swipe = (actionName: string) =>
    fireEvent(screen.getByLabelText("Tempo"), "accessibilityAction", { nativeEvent: { actionName } });
  swipe("increment");
  swipe("increment");
  swipe("decrement");
  await wait(0);
  expect(screen.getByLabelText("Tempo")).toHaveAccessibilityValue({
    min: 30,
    max: 240,
    now: 61,
    text: "61 BPM",
  });
});
