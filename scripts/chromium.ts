import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Launch options for the browser named by CHROMIUM_PATH, or else the one on PATH. */
export function chromiumOptions(): { executablePath: string } {
  const onPath = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file));
  if (!executablePath) throw new Error("No Chromium on PATH. Install it, or set CHROMIUM_PATH.");
  return { executablePath };
}
