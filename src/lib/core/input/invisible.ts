/** Soft hyphens, zero-width characters and direction marks, which pasted text brings along. */
export const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

/** Nothing of it would show. */
export function isBlank(text: string): boolean {
  return text.replace(INVISIBLE, "").trim() === "";
}
