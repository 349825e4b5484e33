import * as Location from "expo-location";
import { devicePosition } from "../position";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const ask = Location.requestForegroundPermissionsAsync as jest.Mock;
const locate = Location.getCurrentPositionAsync as jest.Mock;

beforeEach(() => {
  jest.useFakeTimers();
  ask.mockResolvedValue({ granted: true });
  locate.mockReset().mockResolvedValue({ coords: { latitude: 52.5, longitude: 13.4 } });
});

test("a slow answer to the prompt does not use up the timeout", async () => {
  ask.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 60_000, { granted: true })));
  const position = devicePosition();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await position).toEqual({ lat: 52.5, lng: 13.4 });
  expect(jest.getTimerCount()).toBe(0);
});

test("after a refusal the position is not asked for", async () => {
  ask.mockResolvedValue({ granted: false, status: "denied" });
  expect(await devicePosition()).toBe("denied");
  expect(locate).not.toHaveBeenCalled();
});

test("a fix that never comes times out", async () => {
  locate.mockReturnValue(new Promise(() => undefined));
  const position = devicePosition();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await position).toBe("unavailable");
});

test("location that is switched off is unavailable", async () => {
  locate.mockRejectedValue(new Error("Location services are disabled"));
  expect(await devicePosition()).toBe("unavailable");
});
