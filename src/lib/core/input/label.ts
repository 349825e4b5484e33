/** The rule for a name, which forms, storage and backups share. */
import { MAX_LABEL_LENGTH } from "../../../constants/limits";
import { INVISIBLE, isBlank } from "./invisible";
import type { Parsed } from "./typed";

/** Control characters, and halves of a surrogate pair, which UTF-8 cannot hold. */
const NOT_TEXT = /[\u0000-\u001f\u007f\ud800-\udfff]/u;
/** Invisible, yet part of the spelling in Persian, Indic scripts and emoji. */
const JOINERS = "\u200c\u200d";

/** Longer text is refused unread. */
const MAX_PASTED_LENGTH = 1000;

/** One visible line of up to `maxLength` characters, counted as code points so that every script gets as many. */
export function isName(value: unknown, maxLength: number): value is string {
  return (
    typeof value === "string" &&
    value.length <= 2 * maxLength &&
    !isBlank(value) &&
    !NOT_TEXT.test(value) &&
    (value.length <= maxLength || Array.from(value).length <= maxLength)
  );
}

/** Typed or pasted text as a name. An accent that was typed apart from its letter does not count twice. */
export function parseLabel(typed: string, maxLength = MAX_LABEL_LENGTH): Parsed<string, "empty" | "tooLong"> {
  if (typed.length > MAX_PASTED_LENGTH) return { cause: "tooLong" };
  const label = Array.from(typed, (character) => (NOT_TEXT.test(character) ? " " : character))
    .join("")
    .replace(INVISIBLE, (character) => (JOINERS.includes(character) ? character : ""))
    .replace(/ +/g, " ")
    .trim()
    .normalize("NFC");
  if (isBlank(label)) return { cause: "empty" };
  return isName(label, maxLength) ? { value: label } : { cause: "tooLong" };
}
