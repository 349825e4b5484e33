import { TEXT_SIZES } from "@/constants/scales";

/** A little more than a bold character takes, in ems. */
function emsOf(character: string): number {
  if (/[\u2060\ufe0e]/.test(character)) return 0;
  if (/[MWmwЖМФШЩЫЮжмфшщыю\u2190-\uffff]/.test(character)) return 1.05;
  if (/[ .:Iijl]/.test(character)) return 0.35;
  return character === character.toLowerCase() ? 0.68 : 0.76;
}

/**
 * Room for the longest line of some captions. Each row is one button, so no layout pass lines the columns up.
 * It serves as a minimum: a line that turns out longer pushes its neighbours aside, and is never split.
 */
export function columnWidth(texts: readonly string[]): number {
  const lines = new Set(texts.flatMap((text) => text.split("\n")));
  const ems = Math.max(...[...lines].map((line) => [...line].reduce((sum, each) => sum + emsOf(each), 0)));
  return ems * TEXT_SIZES.caption[0];
}
