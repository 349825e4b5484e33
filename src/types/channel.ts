import type { CHANNELS, ELEMENTS, SHU_RANKS, TRIGRAMS, VESSELS } from "../constants/tradition";

export type Element = (typeof ELEMENTS)[number];
export type ChannelId = (typeof CHANNELS)[number];
export type ShuRank = (typeof SHU_RANKS)[number];
export type VesselId = (typeof VESSELS)[number];
export type TrigramId = keyof typeof TRIGRAMS;
export type Polarity = "yin" | "yang";
export type Division = "taiyin" | "shaoyin" | "jueyin" | "taiyang" | "shaoyang" | "yangming";

/** Such as "LU7". An identity, never shown as it is: users may rename the channel. */
export type PointCode = `${ChannelId}${number}`;

export type PointRole = ShuRank | "source" | "connecting" | "cleft" | "entry" | "exit" | "confluent";

export interface Channel {
  readonly id: ChannelId;
  readonly element: Element;
  readonly polarity: Polarity;
  readonly limb: "hand" | "foot";
  readonly division: Division;
}

export interface Point {
  readonly code: PointCode;
  readonly channelId: ChannelId;
  readonly number: number;
  readonly roles: readonly PointRole[];
  /** Only the five transporting points have one. */
  readonly element: Element | null;
  readonly hanzi: string;
  readonly pinyin: string;
  /** The name as Japanese textbooks write and read it. */
  readonly kanji: string;
  readonly kana: string;
}

/** A confluent point's extraordinary vessel and the point that it is paired with. */
export interface Confluence {
  readonly vessel: VesselId;
  readonly partner: PointCode;
}

/** The user's own wording for a channel. Whatever is absent follows the language. */
export interface ChannelName {
  readonly channelId: ChannelId;
  readonly name?: string;
  readonly abbr?: string;
}
