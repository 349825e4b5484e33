/** Draws the icon, splash image and favicon from the emblem. */
import { chromium } from "@playwright/test";
import { join } from "node:path";
import { EMBLEM } from "../../src/constants/emblem";
import { HERO, WHITE } from "../../src/constants/palette";
import { chromiumOptions } from "../chromium";
import { PROJECT_ROOT } from "./writeData";

/** `cornerRadius` is null for a mark without a ground. Android crops its foreground to the middle 60%. */
const IMAGES = [
  { file: "icon.png", pixels: 1024, scale: 0.76, cornerRadius: 0 },
  { file: "icon-foreground.png", pixels: 1024, scale: 0.56, cornerRadius: null },
  { file: "splash.png", pixels: 512, scale: 0.76, cornerRadius: 22 },
  { file: "favicon.png", pixels: 64, scale: 0.86, cornerRadius: 22 },
];

function drawing(scale: number, cornerRadius: number | null): string {
  const ground =
    cornerRadius === null ? "" : `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#sky)"/>`;
  return `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${HERO.from}"/><stop offset="1" stop-color="${HERO.to}"/></linearGradient>
    ${ground}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${EMBLEM.dots}" fill="${WHITE}"/>
      <path d="${EMBLEM.needle}" stroke="${WHITE}" stroke-width="${EMBLEM.needleWidth}"/>
    </g></svg>`;
}

async function drawAll(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const { file, pixels, scale, cornerRadius } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(drawing(scale, cornerRadius));
    await page.screenshot({
      path: join(PROJECT_ROOT, "assets/images", file),
      omitBackground: cornerRadius !== 0,
    });
  }
  await browser.close();
}

void drawAll();
