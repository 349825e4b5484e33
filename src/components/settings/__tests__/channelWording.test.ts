import * as fc from "fast-check";
import { LANGUAGES } from "@/constants/choices";
import { i18n, switchLanguage } from "@/lib/i18n";
import { CHANNEL_NAMES } from "@/lib/persistence/recordTypes";
import type { ChannelId } from "@/types/channel";
import type { Language } from "@/types/settings";
import { clashingChannels, parseWording, channelReadingAlike } from "../channelWording";

function abbreviationsIn(language: Language) {
  switchLanguage(language);
  return (channel: ChannelId) => i18n.getFixedT(language)(`terms.channel.abbr.${channel}`);
}

test.each([
  [" LUN ", { value: "LUN" }],
  ["\u200eLUNGS\u200b\n", { value: "LUNGS" }],
  ["Du\u0308nnd", { value: "Dünnd" }],
  ["手太阴肺经", { value: "手太阴肺经" }],
  ["𠮷𠮷𠮷𠮷𠮷", { value: "𠮷𠮷𠮷𠮷𠮷" }],
  ["{{x}}", { value: "{{x}}" }],
  ["", { cause: "empty" }],
  ["\u3000\u200b ", { cause: "empty" }],
  ["LUNGEN", { cause: "tooLong" }],
])("the abbreviation %j reads as %j", (typed, parsed) => {
  expect(parseWording("abbr", typed)).toEqual(parsed);
});

test("a name has up to thirty characters", () => {
  expect(parseWording("name", "я".repeat(30)).value).toHaveLength(30);
  expect(parseWording("name", "я".repeat(31)).cause).toBe("tooLong");
});

test("whatever the form accepts, storage accepts", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 8 }), (typed) => {
      const [name, abbr] = [parseWording("name", typed).value, parseWording("abbr", typed).value];
      fc.pre(name !== undefined && abbr !== undefined);
      expect(CHANNEL_NAMES.isEntry({ channelId: "LU", name, abbr })).toBe(true);
    }),
  );
});

test.each<[Language, string, ChannelId | undefined]>([
  ["en", "LI", "LI"],
  ["en", "li", "LI"],
  ["en", "L.I.", "LI"],
  ["ja", "ＬＩ", "LI"],
  ["ru", "С", "HT"],
  ["ru", "МС", "PC"],
  ["de", "Du", undefined],
  ["en", "LU", undefined],
  ["en", "LIV", undefined],
])("in %s, the Lung as %s would read like %s", (language, abbr, rival) => {
  expect(channelReadingAlike("LU", abbr, abbreviationsIn(language))).toBe(rival);
});

test.each(LANGUAGES)("no two of the abbreviations of %s read alike", (language) => {
  expect(clashingChannels(abbreviationsIn(language))).toEqual([]);
});
