import { device } from "@test/stand-ins/device";

const HOUR = 3_600_000;

/** Starts the clock at noon UTC in Berlin's winter, on an engine whose offset never changes. */
function launch(engineOffsetHours) {
  jest.useFakeTimers({ now: Date.parse("2027-01-06T12:00Z") });
  jest.resetModules();
  jest.doMock("@/lib/device/locale", () => ({
    deviceTimeZone: () => device.timeZone,
    deviceOffsetAt: () => engineOffsetHours * HOUR,
  }));
  const { refreshClock } = jest.requireActual("../clock.store");
  const { zonePeriodAt } = jest.requireActual("@/lib/core/calendar/zones");
  return (timeZone) => {
    refreshClock();
    return 12 + zonePeriodAt(timeZone, Date.now()).offsetMs / HOUR;
  };
}

test("a phone that knows a newer law for its zone wins", () => {
  expect(launch(2)("Europe/Berlin")).toBe(14);
});

test("after a flight, the offset that the engine started with is not taken for the new zone's law", () => {
  const hourIn = launch(1);
  device.timeZone = "Asia/Tokyo";
  expect(hourIn("Asia/Tokyo")).toBe(21);
});

test("a law from before the flight is dropped, since the engine may by then give the new zone's offsets", () => {
  const hourIn = launch(2);
  device.timeZone = "Asia/Tokyo";
  expect([hourIn("Asia/Tokyo"), hourIn("Europe/Berlin")]).toEqual([21, 13]);
});
