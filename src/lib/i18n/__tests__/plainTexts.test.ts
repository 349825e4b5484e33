import { assert, constantFrom, nat, oneof, property, string } from "fast-check";
import { createInstance } from "i18next";
import { LANGUAGES } from "@/constants/choices";
import { i18n, textsIn } from "..";
import { plainTexts } from "../plainTexts";

jest.mock("../locales/de/point.json", () => {
  throw new Error("evaluated");
});

test("a section is evaluated only once it is read", () => {
  expect(textsIn("de")("common.back")).toBe("Zurück");
  expect(() => textsIn("de")("point.title")).toThrow("evaluated");
});

test("plurals come out as i18next's own do", () => {
  assert(
    property(constantFrom(...LANGUAGES), nat(400), (lng, count) => {
      expect(textsIn(lng)("finder.inDays", { count })).toBe(i18n.t("finder.inDays", { count, lng }));
    }),
  );
});

test("a user's text stays as typed", async () => {
  const resources = { en: { translation: { born: "{{name}} was born on {{date}}" } } };
  const t = plainTexts(await createInstance().init({ lng: "en", resources }));
  assert(
    property(oneof(constantFrom("{{date}}", "$t(born)", "$&", "<b>"), string()), (name) => {
      expect(t("born", { name, date: 0 })).toBe(`${name} was born on 0`);
    }),
  );
});
