/** Lets tables be written in characters, as the books print them. */
import { BRANCHES, STEMS } from "../../../constants/tradition";

function indexesIn(signs: readonly { readonly hanzi: string }[], text: string): number[] {
  return Array.from(text, (character) => {
    const index = signs.findIndex(({ hanzi }) => hanzi === character);
    if (index < 0) throw new RangeError(`Not a sign of this cycle: ${character}`);
    return index;
  });
}

export const readStems = (text: string): number[] => indexesIn(STEMS, text);
export const readBranches = (text: string): number[] => indexesIn(BRANCHES, text);
