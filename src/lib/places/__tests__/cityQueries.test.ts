import * as fc from "fast-check";
import { LANGUAGES } from "@/constants/choices";
import { isTimeZone } from "@/lib/core/calendar/zones";
import { findCities, findNearestCity } from "../cityQueries";
import { cityTable, placeAt } from "../cityTable";
import { countryName } from "../countries";

const best = (query: string) => findCities(query, "en")[0];

test.each([
  ["München", 11.6, "Europe/Berlin"],
  ["MUNCHEN", 11.6, "Europe/Berlin"],
  ["muenchen", 11.6, "Europe/Berlin"],
  ["Москва", 37.6, "Europe/Moscow"],
  ["нью йорк", -74, "America/New_York"],
  ["東京", 139.7, "Asia/Tokyo"],
  ["ﾛﾝﾄﾞﾝ", -0.1, "Europe/London"],
  ["成都", 104.1, "Asia/Shanghai"],
  ["sao paulo", -46.6, "America/Sao_Paulo"],
  ["Ürümqi", 87.6, "Asia/Shanghai"],
  ["berl", 13.4, "Europe/Berlin"],
  ["Bern", 7.4, "Europe/Zurich"],
  ["York", -1.1, "Europe/London"],
  ["Paris", 2.3, "Europe/Paris"],
  ["paris texas", -95.6, "America/Chicago"],
  ["Springfield, IL", -89.6, "America/Chicago"],
  ["London, Canada", -81.2, "America/Toronto"],
])("%j is at %p° in %s", (query, longitude, timezone) => {
  expect(best(query)).toMatchObject({ lng: expect.closeTo(longitude, 0), timezone });
});

test("the Springfields are told apart, the largest first", () => {
  const regions = findCities("springfield", "en")
    .filter(({ name, country }) => name === "Springfield" && country === "United States")
    .map(({ region }) => region);
  expect(regions.slice(0, 3)).toEqual(["Missouri", "Massachusetts", "Illinois"]);
  expect(new Set(regions).size).toBe(regions.length);
});

test("a match is named in the script of the query, and its country in the app's language", () => {
  expect(findCities("моск", "ru")[0]).toMatchObject({ name: "Москва", country: "Россия" });
  expect(findCities("koln", "ja")[0]).toMatchObject({ name: "Köln", country: "ドイツ" });
});

test.each(["", " , ", "|", "^|", "qqqzzz", "Springfield, Japan", ".*"])("%j finds nothing", (query) => {
  expect(findCities(query, "en")).toEqual([]);
});

test("every area has a known zone and a country in every language", () => {
  for (const [zone, country] of cityTable().data.areas) {
    expect(isTimeZone(zone)).toBe(true);
    for (const language of LANGUAGES) expect(countryName(country, language)).toMatch(/\p{L}{2}/u);
  }
});

test("any place is found by its name", () => {
  const { names, latin, others } = cityTable();
  const count = names.starts.length - 1;
  expect(count).toBeGreaterThan(26_000);
  expect([latin.starts.length, others.starts.length]).toEqual([count + 1, count + 1]);
  fc.assert(
    fc.property(fc.noBias(fc.nat(count - 1)), (row) => {
      const place = placeAt(row, "en");
      const query = `${place.name}, ${place.region ?? place.country}`;
      const found = [...findCities(place.name, "en"), ...findCities(query, "en")];
      expect(found).toContainEqual(expect.objectContaining({ lat: place.lat, lng: place.lng }));
    }),
  );
});

test("any text gives at most ten usable places", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ maxLength: 4 }), fc.string({ unit: "binary" })), (query) => {
      const places = findCities(query, "de");
      expect(places.length).toBeLessThanOrEqual(10);
      for (const { name } of places) expect(name).toMatch(/^[^|^\n]+$/);
    }),
  );
});

test.each([
  ["the Alps", 47.42, 10.98, "Europe/Berlin"],
  ["Sedona", 34.87, -111.76, "America/Phoenix"],
  ["Kiritimati", 1.87, -157.43, "Pacific/Kiritimati"],
  ["Taveuni, across the 180th meridian", -16.8, -179.97, "Pacific/Fiji"],
])("a position in %s takes the nearest town's zone", (_, lat, lng, timezone) => {
  expect(findNearestCity({ lat, lng }, "en").place.timezone).toBe(timezone);
});
