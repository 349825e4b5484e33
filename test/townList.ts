import { readFileSync } from "node:fs";

/** The bytes of the bundled town list. */
export const readTownList = (): Uint8Array => readFileSync("assets/data/towns.bin");
