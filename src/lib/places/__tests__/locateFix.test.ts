import { readTownList } from "@test/townList";
import { openCityTable } from "../cityTable";
import { locateFix } from "../locateFix";

const table = openCityTable(readTownList());
const locate = (lat, lng, deviceZone, now = "2027-07-10") =>
  locateFix(table, { lat, lng }, { deviceZone, nowMs: Date.parse(now) }, "en");

test.each([
  ["the Guadiana", 37.19, -7.42, "Europe/Lisbon"],
  ["the Guadiana", 37.19, -7.42, "Europe/Madrid"],
  ["the Torne", 65.84, 24.13, "Europe/Stockholm"],
  ["the Torne", 65.84, 24.13, "Europe/Helsinki"],
  ["the Bug", 52.07, 23.62, "Europe/Warsaw"],
  ["the Bug", 52.07, 23.62, "Europe/Minsk"],
  ["the Colorado", 35.16, -114.57, "America/Phoenix"],
  ["the Colorado", 35.16, -114.57, "America/Los_Angeles"],
  ["Kiritimati", 1.87, -157.43, "Pacific/Kiritimati"],
  ["Taveuni, across the 180th meridian", -16.8, -179.97, "Pacific/Fiji"],
])("a fix at %s (%p, %p) stays on the clock of a device in %s", (_, lat, lng, timezone) => {
  for (const now of ["2027-01-10", "2027-07-10"]) {
    expect(locate(lat, lng, timezone, now)).toMatchObject({
      town: { lat, lng, timezone },
      isOnDeviceClock: true,
    });
  }
});

test("a traveller's device is not taken at its word, and a far town lends no name", () => {
  expect(locate(38.72, -9.14, "Europe/Berlin")).toMatchObject({
    town: { name: "Lisbon", timezone: "Europe/Lisbon" },
    isOnDeviceClock: false,
  });
  expect(locate(30, -40, "Europe/Berlin")).toMatchObject({ town: { name: null }, isOnDeviceClock: false });
});
