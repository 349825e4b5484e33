import * as fc from "fast-check";
import { LANGUAGES } from "@/constants/choices";
import { isTimeZone } from "@/lib/core/calendar/zones";
import { fold } from "@/lib/core/input/fold";
import { readTownList } from "@test/townList";
import { findCities as search } from "../cityQueries";
import { areaAt, lineAt, openCityTable, placeAt } from "../cityTable";
import { distanceKm } from "../locateFix";
import { townWording } from "../townWording";

const table = openCityTable(readTownList());
const findCities = (query, language) => search(table, query, language);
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
  ["Sedona", -111.8, "America/Phoenix"],
  ["Byron Bay", 153.6, "Australia/Sydney"],
  ["Glastonbury in England", -2.7, "Europe/London"],
  ["Glastonbury, Somerset, UK", -2.7, "Europe/London"],
  ["Austin, Texas, USA", -97.7, "America/Chicago"],
  ["Victoria BC", -123.4, "America/Vancouver"],
  ["Perth WA", 115.9, "Australia/Perth"],
  ["广东省深圳市", 114.1, "Asia/Shanghai"],
  ["四川成都", 104.1, "Asia/Shanghai"],
  ["海淀区", 116.3, "Asia/Shanghai"],
  ["北京朝阳", 116.4, "Asia/Shanghai"],
  ["深圳南山区科技园", 113.9, "Asia/Shanghai"],
  ["上海市南京路", 121.5, "Asia/Shanghai"],
  ["天河区", 113.3, "Asia/Shanghai"],
  ["吉林省长春市", 125.3, "Asia/Shanghai"],
  ["神奈川県横浜市", 139.6, "Asia/Tokyo"],
  ["〒231-0023 神奈川県横浜市中区山下町1", 139.6, "Asia/Tokyo"],
  ["福島県郡山市", 140.4, "Asia/Tokyo"],
  ["大阪府", 135.5, "Asia/Tokyo"],
  ["さいたま", 139.6, "Asia/Tokyo"],
  ["つくば", 140.1, "Asia/Tokyo"],
  ["こうべ", 135.2, "Asia/Tokyo"],
  ["г. Москва", 37.6, "Europe/Moscow"],
  ["Россия, Московская обл., г. Подольск", 37.5, "Europe/Moscow"],
  ["10115 Berlin", 13.4, "Europe/Berlin"],
  ["20121 Milano (MI)", 9.2, "Europe/Rome"],
  ["12 Washington Street, Boston, MA 02108", -71.1, "America/New_York"],
  ["Ft Worth", -97.3, "America/Chicago"],
  ["Saint Louis MO", -90.2, "America/Chicago"],
  ["Frankfurt a. M.", 8.7, "Europe/Berlin"],
  ["Hanoi", 105.8, "Asia/Hanoi"],
  ["Haiphong", 106.7, "Asia/Hanoi"],
  ["Huế", 107.6, "Asia/Ho_Chi_Minh"],
])("%j is at %p° in %s", (query, longitude, timezone) => {
  expect(best(query)).toMatchObject({ lng: expect.closeTo(longitude, 0), timezone });
});

// The seats of government as the cpca package lists them, which is none of our sources.
// Some counties are placed by their middle, and 40 km is under two minutes of solar time.
test.each([
  ["曹县", 34.83, 115.54],
  ["都江堰市", 30.99, 103.65],
  ["雄县", 38.99, 116.11],
  ["峨眉山市", 29.6, 103.48],
  ["香格里拉市", 27.83, 99.7],
  ["乐清市", 28.11, 120.98],
  ["大方县", 27.14, 105.61],
  ["绥德县", 37.5, 110.26],
  ["奎屯市", 44.43, 84.9],
  ["托克托县", 40.28, 111.19],
  ["林周县", 29.89, 91.27],
  ["天河区", 23.12, 113.36],
  ["鼎湖区", 23.16, 112.57],
  ["昭阳区", 27.32, 103.71],
  ["沛县", 34.76, 116.94],
  ["东海县", 34.54, 118.75],
  ["南海区", 23.03, 113.14],
])("%s lies within 40 km of its seat", (query, lat, lng) => {
  expect(distanceKm(best(query), { lat, lng })).toBeLessThan(40);
});

