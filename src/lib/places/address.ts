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
  /** It is part of a name such as "rue de Rome" or "London Road". */
  readonly isInStreet: boolean;
  readonly isAfterComma: boolean;
}

const CHARACTER = /[々\u30a1-\u30fc\u3400-\u9fff]/;
const PIECE = /\s?(?:[々\u30a1-\u30fc\u3400-\u9fff]|[^\s々\u30a1-\u30fc\u3400-\u9fff]+)/g;
const FILLER =
  /\d|^(?:in|near|bei|im|am|of|the|city|town|county|district|greater|stadt|hansestadt|landkreis|comune|di|provincia|province|prefecture|state|shi|ku|ken|г|гор|город|поселок|пос|п|пгт|рп|село|с|станица|ст|деревня|д|обл|область|край|респ|республика|[〒省市区區县縣県])$/;
/** A Japanese rural district, which often shares its name with a city elsewhere. */
const RURAL_DISTRICT = /(^|[都道府県])[^都道府県]{1,4}郡(?=[^市]+[町村])/;
/** In folded text: from "rue" to the next number, or the word before "road". */
const STREET = new RegExp(
  [
    / (?:rue|avenue|av|boulevard|bd|place|route|chemin|calle|avenida|avda|paseo|plaza)(?: [^\d ]+(?= |$))+/,
    / (?:via|viale|corso|piazza|улица|ул|проспект|пр)(?: [^\d ]+(?= |$))+/,
    / [^\d ]+ (?:road|rd|street|ave|lane|drive|blvd|strasse|str)(?= |$)/,
    / [^\d ]+ (?:avenue|улица|проспект|пр)(?= \d|$)/,
    /^ \d+ [^\d ]+ st$/,
  ]
    .map(({ source }) => source)
    .join("|"),
);

/** Abu Road and Plaza Huincul are towns. */
export const soundsLikeStreet = (key: string): boolean => STREET.test(` ${key}`);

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
  ["san", "s"],
  ["general", "gral"],
  ["springs", "spgs"],
  ["sur", "s"],
  ["an", "am", "a"],
  ["in", "im", "i"],
  ["ob", "o"],
  ["bei", "b"],
  ["der", "d"],
  ["санкт", "с"],
  ["великии", "в"],
  ["набережные", "наб"],
  ["нижнии", "н"],
];

export function piecesOf(query: string): Piece[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const parts = query
    .replace(RURAL_DISTRICT, "$1")
    .split(/[,，、;(\n]| (?=(?:near|bei|im|am) )/)
    .map(fold)
    .filter(Boolean);
  return parts.flatMap((part, place) => {
    const street = STREET.exec(` ${part}`);
    return [...` ${part}`.matchAll(PIECE)].map(({ 0: joined, index }) => ({
      text: joined.trim(),
      joined,
      isCharacter: CHARACTER.test(joined),
      isFiller: FILLER.test(joined.trim()),
      isBesideNumber: /\d/.test(part),
      isInStreet: street !== null && index >= street.index && index < street.index + street[0].length,
      isAfterComma: place > 0,
    }));
  });
}

/** The keys that go on from `key` with a piece: "ft" also as "fort". No word is cut down to a letter. */
export function keysWith(key: string, { text, joined }: Piece, takesShortForms: boolean): string[] {
  const others = (takesShortForms ? SHORT_FORMS : [])
    .filter((words) => words.includes(text))
    .flat()
    .filter((form) => form !== text && form.length > 1);
  // B.C. is listed as BC.
  const initials = key.length === 1 && /^ [a-z]$/.test(joined) ? [key + text] : [];
  return [text, ...others]
    .map((form) => (key !== "" && joined !== text ? `${key} ${form}` : key + form))
    .concat(initials);
}
