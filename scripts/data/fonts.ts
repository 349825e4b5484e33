/**
 * Cuts the bundled fonts: Inter to Latin, Cyrillic and pinyin, and Noto Serif SC to the characters
 * that the source and its tables use. Run it again after adding a Chinese name.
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
const sourceHanzi = ["src/constants", "src/lib/core", "src/components"]
  .flatMap((folder) =>
    readdirSync(join(PROJECT_ROOT, folder), { recursive: true, encoding: "utf8" }).map((file) =>
      join(folder, file),
    ),
  )
  .filter((file) => /\.(tsx?|json)$/.test(file) && !/__tests__|cities|countries|zone/i.test(file))
  .flatMap((file) => readFileSync(join(PROJECT_ROOT, file), "utf8").match(/[\u4e00-\u9fff]/g) ?? [])
  .join("");

const CUTS = [
  [FONTS.inter, "inter/400Regular/Inter_400Regular.ttf", latinAndCyrillic],
  [FONTS["inter-bold"], "inter/700Bold/Inter_700Bold.ttf", latinAndCyrillic],
  [FONTS["inter-heavy"], "inter/800ExtraBold/Inter_800ExtraBold.ttf", latinAndCyrillic],
  [FONTS.hanzi, "noto-serif-sc/700Bold/NotoSerifSC_700Bold.ttf", sourceHanzi],
];

async function cutFonts(): Promise<void> {
  for (const [name, source, text] of CUTS) {
    const cut = await subsetFont(readFileSync(load.resolve(`@expo-google-fonts/${source}`)), text, {
      targetFormat: "sfnt",
    });
    writeFileSync(join(PROJECT_ROOT, "assets/fonts", `${name}.ttf`), cut);
    console.log(`${name}: ${cut.length} bytes`);
  }
}

void cutFonts();
