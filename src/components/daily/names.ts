import { BRANCHES, STEMS, TRIGRAMS } from "@/constants/tradition";
import type { TrigramId } from "@/types/channel";

const named = ({ hanzi, pinyin }: { hanzi: string; pinyin: string }): string => `${hanzi}\u00a0${pinyin}`;

/** With the character, because the stem and the branch called Wu are different things. */
export const stemName = (stem: number): string => named(STEMS[stem]);
export const branchName = (branch: number): string => named(BRANCHES[branch]);
export const trigramName = (trigram: TrigramId): string => named(TRIGRAMS[trigram]);
