import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { switchLanguage } from "@/lib/i18n";
import { device } from "@test/stand-ins/device";
import { FIXED_PLACES, placeSearchStandIn } from "@test/stand-ins/placeSearch";
import { PlaceSearchField } from "../PlaceSearchField";

const type = (text: string) => fireEvent.changeText(screen.getByLabelText("Town search"), text);
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

function show(options?: Parameters<typeof placeSearchStandIn>[0]) {
  const [source, onPick] = [placeSearchStandIn(options), jest.fn()];
  render(<PlaceSearchField source={source} onPick={onPick} />);
  return { source, onPick };
}

beforeEach(() => {
  jest.useFakeTimers();
  switchLanguage("en");
  device.edition = "paid";
});

test("a slow search shows a spinner, then its matches, and a tap takes one", async () => {
  const { onPick } = show({ delayMs: 2000 });
  type("ber");
  await wait(1000);
  expect(screen.getByLabelText("Searching")).toBeTruthy();
  await wait(1000);
  expect(screen.queryByLabelText("Searching")).toBeNull();
  fireEvent.press(screen.getByText("Bern"));
  expect(onPick).toHaveBeenCalledWith(FIXED_PLACES[1]);
  expect(screen.queryByText("Berlin")).toBeNull();
});

test("a late answer does not replace a newer one", async () => {
  const { source } = show({ delayMs: 2000 });
  type("ber");
  source.delayMs = 0;
  type("tok");
  await wait(3000);
  expect(screen.getByText("Tokyo")).toBeTruthy();
  expect(screen.queryByText("Berlin")).toBeNull();
});

test("a failure is shown, and the next query recovers", async () => {
  const { source } = show({ fails: true });
  type("ber");
  await wait(10);
  expect(screen.getByText("Search needs a connection")).toBeTruthy();
  source.fails = false;
  type("atlantis");
  await wait(10);
  expect(screen.queryByText("Search needs a connection")).toBeNull();
  expect(screen.getByText("No places found")).toBeTruthy();
});

test("the free edition has the lock in place of the field", () => {
  device.edition = "free";
  show();
  expect(screen.getByLabelText("Town search, in the paid edition")).toBeTruthy();
  expect(screen.queryByTestId("place-search")).toBeNull();
});

test("the matches of an earlier query go with the key that changes it", async () => {
  show({ delayMs: 100 });
  type("ber");
  await wait(100);
  expect(screen.getByText("Berlin")).toBeTruthy();
  type("tok");
  expect(screen.queryByText("Berlin")).toBeNull();
});
