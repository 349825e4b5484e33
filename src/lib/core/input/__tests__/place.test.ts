import { isZoneInDoubt, placeOfTown, townOf, withZone } from "../place";

const CHENGDU = placeOfTown({ name: "Chengdu", lat: 30.67, lng: 104.07, timezone: "Asia/Shanghai" }, ",");

test("a town and its longitude go when its zone does, and only then", () => {
  expect(withZone(CHENGDU, "Asia/Tokyo")).toEqual({ timeZone: "Asia/Tokyo", longitude: "", town: null });
  expect(withZone(CHENGDU, "Asia/Shanghai")).toMatchObject({
    longitude: "104,07",
    town: { name: "Chengdu" },
  });
});

test.each([null, CHENGDU.town])("a longitude of the user's own outlasts a change of zone", (town) => {
  expect(withZone({ ...CHENGDU, town, longitude: "139.7" }, "Asia/Tokyo")).toEqual({
    timeZone: "Asia/Tokyo",
    longitude: "139.7",
    town: null,
  });
});

test.each([
  ["104°10′", "Chengdu", false],
  ["105.5", undefined, false],
  ["13.4", undefined, true],
  ["-104.07", undefined, true],
  ["", undefined, false],
])("at %j the name is %s, and the zone in doubt: %s", (longitude, name, inDoubt) => {
  const place = { ...CHENGDU, longitude };
  expect([townOf(place)?.name, isZoneInDoubt(place)]).toEqual([name, inDoubt]);
});

test("a town reaches across the 180th meridian", () => {
  const place = placeOfTown({ name: "Waiyevo", lat: -16.79, lng: -179.98, timezone: "Pacific/Fiji" });
  expect(townOf({ ...place, longitude: "179.99" })?.name).toBe("Waiyevo");
});
