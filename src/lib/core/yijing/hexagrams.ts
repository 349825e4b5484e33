/** The 64 hexagrams, and those that belong to a channel or a month. */
import table from "../../../constants/data/hexagrams.json";
import { TRIGRAMS } from "../../../constants/tradition";
import type { ChannelId, TrigramId } from "../../../types/channel";
import type { Hexagram } from "../../../types/hexagram";
import { mod, range } from "../arithmetic";

export const HEXAGRAMS: readonly Hexagram[] = table;

export const LINE_COUNT = 6;

/** Interior–exterior partners share a trigram. */
const CHANNEL_TRIGRAMS: Readonly<Record<ChannelId, TrigramId>> = {
  LU: "dui",
  LI: "dui",
  ST: "gen",
  SP: "gen",
  HT: "li",
  SI: "li",
  BL: "kan",
  KI: "kan",
  PC: "zhen",
  SJ: "zhen",
  GB: "xun",
  LR: "xun",
};

export function hexagramOf(number: number): Hexagram {
  const hexagram = HEXAGRAMS[number - 1];
  if (!hexagram) throw new RangeError(`Not a King Wen number: ${number}`);
  return hexagram;
}

function withLines(wanted: readonly boolean[]): Hexagram {
  return HEXAGRAMS.filter(({ lines }) => lines.every((yang, index) => yang === wanted[index]))[0];
}

/** The channel's trigram doubled. This is our convention: no published table could be confirmed. */
export function defaultChannelHexagram(channel: ChannelId): Hexagram {
  const { lines } = TRIGRAMS[CHANNEL_TRIGRAMS[channel]];
  return withLines(Array.from(lines + lines, (line) => line === "1"));
}

/** 十二消息卦: yang enters from the bottom, a line a month, from the Zi month; yin from the Wu month. */
export function monthHexagram(branch: number): Hexagram {
  return withLines(range(LINE_COUNT).map((index) => mod(branch - index, 12) < LINE_COUNT));
}

/** Three yang and three yin lines, as twenty hexagrams have. */
export function isBalanced({ lines }: Hexagram): boolean {
  return lines.filter(Boolean).length === LINE_COUNT / 2;
}
