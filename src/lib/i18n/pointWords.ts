/** The one place where a point is worded. */
import { HAN_LANGUAGES } from "@/constants/choices";
import { pointOf } from "@/lib/core/channels/points";
import type { ChannelId, PointCode } from "@/types/channel";
import type { Language } from "@/types/settings";

export interface PointWords {
  /** Under the channel's abbreviation, such as "LU7" or "Di4". No line breaks inside it. */
  readonly code: string;
  /** "Lièquē", or the name in the reader's characters. */
  readonly name: string;
  /** Shown where there is room: the characters beside pinyin, the kana in Japanese, nothing in Chinese. */
  readonly gloss: string;
  /** Readers of Chinese and Japanese know a point by its name. */
  readonly nameLeads: boolean;
  /** The code or the name: what comes first, and what stands alone where only one fits. */
  readonly lead: string;
  /** Both, in the reader's order: "LU7 Lièquē" or "列缺 LU7". */
  readonly both: string;
}

const WORD_JOINER = "\u2060";
/** A line may break after these: dashes, slashes and East Asian characters. */
const BREAKS_AFTER = /[-/\u2010-\u2014\u2e80-\u9fff\uac00-\ud7af\uff00-\uffef]/g;

function codeUnder(abbr: string, number: number): string {
  // "M1" and point 1 must not read as "M11".
  const code = /[\d０-９]$/.test(abbr) ? `${abbr}-${number}` : `${abbr}${number}`;
  return code.replaceAll(" ", "\u00a0").replace(BREAKS_AFTER, `$&${WORD_JOINER}`);
}

export function wordPoint(
  id: PointCode,
  language: Language,
  abbrOf: (channel: ChannelId) => string,
): PointWords {
  const { channelId, number, hanzi, pinyin, kanji, kana } = pointOf(id);
  const code = codeUnder(abbrOf(channelId), number);
  const nameLeads = HAN_LANGUAGES.includes(language);
  const [name, gloss] = language === "ja" ? [kanji, kana] : nameLeads ? [hanzi, ""] : [pinyin, hanzi];
  const [lead, second] = nameLeads ? [name, code] : [code, name];
  return { code, name, gloss, nameLeads, lead, both: `${lead} ${second}` };
}
