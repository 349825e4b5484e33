import { MAX_LABEL_LENGTH } from "../../../constants/limits";
import type { Parsed } from "./typed";

/** What pasting brings along: tabs, line breaks and halves of a cut emoji. */
const BLANK = /^[\u0000-\u001f\u007f\ud800-\udfff]$/;
const ONLY_INVISIBLE = /^[\s\u200b-\u200f\u2060]*$/;

/** A name on one line. An accent that was typed apart from its letter does not count twice. */
export function parseLabel(typed: string, maxLength = MAX_LABEL_LENGTH): Parsed<string, "empty" | "tooLong"> {
  const characters = Array.from(typed, (character) => character.replace(BLANK, " "));
  const label = characters.join("").replace(/ +/g, " ").trim().normalize("NFC");
  if (ONLY_INVISIBLE.test(label)) return { cause: "empty" };
  return Array.from(label).length > maxLength ? { cause: "tooLong" } : { value: label };
}
