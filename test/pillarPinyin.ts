import { BRANCHES, STEMS } from "../src/constants/tradition";

/** "Jia-Zi", as the fixtures write a pillar. */
export const pillarPinyin = ({ stem, branch }) => `${STEMS[stem].pinyin}-${BRANCHES[branch].pinyin}`;
