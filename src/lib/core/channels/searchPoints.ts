import type { ChannelId, Point, PointCode } from "../../../types/channel";
import { cached } from "../cached";
import { fold } from "../input/fold";
import { INVISIBLE } from "../input/invisible";
import type { Parsed } from "../input/typed";
import { POINTS } from "./points";

/** Room for the longest channel name and a point's number. */
export const POINT_QUERY_LIMIT = 40;

/** What other books call the channels. */
const OTHER_CODES: Readonly<Record<ChannelId, readonly string[]>> = {
  LU: ["l"],
  LI: ["co"],
  ST: ["s"],
  SP: [],
  HT: ["h", "he"],
  SI: [],
  BL: ["b", "ub"],
  KI: ["k", "kd", "kid"],
  PC: ["p", "pe", "per", "hc"],
  SJ: ["te", "tw", "tb", "th"],
  GB: ["g"],
  LR: ["liv", "lv"],
};

/** Each Simplified character of the names, followed by its Traditional, Japanese and variant forms. */
const CHARACTER_FORMS =
  "泽澤沢 缺欠 经經経 渊淵 鱼魚 际際 阳陽 间間 溪谿渓 历歷歴 温溫 丰豐豊 冲衝沖 陷陥 内內 厉厲 兑兌 隐隱隠 孙孫 机機 阴陰 极極 灵靈霊 里裏裡 郄郤隙 门門 后後 谷穀 养養 听聽聴 宫宮 飞飛 扬揚 昆崑 仑崙侖 脉脈 涌湧 钟鐘鍾 复復 步歩 关關関 劳勞労 沟溝 会會 丝絲糸 辅輔 临臨 侠俠 窍竅";

const SIMPLIFIED = new Map(
  CHARACTER_FORMS.split(" ").flatMap(([simple, ...others]) =>
    others.map((other) => [other, simple] as const),
  ),
);

/** Text as it is compared: folded, without gaps, and in Simplified characters. */
function keyOf(text: string): string {
  return [...fold(text.replace(INVISIBLE, "")).replace(/[ ー−。]/g, "")]
    .map((sign) => SIMPLIFIED.get(sign) ?? sign)
    .join("");
}

const namesOf = cached(({ pinyin, hanzi, kanji, kana }: Point) => [pinyin, hanzi, kanji, kana].map(keyOf));

/** "lu7", "lu07", and "7lu" as French and Spanish books have it. */
const codesOf = (channel: string, number: number): string[] => [
  `${channel}${number}`,
  `${channel}0${number}`,
  `${number}${channel}`,
];

/** The user's wording of the channels. */
export interface ChannelWords {
  readonly abbr: (channel: ChannelId) => string;
  readonly name: (channel: ChannelId) => string;
}

/** The first kind of match that holds, the best kind being 0; or −1. */
function rankOf(point: Point, query: string, abbr: string, channelName: string): number {
  const { channelId, number } = point;
  const names = namesOf(point);
  const standard = channelId.toLowerCase();
  const channels = [abbr, standard, channelName, ...OTHER_CODES[channelId]];
  const codes = channels.flatMap((channel) => codesOf(channel, number));
  // Tone numbers, as in "lie4que1", and the word for a point after its name.
  const asName = query.replace(/([a-z])[1-5](?!\d)/g, "$1").replace(/穴$/, "");
  const mayBeInside = query.length > 3 || /[^ -~]/.test(query);
  return [
    codesOf(abbr, number).includes(query),
    codes.includes(query) || names.includes(asName),
    names.some((name) => query.includes(name) && codes.includes(query.replace(name, ""))),
    abbr === query,
    channels.includes(query),
    [abbr, standard, channelName].some((channel) => `${channel}${number}`.startsWith(query)),
    names.some((name) => name.startsWith(query)),
    query === String(number) || (mayBeInside && names.some((name) => name.includes(query))),
  ].indexOf(true);
}

/** The points that a code, a name or the start of either may mean, the likeliest first. Null for a blank query. */
export function searchPoints(text: string, words: ChannelWords): Parsed<PointCode[], "tooLong"> | null {
  if (text.length > POINT_QUERY_LIMIT) return { cause: "tooLong" };
  const query = keyOf(text);
  if (query === "") return null;
  const keysOf = cached(
    (channel: ChannelId) => [keyOf(words.abbr(channel)), keyOf(words.name(channel))] as const,
  );
  const value = POINTS.map((point, index) => ({
    point,
    index,
    rank: rankOf(point, query, ...keysOf(point.channelId)),
  }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank || a.index - b.index)
    .map(({ point }) => point.code);
  return { value };
}
