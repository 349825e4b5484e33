/** Declares the fonts, and fetches them while the app loads. Nothing waits for them. */
import { FONTS } from "@/constants/scales";
import { FONT_FILES } from "./fontFiles";

for (const [family, address] of Object.entries(FONT_FILES)) {
  const face = new FontFace(family, `url("${address}")`, { display: "swap" });
  document.fonts.add(face);
  // Only Japanese needs its serif, which the browser fetches on first use. A failure leaves the system's font.
  if (family !== FONTS.kanji) face.load().catch(() => undefined);
}
