import * as fc from "fast-check";
import { isTimeZone } from "@/lib/core/calendar/zones";
import type { Language } from "@/types/settings";
import { readTownList } from "@test/townList";
import { openCityTable } from "../cityTable";
import { findZones } from "../zoneQueries";

const table = openCityTable(readTownList());

const zones = (query: string, language: Language) =>
  findZones(table, query, language).map(({ timeZone }) => timeZone);

test.each<[string, Language, string]>([
  ["Beijing", "en", "Asia/Shanghai"],
  ["beijing time", "en", "Asia/Shanghai"],
  ["北京时间", "zh-Hans", "Asia/Shanghai"],
  ["中国", "zh-Hans", "Asia/Shanghai"],
  ["Peking", "de", "Asia/Shanghai"],
  ["Pékin", "fr", "Asia/Shanghai"],
  ["Pechino", "it", "Asia/Shanghai"],
  ["Пекин", "ru", "Asia/Shanghai"],
  ["インド", "ja", "Asia/Kolkata"],
  ["München", "de", "Europe/Berlin"],
  ["  MUNCHEN ", "en", "Europe/Berlin"],
  ["Mumbai", "fr", "Asia/Kolkata"],
  ["Inde", "fr", "Asia/Kolkata"],
  ["Япония", "ru", "Asia/Tokyo"],
  ["Япония", "en", "Asia/Tokyo"],
  ["Южная Корея", "ru", "Asia/Seoul"],
  ["どいつ", "ja", "Europe/Berlin"],
  ["香港", "zh-Hans", "Asia/Hong_Kong"],
  ["Hong Kong", "en", "Asia/Hong_Kong"],
  ["espana", "es", "Europe/Madrid"],
  ["Svizzera", "it", "Europe/Zurich"],
  ["USA", "de", "America/New_York"],
  ["England", "en", "Europe/London"],
  ["Portland, Maine", "en", "America/New_York"],
  ["Europe/Kyiv", "en", "Europe/Kyiv"],
  ["America/Los_Angeles", "en", "America/Los_Angeles"],
  ["Asia/Urumqi", "en", "Asia/Urumqi"],
  ["EST", "en", "America/New_York"],
  ["pst", "en", "America/Los_Angeles"],
  ["Eastern", "en", "America/New_York"],
  ["Pacific Standard Time", "en", "America/Los_Angeles"],
  ["US/Central", "en", "America/Chicago"],
  ["California", "en", "America/Los_Angeles"],
  ["Queensland", "en", "Australia/Brisbane"],
  ["Washington", "en", "America/New_York"],
  ["MESZ", "en", "Europe/Berlin"],
  ["Mitteleuropäische Zeit", "en", "Europe/Berlin"],
  ["МСК", "en", "Europe/Moscow"],
  ["日本標準時", "en", "Asia/Tokyo"],
  ["Hanoi", "en", "Asia/Hanoi"],
])("%s in %s leads with %s", (query, language, zone) => {
  expect(zones(query, language)[0]).toBe(zone);
});

test("a country with several zones lists each of them", () => {
  expect(zones("Россия", "ru")).toEqual(
    expect.arrayContaining(["Europe/Kaliningrad", "Europe/Moscow", "Asia/Novosibirsk", "Asia/Anadyr"]),
  );
  expect(zones("United States", "en")).toEqual(
    expect.arrayContaining(["America/Chicago", "America/Phoenix", "America/Anchorage", "Pacific/Honolulu"]),
  );
});

test("a name with several meanings lists each of them", () => {
  expect(zones("CST", "en")).toEqual(expect.arrayContaining(["America/Chicago", "Asia/Shanghai"]));
  expect(zones("Texas", "en").slice(0, 2)).toEqual(["America/Chicago", "America/Denver"]);
  expect(zones("Washington", "en")).toContain("America/Los_Angeles");
});

test("the start of a country's name finds it", () => {
  expect(zones("Neusee", "de")).toContain("Pacific/Auckland");
});

test("a match carries no coordinates, since it is open to the free edition", () => {
  expect(findZones(table, "Chengdu", "de")[0]).toEqual({
    name: "Chengdu, Sichuan",
    country: "China",
    timeZone: "Asia/Shanghai",
  });
});

test("any text gives only zones that the calendar knows", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ maxLength: 4 }), fc.string({ unit: "binary" })), (query) => {
      expect(zones(query, "en").filter((zone) => !isTimeZone(zone))).toEqual([]);
    }),
  );
});
