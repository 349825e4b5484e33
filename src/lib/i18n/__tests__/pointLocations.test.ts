import { LANGUAGES } from "@/constants/choices";
import { locationOf } from "@/lib/core/anatomy/locations";
import { siteOf } from "@/lib/core/anatomy/sites";
import { isPointCode, POINTS } from "@/lib/core/channels/points";
import { STANDARD_DISTANCES } from "@test/fixtures/pointDistances";

const CODES = POINTS.map(({ code }) => code);
const sectionOf = (language) => jest.requireActual(`../locales/${language}/point.json`);
const byCode = (valueOf) => Object.fromEntries(CODES.map((code) => [code, valueOf(code)]));

/** Each language's decimal mark, and its words for the radial and the ulnar side. */
const WORDS = {
  en: [".", /radial\b/, /ulnar\b/],
  de: [",", /radial/i, /ulnar/i],
  es: [",", /radial/, /cubital/],
  fr: [",", /radial/, /ulnaire/],
  it: [",", /radiale/, /ulnare/],
  ru: [",", /лучев/, /локтев/],
  ja: [".", /橈/, /尺/],
  "zh-Hans": [".", /桡/, /尺/],
};

test("the table holds the standard's distances, and no others", () => {
  expect(byCode((code) => locationOf(code).measure?.cun)).toEqual(
    Object.assign({}, ...Object.values(STANDARD_DISTANCES)),
  );
});

test("every landmark's name is used, and every cited point exists", () => {
  const used = CODES.flatMap((code) => [...siteOf(code).landmarks, ...locationOf(code).cautions]);
  expect(new Set([...Object.keys(sectionOf("en").landmark), "pregnancy"])).toEqual(new Set(used));
  expect(CODES.flatMap((code) => locationOf(code).cites).filter((code) => !isPointCode(code))).toEqual([]);
});

describe.each(LANGUAGES)("each sentence in %s", (language) => {
  const { location } = sectionOf(language);
  const [mark, ...sides] = WORDS[language];

  test("carries the table's distance in cun, and no other", () => {
    const written = (code) => location[code].match(/\d+([.,]\d+)?(?=\s?(cun|цун|寸))/gi) ?? [];
    const wanted = byCode((code) => {
      const { measure } = locationOf(code);
      return measure ? [String(measure.cun).replace(".", mark)] : [];
    });
    // PC1 is also given from the nipple line.
    expect(byCode(written)).toEqual({ ...wanted, PC1: [...wanted.PC1, "1"] });
  });

  test("names other points only through placeholders", () => {
    const named = (code) => (location[code].match(/{*[A-Z]{2}\d+}*/g) ?? []).sort();
    expect(byCode(named)).toEqual(
      byCode((code) =>
        locationOf(code)
          .cites.map((other) => `{{${other}}}`)
          .sort(),
      ),
    );
  });

  test("keeps the radial and ulnar sides of the English", () => {
    const english = sectionOf("en").location;
    const lost = (code) =>
      sides.some((side, index) => WORDS.en[index + 1].test(english[code]) && !side.test(location[code]));
    expect(CODES.filter(lost)).toEqual([]);
  });
});
