import { readdirSync, readFileSync } from "node:fs";
import { LANGUAGES } from "@/constants/choices";
import { i18n, switchLanguage } from "..";
import { CATALOGUES } from "../catalogues";
import { formatIn } from "../format";

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholders = (text) => [...new Set(text.match(/{{\w+}}/g))].sort().join();
const english = new Map(flatten(CATALOGUES.en()).map(([key, text]) => [key.replace(PLURAL, "_*"), text]));

describe.each(LANGUAGES)("%s", (language) => {
  const texts = flatten(CATALOGUES[language]());

  test("has every key, in each of its plural forms, and no other", () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = [...english.keys()].flatMap((key) =>
      key.endsWith("*") ? forms.map((form) => key.replace("*", form)) : [key],
    );
    expect(texts.map(([key]) => key).sort()).toEqual(wanted.sort());
  });

  test("keeps the placeholders and the length of each list", () => {
    const shape = (text) => `${placeholders(text)} ${text.split("|").length}`;
    expect(
      texts.filter(
        ([key, text]) => text === "" || shape(text) !== shape(english.get(key.replace(PLURAL, "_*"))),
      ),
    ).toEqual([]);
  });

  test("gives each channel its own abbreviation", () => {
    expect(
      new Set(texts.filter(([key]) => key.startsWith("terms.channel.abbr.")).map(([, text]) => text)).size,
    ).toBe(12);
  });
});

test("every key is used", () => {
  const source = ["app.config.ts", ...readdirSync("src", { recursive: true }).map((file) => `src/${file}`)]
    .filter((file) => /\.tsx?$/.test(file) && !file.includes("__tests__"))
    .map((file) => readFileSync(file, "utf8"))
    .join("\n");
  const patterns = [...source.matchAll(/["`]([a-zA-Z]+\.(?:[\w.]|\$\{[^}]*\})+)["`]/g)].map(
    ([, key]) => new RegExp(`^${key.replace(/\$\{[^}]*\}/g, "[\\w-]+")}(_\\*)?$`),
  );
  expect([...english.keys()].filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test("Russian counts days in three forms", () => {
  switchLanguage("ru");
  expect([2, 5, 21].map((count) => i18n.t("finder.inDays", { count }))).toEqual([
    "через 2 дня",
    "через 5 дней",
    "через 21 день",
  ]);
});

test.each([
  ["en", "戊\u00a0Wu", "午\u00a0Wu", "Wu-Wu"],
  ["ja", "戊", "午", "戊午"],
  ["zh-Hans", "戊", "午", "戊午"],
])("stems and branches in running text in %s", (language, ...names) => {
  const format = formatIn(language);
  expect([format.stem(4), format.branch(6), format.pillar({ index: 54, stem: 4, branch: 6 })]).toEqual(names);
});

test.each([
  ["en", "Sat 1 Jan 2000", "73.99° W"],
  ["de", "Sa, 1. Jan. 2000", "73,99° West"],
  ["ja", "2000年1月1日(土)", "西経73.99°"],
])("dates and longitudes in %s", (language, date, longitude) => {
  const format = formatIn(language);
  expect([format.date(10_957, "full"), format.longitude(-73.99)]).toEqual([date, longitude]);
});
