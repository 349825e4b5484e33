/** What the readers of typed text share. */
import { INVISIBLE } from "./invisible";

/** Either the value or the reason why there is none. */
export type Parsed<Value, Cause extends string> =
  | { readonly value: Value; readonly cause?: undefined }
  | { readonly value?: undefined; readonly cause: Cause };

/** No date part, time or longitude is longer, and longer text is refused unread. */
export const MAX_TYPED_LENGTH = 60;

const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FULL_WIDTH_SHIFT = 0xfee0;
/** With the long-vowel mark, which a Japanese keyboard gives for the minus key. */
const DASHES = /[\u2010-\u2015\u2212ー]/g;

/** Evens out what keyboards differ in. Not NFKC, which would read "13²" as 132 and "3º" as "3o". */
export function tidy(text: string): string {
  return text
    .replace(FULL_WIDTH, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_SHIFT))
    .replace(INVISIBLE, "")
    .replace(DASHES, "-")
    .replaceAll("。", ".")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}
