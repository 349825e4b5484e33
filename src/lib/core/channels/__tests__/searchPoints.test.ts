import * as fc from "fast-check";
import { Converter } from "opencc-js";
import { isPointCode, POINTS } from "../points";
import { POINT_QUERY_LIMIT, searchPoints } from "../searchPoints";

const wordsWith = (abbrs = {}) => ({
  abbr: (id) => abbrs[id] ?? id,
  name: (id) => ({ LU: "Lung", LI: "Large Intestine" })[id] ?? id,
});
const find = (query, abbrs?) => searchPoints(query, wordsWith(abbrs)).value;
const SEEDED = { seed: 106, numRuns: 150 };

test.each(
  Object.entries({
    LU7: "LU7|lu 7|Lu-7|LU.07|ＬＵ７|LUー7|L\u2060U7|7 LU|Lung 7|lieque|Lièquē|lie que|lie4que1|列缺|列欠|列缺穴|れっけつ|レッケツ|ﾚｯｹﾂ|LU7 Lièquē|列缺 LU7",
    SJ5: "TE5|TW5|TB 5|外關|外関",
    LR3: "LIV3|Lv 3|太衝|太沖",
    KI3: "KID3|K3|太谿|太渓",
    BL60: "UB60|B-60|崑崙",
    PC6: "P6|nei guan",
    ST36: "sanli|三里|36",
  }).flatMap(([code, queries]) => queries.split("|").map((query) => [query, code])),
)("%j finds %s first", (query, code) => {
  expect(find(query)[0]).toBe(code);
});

test("every point is found by each of its names, Traditional forms included", () => {
  const traditional = ["t", "tw", "hk"].map((to) => Converter({ from: "cn", to }));
  const missed = POINTS.flatMap(({ code, pinyin, hanzi, kanji, kana }) =>
    [...new Set([code, pinyin, hanzi, kanji, kana, ...traditional.map((convert) => convert(hanzi))])].filter(
      (name) => !find(name).includes(code),
    ),
  );
  expect(missed).toEqual([]);
});

test("a whole code comes before those that start with it, and namesakes are all shown", () => {
  expect(find("lu1")).toEqual(["LU1", "LU10", "LU11"]);
  expect(find("しょうかい")).toEqual(["HT3", "SI8", "KI6"]);
  expect(find("lung")).toEqual(["LU1", "LU5", "LU6", "LU7", "LU8", "LU9", "LU10", "LU11"]);
});

test("the user's own abbreviation comes before other books'", () => {
  expect(find("P6", { LU: "P", PC: "MC" })).toEqual(["LU6", "PC6"]);
  expect(find("3E 5", { SJ: "3E" })).toEqual(["SJ5"]);
  expect(find("du3", { SI: "Dü" })).toEqual(["SI3"]);
  expect(find("M1-7", { LU: "M1" })).toEqual(["LU7"]);
});

test("a point that the app lacks is not taken for another", () => {
  expect(["SP6", "GB20", "DU20", "LU2", ".*", "constructor"].flatMap((query) => find(query))).toEqual([]);
});

test("a blank query is no search, and a long one is refused", () => {
  expect(searchPoints(" \u200b", wordsWith())).toBeNull();
  expect(find("x".repeat(POINT_QUERY_LIMIT))).toEqual([]);
  expect(searchPoints("x".repeat(POINT_QUERY_LIMIT + 1), wordsWith())).toEqual({ cause: "tooLong" });
});

test("case, width and separators make no difference to a code", () => {
  const gap = fc.constantFrom("", " ", "-", ".", "_", "\u3000", "–", "\u00a0", "\u200b");
  const widen = (text) => text.replace(/\w/g, (sign) => String.fromCharCode(sign.charCodeAt(0) + 0xfee0));
  const style = fc.constantFrom(String, widen, (text) => text.toLowerCase());
  fc.assert(
    fc.property(
      fc.constantFrom(...POINTS),
      gap,
      gap,
      style,
      ({ code, channelId, number }, inner, outer, restyle) => {
        expect(find(restyle(outer + channelId + inner + number + outer))[0]).toBe(code);
      },
    ),
    SEEDED,
  );
});

test("any text, under any abbreviation, gives distinct points or a refusal", () => {
  const text = fc.oneof(fc.string({ unit: "binary", maxLength: 50 }), fc.string({ maxLength: 3 }));
  fc.assert(
    fc.property(text, text, (query, abbr) => {
      const { value = [], cause } = searchPoints(query, wordsWith({ LU: abbr })) ?? {};
      expect(cause).toBe(query.length > POINT_QUERY_LIMIT ? "tooLong" : undefined);
      expect([...new Set(value)].filter(isPointCode)).toEqual(value);
    }),
    SEEDED,
  );
});
