import * as fc from "fast-check";
import { longitudeText, parseLongitude } from "../longitude";

test.each([
  ["13.4", 13.4],
  ["13,4", 13.4],
  [" +13.4° ", 13.4],
  ["−73.99", -73.99],
  ["- 73,99", -73.99],
  ["73°59′W", -73.9833],
  ["73º 59’ w", -73.9833],
  ["73 59 w", -73.9833],
  ["73W59", -73.9833],
  ["73:59 West", -73.9833],
  ["73°59′24″W", -73.99],
  ["73°59.4'W", -73.99],
  ["W 73.99", -73.99],
  ["−73.99° W", -73.99],
  ["-0 30", -0.5],
  ["0 W", 0],
  ["180 W", -180],
  [",5", 0.5],
  ["W .5", -0.5],
  ["W.73", -73],
  ["１３９．７", 139.7],
  ["ー７３。９９", -73.99],
  ["東経139度42分", 139.7],
  ["西经73.99°", -73.99],
  ["13,4° Ost", 13.4],
  ["3,7° oeste", -3.7],
  ["1,55 ouest", -1.55],
  ["37,62° в. д.", 37.62],
  ["9,14 з.д.", -9.14],
  ["", null],
  ["  ", null],
])("%j is %p", (text, value) => {
  expect(parseLongitude(text)).toEqual({ value });
});

test.each([
  ["181", "range"],
  ["180°01′E", "range"],
  ["1340", "range"],
  ["10°75′", "minutes"],
  ["10°15′60″", "minutes"],
  ["-73 E", "conflict"],
  ["+73 W", "conflict"],
  ["O", "bareO"],
  ["13,4 O", "bareO"],
  ["O 3.7", "bareO"],
  ["13O24", "bareO"],
  ["52.5 N", "latitude"],
  ["52.52, 13.40", "latitude"],
  ["52°31′N 13°24′E", "latitude"],
  ["13²", "unreadable"],
  ["13, 4", "unreadable"],
  ["13.24′", "unreadable"],
  ["13.24.30", "unreadable"],
  ["E 13 W", "unreadable"],
  ["--13", "unreadable"],
  ["1e2", "unreadable"],
  ["0x10", "unreadable"],
  ["Berlin", "unreadable"],
])("%j is refused: %s", (text, cause) => {
  expect(parseLongitude(text)).toEqual({ cause });
});

const fullWidth = (text: string) =>
  text.replace(/[!-~]/g, (ascii) => String.fromCharCode(ascii.charCodeAt(0) + 0xfee0));

test("every way to write degrees and minutes gives the same angle", () => {
  const marks = fc.constantFrom(["°", "′"], ["º ", "'"], [" ", ""], [":", ""], ["度", "分"]);
  const side = fc.constantFrom<[string, string, number]>(
    ["", "", 1],
    ["", " E", 1],
    ["e ", "", 1],
    ["-", "", -1],
    ["−", "", -1],
    ["", "W", -1],
    ["west ", "", -1],
  );
  fc.assert(
    fc.property(fc.nat(179), fc.nat(59), marks, side, fc.boolean(), (degrees, minutes, mark, word, wide) => {
      const text = `${word[0]}${degrees}${mark[0]}${minutes}${mark[1]}${word[1]}`;
      const { value } = parseLongitude(wide ? fullWidth(text) : text);
      expect(value).toBeCloseTo(word[2] * (degrees + minutes / 60), 3);
    }),
    { numRuns: 500 },
  );
});

test("a stored longitude survives its field", () => {
  const longitude = fc.double({ min: -180, max: 180, noNaN: true });
  fc.assert(
    fc.property(longitude, fc.constantFrom(".", ","), (stored, mark) => {
      expect(parseLongitude(longitudeText(stored, mark)).value).toBe(Math.abs(stored) < 1e-6 ? 0 : stored);
    }),
    { numRuns: 500 },
  );
});

test("whatever is accepted has the typed degrees and the typed side", () => {
  const keys = fc.constantFrom(..."0113579 .,-°'EWONx²", "73", "59");
  const mash = fc.array(keys, { maxLength: 6 }).map((pressed) => pressed.join(""));
  fc.assert(
    fc.property(fc.oneof({ arbitrary: mash, weight: 9 }, fc.string({ unit: "binary" })), (text) => {
      const { value, cause } = parseLongitude(text);
      if (cause || value === null) return;
      expect(text).not.toMatch(/[ONx²]/);
      expect(Math.abs(value)).toBeLessThanOrEqual(180);
      expect(Math.floor(Math.abs(value))).toBe(Number(/^(?:[EW]\.|[^\d.,])*(\d*)/.exec(text)?.[1]));
      if (value !== 0) expect(value < 0).toBe(/[-W]/.test(text));
    }),
    { numRuns: 5000 },
  );
});
