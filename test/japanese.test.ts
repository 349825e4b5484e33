import { HEXAGRAMS } from "@/lib/core/yijing/hexagrams";
import { POINTS } from "@/lib/core/channels/points";
import { CATALOGUES } from "@/lib/i18n/catalogues";
import { formatIn } from "@/lib/i18n/format";
import { wordPoint } from "@/lib/i18n/pointWords";
import { notJapanese, simplifiedOnly } from "./japanese";

test("the check refuses pinyin and Simplified characters, and passes Japanese forms", () => {
  expect(notJapanese("GB41 Zúlínqì 足临泣 Wu-Zi 兑")).toEqual(["Zúlínqì", "Wu", "Zi", "临", "兑"]);
  expect(notJapanese("足臨泣 GB41 あしりんきゅう 戊子 兌 医学 陰蹻脈")).toEqual([]);
});

test("no Japanese text, point or hexagram has a Simplified character", () => {
  const points = POINTS.map(({ code }) => wordPoint(code, "ja", String));
  const all = JSON.stringify([CATALOGUES.ja(), points, HEXAGRAMS.map(formatIn("ja").hexagram)]);
  // The list of languages has each in its own words.
  expect(simplifiedOnly(all.replace("简体中文", ""))).toEqual([]);
});
