import { INVISIBLE } from "./invisible";

/** Letters that carry no separable accent. */
const PLAIN_LETTERS: Readonly<Record<string, string>> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  ł: "l",
  þ: "th",
  ə: "e",
  ς: "σ",
};

const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");
const PRINTABLE_ASCII = /^[ -~]*$/;
const APOSTROPHES = /['`´‘’ʻʼʾʿ]/g;
const ACCENTS = /[\u0300-\u036f]/g;
const HIRAGANA = /[\u3041-\u3096]/g;
const HIRAGANA_TO_KATAKANA = 0x60;
const SEPARATORS = /[\s\-\u2010-\u2015_.,/()・·、]+/g;

function foldLetters(text: string): string {
  return text
    .replace(INVISIBLE, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter])
    .replace(HIRAGANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA))
    .normalize("NFC");
}

/**
 * Text as a search compares it: without case, accents, width or apostrophes, in one kana, and with
 * single spaces between words. "Saint-Étienne" becomes "saint etienne".
 */
export function fold(text: string): string {
  const letters = PRINTABLE_ASCII.test(text) ? text.toLowerCase() : foldLetters(text.replaceAll("´", ""));
  return letters.replace(APOSTROPHES, "").replace(SEPARATORS, " ").trim();
}