test.each([
  ["Sydney NS", "Sydney, Nova Scotia"],
  ["Victoria, B.C.", "Victoria, British Columbia"],
  ["Bloomington IN", "Bloomington, Indiana"],
  ["Melbourne, Fla.", "Melbourne, Florida"],
  ["Boston, Lincolnshire", "Boston, England"],
  ["Brighton, East Sussex", "Brighton, England"],
  ["Plymouth, Devon", "Plymouth, England"],
  ["Kingston, Surrey", "Kingston upon Thames, England"],
  ["Westport, Co. Mayo", "Westport, Connacht"],
  ["Mérida, Badajoz", "Mérida, Extremadura"],
  ["Valence, Drôme", "Valence, Auvergne"],
  ["Prien", "Prien am Chiemsee"],
  ["Dachau bei München", "Dachau"],
  ["Frankfurt a.d. Oder", "Brandenburg"],
  ["S. Giovanni Rotondo", "San Giovanni Rotondo"],
  ["12 rue de Rome, 13001 Marseille", "Marseille"],
  ["Via Roma 10, Torino", "Torino"],
  ["10 London Road, Brighton", "Brighton"],
  ["Abu Road, India", "Rajasthan"],
  ["Москва проспект Мира 5", "Москва"],
  ["станица Динская", "Динская"],
  ["МО, г. Химки", "Химки"],
  ["河北", "Hebei"],
  ["海南省", "Haikou"],
  ["美国纽约", "New York"],
  ["新北市板橋區", "板橋"],
  ["Tianhe, Guangzhou", "Tianhe, Guangdong"],
])("%j gives %j before any namesake", (query, wording) => {
  expect(townWording(best(query))).toContain(wording);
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

test.each([
  "",
  " , ",
  "|",
  "^|",
  "qqqzzz",
  "Springfield, Japan",
  ".*",
  "Smallville, Texas",
  "Lake District",
  "10115",
])("%j finds nothing", (query) => {
  expect(findCities(query, "en")).toEqual([]);
});

test.each([
  ["München", "de", "München, Bayern"],
  ["münch", "de", "München, Bayern"],
  ["Munich", "en", "Munich, Bavaria"],
  ["Berlin", "en", "Berlin"],
  ["NYC", "en", "New York City, New York"],
  ["chengdu", "zh-Hans", "成都, 四川省"],
  ["よこはま", "ja", "横浜, 神奈川県"],
  ["さがみはら", "ja", "相模原, 神奈川県"],
  ["しぶや", "ja", "渋谷区, 東京都"],
  ["ぬまづ", "ja", "沼津, 静岡県"],
  ["かながわけん よこはまし", "ja", "横浜, 神奈川県"],
  ["千葉県市川市", "ja", "市川市, 千葉県"],
  ["長野県北佐久郡軽井沢町", "ja", "軽井沢町, 長野県"],
  ["guangzhou", "ja", "広州, 広東省"],
])("%j in %s is worded %j", (query, language, wording) => {
  expect(townWording(findCities(query, language)[0])).toBe(wording);
});

test("every area has a known zone and a country in every language", () => {
  const areas = [...table.zoneOfArea.keys()].flatMap((area) =>
    LANGUAGES.map((language) => areaAt(table, area, language)),
  );
  expect(
    areas.filter(({ timezone, country }) => !isTimeZone(timezone) || !/\p{L}{2}/u.test(country)),
  ).toEqual([]);
});

test("the indexes are sorted as names are folded now; if not, run `npm run data:cities`", () => {
  for (const names of [table.townNames, table.areaNames, table.zoneNames]) {
    const keys = [...new Set(names)].map((start) => fold(lineAt(table, start)));
    expect(keys.filter((key, entry) => key < keys[entry - 1])).toEqual([]);
  }
});

test("any place is found by its name, region and country, in any language", () => {
  expect(table.name.length).toBeGreaterThan(52_000);
  fc.assert(
    fc.property(fc.noBias(fc.nat(table.name.length - 1)), fc.constantFrom(...LANGUAGES), (row, language) => {
      const { name, region = "", country, lat, lng } = placeAt(table, row, language);
      expect(findCities(`${name}, ${region}, ${country}`, language)).toContainEqual(
        expect.objectContaining({ lat, lng }),
      );
    }),
    { numRuns: 300 },
  );
});

test("text past the limit is not searched, and another file is not taken for the list", () => {
  expect(findCities("Berlin ".repeat(100_000), "en")).toEqual([]);
  expect(() => openCityTable(readTownList().subarray(0, 5000))).toThrow("not the town list");
});

test("any text gives at most eight usable places", () => {
  const words = fc.constantFrom(
    "St ",
    "San ",
    "WA",
    ", ",
    "York ",
    "10115 ",
    "г. ",
    "省",
    "市",
    "南",
    "山",
    "郡",
    "さ",
  );
  const address = fc.string({ unit: words, maxLength: 12 });
  fc.assert(
    fc.property(fc.oneof(address, fc.string({ maxLength: 4 }), fc.string({ unit: "binary" })), (query) => {
      const places = findCities(query, "de");
      expect(places.length).toBeLessThanOrEqual(8);
      for (const { name } of places) expect(name).toMatch(/^[^|^\n]+$/);
    }),
  );
});
