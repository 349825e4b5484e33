import { TextDecoder } from "node:util";
import { Converter } from "opencc-js";

const toTraditional = Converter({ from: "cn", to: "t" });

/** The kanji of JIS X 0208, rows 16 to 84. */
const JIS = new Set(
  new TextDecoder("euc-jp").decode(
    Uint8Array.from({ length: 69 * 94 * 2 }, (_, byte) =>
      byte % 2 ? 0xa1 + ((byte >> 1) % 94) : 0xb0 + Math.floor(byte / 188),
    ),
  ),
);

/** Latin letters that Japanese text has too: channel and point codes, zones, file types, standards and key letters. */
const LATIN_IN_JAPANESE =
  /\b(?:GB\/T|(?:LU|LI|ST|SP|HT|SI|BL|KI|PC|TE|GB|LR)\d*|(?:Europe|Asia|America)\/[A-Z]\w+|doi:[!-~]+|AI|UTC|JSON|UTF|ics|WHO|[A-D])\b/g;

/** What a Japanese reader should not meet: words in Latin letters, pinyin among them, and Simplified-only characters. */
export function notJapanese(text: string): string[] {
  const words = text.replace(LATIN_IN_JAPANESE, "").match(/\p{Script=Latin}+/gu) ?? [];
  return [...new Set([...words, ...simplifiedOnly(text)])];
}

export function simplifiedOnly(text: string): string[] {
  return (text.match(/\p{Script=Han}/gu) ?? []).filter((han) => !JIS.has(han) && toTraditional(han) !== han);
}
