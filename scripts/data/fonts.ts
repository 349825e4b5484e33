/**
 * Cuts the bundled fonts: Inter to Latin, Cyrillic and pinyin, and Noto Serif SC and JP to the characters
 * that the source and its tables use. Run it again after adding a Chinese or Japanese name.
 */
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { FONTS } from "../../src/constants/scales";
import { PROJECT_ROOT } from "./writeData";

const load = createRequire(__filename);
const subsetFont: (font: Buffer, text: string, options: object) => Promise<Buffer> = load("subset-font");

const INTER_RANGES = [
  [0x20, 0x17f],
  [0x1cd, 0x1dc],
  [0x400, 0x45f],
  [0x2010, 0x203a],
  [0x2190, 0x2194],
  [0x2212, 0x2212],
];

const latinAndCyrillic = INTER_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
).join("");

/** Place names and translations are left to the system's font. */
const source = ["src/constants", "src/lib/core", "src/components"]
  .flatMap((folder) =>
    readdirSync(join(PROJECT_ROOT, folder), { recursive: true, encoding: "utf8" }).map((file) =>
      join(folder, file),
    ),
  )
  .filter((file) => /\.(tsx?|json)$/.test(file) && !/__tests__|zone|input|searchPoints/i.test(file))
  .map((file) => readFileSync(join(PROJECT_ROOT, file), "utf8"))
  .join("");

/** The tables give each name in both forms, and each font needs only its own. */
function hanWithout(field: "hanzi" | "kanji"): string {
  return source.replace(new RegExp(`"${field}": "[^"]*"`, "g"), "").replace(/[^\u4e00-\u9fff]/g, "");
}

const CUTS = [
  [FONTS.inter, "inter/400Regular/Inter_400Regular.ttf", latinAndCyrillic],
  [FONTS["inter-bold"], "inter/700Bold/Inter_700Bold.ttf", latinAndCyrillic],
  [FONTS["inter-heavy"], "inter/800ExtraBold/Inter_800ExtraBold.ttf", latinAndCyrillic],
  [FONTS.hanzi, "noto-serif-sc/700Bold/NotoSerifSC_700Bold.ttf", hanWithout("kanji")],
  [FONTS.kanji, "noto-serif-jp/700Bold/NotoSerifJP_700Bold.ttf", hanWithout("hanzi")],
];

async function cutFonts(): Promise<void> {
  for (const [name, file, text] of CUTS) {
    const cut = await subsetFont(readFileSync(load.resolve(`@expo-google-fonts/${file}`)), text, {
      targetFormat: "sfnt",
    });
    writeFileSync(join(PROJECT_ROOT, "assets/fonts", `${name}.ttf`), cut);
    console.log(`${name}: ${cut.length} bytes`);
  }
}

void cutFonts();
