import * as fc from "fast-check";
import { fold } from "../fold";

test.each([
  ["MÜNCHEN", "munchen"],
  ["Mu\u0308nchen", "munchen"],
  ["  Saint-Étienne ", "saint etienne"],
  ["Gießen", "giessen"],
  ["Łódź", "lodz"],
  ["İzmir", "izmir"],
  ["Xi’an", "xian"],
  ["Ｔｏｋｙｏ", "tokyo"],
  ["Орёл", "орел"],
  ["やまだ", "ヤマダ"],
  ["ﾔﾏﾀﾞ", "ヤマダ"],
  ["東京", "東京"],
])("%j is searched as %j", (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test("composed and decomposed text fold alike", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(fold(text.normalize("NFD"))).toBe(fold(text.normalize("NFC")));
    }),
  );
});
