import type { PointCode } from "./channel";

export interface Hexagram {
  /** In the King Wen order, 1–64. */
  readonly number: number;
  /** Six, from the bottom; true is yang. */
  readonly lines: readonly boolean[];
  readonly hanzi: string;
  readonly pinyin: string;
  /** In Japanese forms. */
  readonly kanji: string;
}

/** A line on which a channel's hexagram and a target differ. */
export interface ChangingLine {
  /** 1 is the bottom line. */
  readonly line: number;
  readonly point: PointCode;
  /** The interior–exterior partner's point on the same line. */
  readonly partnerPoint: PointCode;
}
