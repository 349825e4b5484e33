import { MAX_TYPED_LENGTH, tidy, type Parsed } from "./typed";

export type LongitudeCause = "unreadable" | "range" | "minutes" | "conflict" | "bareO" | "latitude";

/** In the app's languages, without spaces or full stops. The second "е" is Cyrillic. */
const EAST = /^(?:e|е|east|ost|osten|öl|est|este|в|вд|восток|[东東][经経經]?)$/;
const WEST = /^(?:w|west|westen|wl|oeste|ouest|ovest|з|зд|запад|西[经経經]?)$/;
/** Ost in German, but oeste, ouest and ovest in the Romance languages. The second is Cyrillic. */
const BARE_O = /^[oо]$/;
const NORTH_OR_SOUTH = /^(?:n|s|north|south|nord|norte|süd|sud|sur|сш|юш|[北南][纬緯]?)$/;

/** A full stop belongs to the word only straight after a letter, so "W .5" is half a degree. */
const WORD = String.raw`(?:[a-zöüа-я东東西北南经経經纬緯]\.? ?)+`;
const NUMBER = String.raw`\d+(?:[.,]\d*)?|[.,]\d+`;
const PARTS = new RegExp(String.raw`^(${WORD})?([+-])? ?([\d.,][\d.,°'": ]*)(${WORD})?$`);
const DEGREES = new RegExp(`^(${NUMBER}) ?°?$`);
const DEGREES_MINUTES = new RegExp(String.raw`^(\d+)(?: ?[°:] ?| )(\d+(?:[.,]\d+)?) ?'?$`);
const WITH_SECONDS = new RegExp(
  String.raw`^(\d+)(?: ?[°:] ?| )(\d+)(?: ?[':] ?| )(\d+(?:[.,]\d+)?) ?(?:"|'')?$`,
);
/** As atlases for chart makers print it: "73W59". */
const LETTER_BETWEEN = /^(\d+) ?([ewo]) ?(\d\d)'?$/;
/** Latitude and longitude together, as a map copies them. */
const PAIR = /^[+-]?\d+[.,]\d+°?(?:[,;] ?| )[+-]?\d+[.,]\d+°?$|[\d°'"] ?[ns][,; ]+\d/;

const withPlainMarks = (text: string): string =>
  text
    .replace(/[º˚度]/g, "°")
    .replace(/[′’‘´`分]/g, "'")
    .replace(/[″”“秒]/g, '"');

function readSize(text: string): Parsed<number, LongitudeCause> {
  const match = DEGREES.exec(text) ?? DEGREES_MINUTES.exec(text) ?? WITH_SECONDS.exec(text);
  if (!match) return { cause: "unreadable" };
  const [degrees, minutes = 0, seconds = 0] = match.slice(1).map((part) => Number(part.replace(",", ".")));
  if (minutes >= 60 || seconds >= 60) return { cause: "minutes" };
  const size = degrees + minutes / 60 + seconds / 3600;
  if (size > 180) return { cause: "range" };
  // A ten-thousandth of a degree is a fortieth of a second of time.
  return { value: size === degrees ? size : Number(size.toFixed(4)) };
}

function readSide(sign: string | undefined, word: string): Parsed<1 | -1, LongitudeCause> {
  if (word === "") return { value: sign === "-" ? -1 : 1 };
  if (EAST.test(word)) return sign === "-" ? { cause: "conflict" } : { value: 1 };
  if (WEST.test(word)) return sign === "+" ? { cause: "conflict" } : { value: -1 };
  if (BARE_O.test(word)) return { cause: "bareO" };
  return { cause: NORTH_OR_SOUTH.test(word) ? "latitude" : "unreadable" };
}

/** Degrees, east positive, from a decimal or from degrees and minutes. Empty text is null. */
export function parseLongitude(typed: string): Parsed<number | null, LongitudeCause> {
  const text = withPlainMarks(tidy(typed)).replace(LETTER_BETWEEN, "$1 $3 $2");
  if (text === "") return { value: null };
  if (text.length > MAX_TYPED_LENGTH) return { cause: "unreadable" };
  if (BARE_O.test(text)) return { cause: "bareO" };
  if (PAIR.test(text)) return { cause: "latitude" };
  const [, before, sign, figures, after] = PARTS.exec(text) ?? [];
  if (figures === undefined || (before && after)) return { cause: "unreadable" };
  const side = readSide(sign, (before ?? after ?? "").replace(/[. ]/g, ""));
  if (side.cause) return side;
  const size = readSize(figures.trim());
  if (size.cause) return size;
  return { value: size.value === 0 ? 0 : side.value * size.value };
}

/** The text that a field starts with; `parseLongitude` reads it back. */
export function longitudeText(longitudeDeg: number | null, decimalMark = "."): string {
  if (longitudeDeg === null) return "";
  // Smaller numbers would be written with an exponent.
  return Math.abs(longitudeDeg) < 1e-6 ? "0" : String(longitudeDeg).replace(".", decimalMark);
}
