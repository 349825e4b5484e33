import { formatIn } from "../format";
import { wordPoint } from "../pointWords";

test.each([
  ["en", "GB41", "GB41 Zúlínqì", "足临泣"],
  ["ja", "足臨泣", "足臨泣 GB41", "あしりんきゅう"],
  ["zh-Hans", "足临泣", "足临泣 GB41", ""],
])("in %s a point is %s, or with room %s", (language, lead, both, gloss) => {
  expect(wordPoint("GB41", language, String)).toMatchObject({ lead, both, gloss });
});

test.each([
  ["LUNG", "LUNG10"],
  ["M1", "M1-\u206010"],
  ["L u", "L\u00a0u10"],
  ["肺经", "肺\u2060经\u206010"],
])("under the abbreviation %s, a code offers no place to break the line", (abbr, code) => {
  expect(wordPoint("LU10", "en", () => abbr).code).toBe(code);
});

test("Russian has Cyrillic pillars, and May in the case that its place needs", () => {
  const format = formatIn("ru");
  expect([
    format.pillar({ index: 0, stem: 0, branch: 0 }),
    format.shortMonths[4],
    format.date(120, "dayMonth"),
  ]).toEqual(["Цзя-Цзы", "май", "1 мая"]);
});

test.each([
  ["en", "2020, leap month 4, day 23"],
  ["ja", "2020年閏4月23日"],
  ["zh-Hans", "2020年闰四月廿三"],
])("a lunar date in %s", (language, text) => {
  expect(
    formatIn(language).lunarDate({ year: 2020, month: 4, leap: true, day: 23 }).replace(/\s/g, " "),
  ).toBe(text);
});
