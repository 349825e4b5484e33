import * as fc from "fast-check";
import expected from "@test/fixtures/hexagrams.json";
import { BRANCHES, CHANNELS } from "@/constants/tradition";
import { changingLines } from "../changingLines";
import { defaultChannelHexagram, hexagramOf, HEXAGRAMS, isBalanced, monthHexagram } from "../hexagrams";

const kingWen: Record<string, { lines: string; zh: string; pinyin: string }> = expected.kingWen;
const PAIRS = ["LU LI", "ST SP", "HT SI", "BL KI", "PC SJ", "GB LR"].map((pair) => pair.split(" "));

test("all 64 hexagrams have their King Wen lines and names", () => {
  const bundled = HEXAGRAMS.map(({ number, lines, hanzi, pinyin }) => [
    number,
    { lines: lines.map(Number).join(""), zh: hanzi, pinyin: pinyin.toLowerCase() },
  ]);
  expect(Object.fromEntries(bundled)).toEqual(kingWen);
});

test("each even hexagram is the one before it upside down, or else its opposite", () => {
  for (let number = 1; number < 64; number += 2) {
    const { lines } = hexagramOf(number);
    const inverted = [...lines].reverse();
    const isSymmetric = inverted.join() === lines.join();
    expect(hexagramOf(number + 1).lines).toEqual(isSymmetric ? lines.map((yang) => !yang) : inverted);
  }
});

test.each([0, 65, 1.5, NaN])("%d is not a hexagram", (number) => {
  expect(() => hexagramOf(number)).toThrow(RangeError);
});

test("the twelve months have their tidal hexagrams", () => {
  const months = BRANCHES.map(({ pinyin }, branch) => [pinyin.toLowerCase(), monthHexagram(branch).number]);
  expect(Object.fromEntries(months)).toEqual(expected.monthHexagram);
});

test("a channel starts with its trigram doubled", () => {
  const channels = CHANNELS.map((channel) => [channel, defaultChannelHexagram(channel).number]);
  expect(Object.fromEntries(channels)).toEqual(expected.provisionalChannelHexagram);
});

test("twenty hexagrams are balanced", () => {
  expect(HEXAGRAMS.filter(isBalanced).map(({ number }) => number)).toEqual(expected.provisionalFavourable);
});

test.each(CHANNELS)("from all yang to all yin, %s gives its six line points", (channel) => {
  const points = changingLines(channel, hexagramOf(1), hexagramOf(2)).map(({ point }) => point);
  expect(points).toEqual(expected.linePoints[channel]);
});

test("the Lung's 58 against 11 differs on lines 3, 4 and 5", () => {
  expect(changingLines("LU", hexagramOf(58), hexagramOf(11))).toEqual([
    { line: 3, point: "LU9", partnerPoint: "LI3" },
    { line: 4, point: "LU7", partnerPoint: "LI4" },
    { line: 5, point: "LU8", partnerPoint: "LI5" },
  ]);
});

test("for any two hexagrams, the points are those of the differing lines, on the channel and its partner", () => {
  const linePoints: Record<string, string[]> = expected.linePoints;
  const number = fc.integer({ min: 1, max: 64 });
  fc.assert(
    fc.property(fc.constantFrom(...CHANNELS), number, number, (channel, own, target) => {
      const [partner] = PAIRS.find((pair) => pair.includes(channel))!.filter((id) => id !== channel);
      const wanted = [0, 1, 2, 3, 4, 5]
        .filter((at) => kingWen[own].lines[at] !== kingWen[target].lines[at])
        .map((at) => ({
          line: at + 1,
          point: linePoints[channel][at],
          partnerPoint: linePoints[partner][at],
        }));
      expect(changingLines(channel, hexagramOf(own), hexagramOf(target))).toEqual(wanted);
    }),
    { numRuns: 500 },
  );
});
