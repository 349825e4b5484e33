/** The stored text: JSON with a version, one entry to a line, so that damage costs only the lines it touches. */

const STORAGE_VERSION = 1;
const VERSION_LINE = /^\{"version":(\d+)/;

export interface Unwrapped {
  readonly entries: readonly unknown[];
  readonly state: "whole" | "damaged" | "newer";
}

export function wrap(entries: readonly unknown[]): string {
  const lines = entries.map((entry) => JSON.stringify(entry));
  return `{"version":${STORAGE_VERSION},"entries":[\n${lines.join(",\n")}\n]}`;
}

/** Undefined, which JSON cannot hold, when the text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function unwrap(text: string): Unwrapped {
  const whole = parseJson(text) as { version?: unknown; entries?: unknown } | null | undefined;
  const version = typeof whole?.version === "number" ? whole.version : Number(VERSION_LINE.exec(text)?.[1]);
  if (version > STORAGE_VERSION) return { entries: [], state: "newer" };
  if (Array.isArray(whole?.entries)) {
    return { entries: whole.entries, state: version === STORAGE_VERSION ? "whole" : "damaged" };
  }
  return { entries: text.split("\n").map((line) => parseJson(line.replace(/,$/, ""))), state: "damaged" };
}
