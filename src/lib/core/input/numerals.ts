const DIGITS = "〇一二三四五六七八九";
const WITH_TENS = /([一二三四五六七八九]?)十([一二三四五六七八九]?)/g;

/** Chinese and Japanese numerals below a hundred, or spelt out digit by digit: 廿三 is 23, and 一九八八 1988. */
export function withArabicDigits(text: string): string {
  return text
    .replace(/[零○]/g, "〇")
    .replace(/[两兩]/g, "二")
    .replace(/[廿卄念]十?/g, "二十")
    .replace(/卅十?/g, "三十")
    .replace(WITH_TENS, (_, tens, ones) => (tens || "一") + (ones || "〇"))
    .replace(/[〇一二三四五六七八九]/g, (digit) => String(DIGITS.indexOf(digit)));
}
