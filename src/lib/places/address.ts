/** Cuts typed text into the pieces from which names are put together. */
import { fold } from "@/lib/core/input/fold";

/** Room for a whole postal address. Longer text finds nothing. */
export const MAX_QUERY_LENGTH = 120;

/** A folded word, or one character of a script that has no spaces. */
export interface Piece {
  readonly text: string;
  /** With the space that stood before it, if any. */
  readonly joined: string;
  readonly isCharacter: boolean;
  /** A postcode, or a word such as "г." or "city". */
  readonly isFiller: boolean;
  /** It stands between the same commas as a number, so it may belong to a street. */
  readonly isBesideNumber: boolean;
  readonly isAfterComma: boolean;
}

const CHARACTER = /[々\u30a1-\u30fc\u3400-\u9fff]/;
const PIECE = /\s?(?:[々\u30a1-\u30fc\u3400-\u9fff]|[^\s々\u30a1-\u30fc\u3400-\u9fff]+)/g;
const FILLER =
  /\d|^(?:in|near|bei|of|the|city|town|stadt|province|prefecture|state|shi|ku|ken|г|гор|город|пос|пгт|с|обл|область|край|респ|республика|[〒省市区县県])$/;
/** A Japanese rural district, which often shares its name with a city elsewhere. */
const RURAL_DISTRICT = /(^|[都道府県])[^都道府県]{1,4}郡(?=[^市]+[町村])/;

/** Ways to write one word. The list has each town under one or two of them. */
const SHORT_FORMS = [
  ["saint", "st", "sankt"],
  ["sainte", "ste"],
  ["santa", "sta"],
  ["santo", "sto"],
  ["fort", "ft"],
  ["mount", "mt"],
  ["port", "pt", "point"],
  ["puerto", "pto"],
  ["ciudad", "cd"],
  ["heights", "hts"],
  ["beach", "bch"],
  ["north", "n"],
  ["south", "s"],
  ["east", "e"],
  ["west", "w"],
  ["санкт", "с"],
  ["нижнии", "н"],
];

export function piecesOf(query: string): Piece[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const parts = query
    .replace(RURAL_DISTRICT, "$1")
    .split(/[,，、;\n]/)
    .map(fold)
    .filter(Boolean);
  return parts.flatMap((part, place) =>
    (` ${part}`.match(PIECE) ?? []).map((joined) => ({
      text: joined.trim(),
      joined,
      isCharacter: CHARACTER.test(joined),
      isFiller: FILLER.test(joined.trim()),
      isBesideNumber: /\d/.test(part),
      isAfterComma: place > 0,
    })),
  );
}

/** The keys that go on from `key` with a piece: "ft" also as "fort". No word is cut down to a letter. */
export function keysWith(key: string, { text, joined }: Piece, takesShortForms: boolean): string[] {
  const forms = (takesShortForms && SHORT_FORMS.find((words) => words.includes(text))) || [text];
  return forms
    .filter((form) => form === text || form.length > 1)
    .map((form) => (key !== "" && joined !== text ? `${key} ${form}` : key + form));
}
