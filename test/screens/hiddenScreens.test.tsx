import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { selectMoment } from "@/lib/moment/selectMoment";
import { renderApp } from "./renderApp";

const dailysDate = () => screen.getByTestId("moment-date", { includeHiddenElements: true });
const moveToMarch = (day) => act(() => void selectMoment(Date.UTC(2027, 2, day, 12)));
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test("a hidden tab rests, and is current in the frame that shows it", async () => {
  await renderApp();
  fireEvent.press(screen.getByTestId("tab-more"));
  moveToMarch(12);
  await wait(1000);
  expect(dailysDate()).toHaveTextContent(/10 Mar/);
  fireEvent.press(screen.getByTestId("tab-daily"));
  expect(dailysDate()).toHaveTextContent(/12 Mar/);
});

test("a screen behind a sheet changes at once", async () => {
  await renderApp();
  act(() => router.navigate("/upgrade"));
  moveToMarch(12);
  expect(dailysDate()).toHaveTextContent(/12 Mar/);
});

test("a covered screen leaves the tap alone, and is current for a back swipe or the back button", async () => {
  await renderApp();
  act(() => router.navigate("/about"));
  moveToMarch(12);
  expect(dailysDate()).toHaveTextContent(/10 Mar/);
  await wait(100);
  expect(dailysDate()).toHaveTextContent(/12 Mar/);
  moveToMarch(13);
  act(() => router.back());
  expect(dailysDate()).toHaveTextContent(/13 Mar/);
});
