/** The names under which a town is found and shown. */
import { fold } from "../../../src/lib/core/input/fold";
import { NAME_KIND } from "../../../src/lib/places/cityFormat";
import { oneOff, type City } from "./geoNames";
import { hanForms, hasHan, stemOf, toJapanese, toSimplified } from "./han";

const { toHiragana } = oneOff("wanakana");

/** Only a metropolis goes by a code such as NYC. */
const CODE_POPULATION = 800_000;
const HAN_COUNTRIES = ["CN", "JP", "TW", "HK", "MO"];
const CODE = /^[A-ZА-Я]{2}[A-ZА-Яб]*$/;
/** What Prien am Chiemsee and Stratford-upon-Avon go without in speech. */
const SITE = /(?<=.{4})[ -](?:am|an der|im|in der|ob der|upon|sur)[ -].*/;
const OTHER_SCRIPT = /^(?:[А-ЯЁ][А-яЁё -]+|[\u3041-\u30fc\u4e00-\u9fff々·]+)$/;

/** Names in lower case are machine transliterations. */
const isLatin = (name: string): boolean => /^\p{Lu}/u.test(name) && /^[a-z\d ]+$/.test(fold(name));

/** The source has kana for few Japanese towns. A long o is おお in Ōsaka, but おう in Kōbe. */
function kanaReadings(names: readonly string[]): string[] {
  return names
    .map((name) =>
      name
        .toLowerCase()
        .replace(/-.*/, "")
        .replaceAll("ū", "uu")
        .replace(/m(?=[bmp])/g, "n")
        .replace("’", "'"),
    )
    .flatMap((name) => [name.replaceAll("ō", "ou"), name.replaceAll("ō", "oo")])
    .map((name): string => toHiragana(name))
    .filter((kana) => /^[\u3041-\u3096]+$/.test(kana));
}

/** The Japanese and the Chinese name of a town whose own name is written in characters. */
export function namesInCharacters({ name, country, seatOf, otherNames }: City): [string, string] {
  const written = HAN_COUNTRIES.includes(country)
    ? [...seatOf, ...otherNames].filter((one) => /^[\u3041-\u9fff々]+$/.test(one))
    : [];
  const isNative = (one: string): boolean => country !== "JP" || toJapanese(one) === one;
  const usual =
    seatOf.find((one) => one.endsWith("市")) ??
    seatOf.at(-1) ??
    written.find((one) => one.endsWith("市") && isNative(one)) ??
    written.find((one) => hasHan(one) && isNative(one)) ??
    written.find(hasHan) ??
    (country === "JP" ? written[0] : undefined);
  if (usual === undefined) return [name, name];
  const short = usual.endsWith("市") ? stemOf(usual) : usual;
  const simplified = toSimplified(short, country);
  return [
    country === "JP" ? short : toJapanese(simplified),
    /[\u3041-\u30fc]/.test(short) ? name : simplified,
  ];
}

/** Each name with its `NAME_KIND`. */
export function namesOf(city: City): Map<string, number> {
  const { name, country, population, seatOf, unshownNames } = city;
  const listed = city.otherNames
    .filter((one) => isLatin(one) || OTHER_SCRIPT.test(one))
    // The source spells Überlingen out as UEberlingen.
    .map((one) => one.replace(/(?<=^[AOU])E(?=[a-z])/, "e"));
  const isOwn = (one: string): boolean => fold(one) === fold(name);
  const inAllForms = (one: string): string[] => {
    if (!hasHan(one)) return [one];
    if (HAN_COUNTRIES.includes(country)) return hanForms(one, country);
    // The source has New York only as 紐約.
    return [one, toSimplified(one, country)];
  };
  const byKind = {
    own: [name, name.replace(SITE, ""), ...namesInCharacters(city), ...seatOf].flatMap(inAllForms),
    other: listed.filter((one) => !CODE.test(one) && !isOwn(one)).flatMap(inAllForms),
    unshown: [
      ...listed.filter((one) => CODE.test(one) && population >= CODE_POPULATION),
      ...unshownNames.flatMap(inAllForms),
      ...(country === "JP" ? kanaReadings([name, ...listed.filter(isOwn)]) : []),
    ],
    laterWord: [...name.matchAll(/[ -](?=\p{Lu})/gu)].map(({ index }) => name.slice(index + 1)),
  };
  const kinds = new Map<string, number>();
  for (const [kind, value] of Object.entries(NAME_KIND)) {
    for (const one of byKind[kind as keyof typeof NAME_KIND]) if (!kinds.has(one)) kinds.set(one, value);
  }
  return kinds;
}
