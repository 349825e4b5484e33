/** The first release stored and exported names of invisible characters alone. They are mended on reading. */
import { isBlank } from "@/lib/core/input/invisible";
import { isObject } from "./checks";

const isInvisible = (name: unknown): boolean =>
  typeof name === "string" && isBlank(name) && name.trim() !== "";

export function visibleLabel(label: unknown): unknown {
  return isInvisible(label) ? "?" : label;
}

/** A channel's invisible name or abbreviation gives way to the language's. */
export function visibleWording(entry: unknown): unknown {
  if (!isObject(entry)) return entry;
  return Object.fromEntries(Object.entries(entry).filter(([, value]) => !isInvisible(value)));
}
