import { writeFileSync } from "node:fs";
import { join } from "node:path";

export const PROJECT_ROOT = join(__dirname, "../..");

/** Writes a generated table into the app's bundled data. */
export function writeData(fileName: string, value: unknown): void {
  const text = `${JSON.stringify(value)}\n`;
  writeFileSync(join(PROJECT_ROOT, "src/constants/data", fileName), text);
  console.log(`${fileName}: ${Buffer.byteLength(text)} bytes`);
}
