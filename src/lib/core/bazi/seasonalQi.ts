/** The five movements and six qi (wu yun liu qi). Their year starts at Great Cold, before BaZi's. */
import { ELEMENTS } from "../../../constants/tradition";
import type { Pillar } from "../../../types/calendar";
import type { Division, Element } from "../../../types/channel";
import { countAtMost, cyclic } from "../arithmetic";
import { branchElement, polarityOf, yearPillar } from "../calendar/sexagenary";
import { termAt, TERMS_PER_YEAR, termStartMs } from "../calendar/solarTerms";
import { MS_PER_DAY } from "../calendar/units";
import { readBranches } from "./notation";

/** The two orders differ in the places of taiyin and shaoyang. */
const HOST_QI: readonly Division[] = ["jueyin", "shaoyin", "shaoyang", "taiyin", "yangming", "taiyang"];
const GUEST_QI: readonly Division[] = ["jueyin", "shaoyin", "taiyin", "shaoyang", "yangming", "taiyang"];

export const QI_ELEMENTS: Readonly<Record<Division, Element>> = {
  jueyin: "wood",
  shaoyin: "fire",
  shaoyang: "fire",
  taiyin: "earth",
  yangming: "metal",
  taiyang: "water",
};

const TERMS_PER_QI = 4;

/** Each movement begins so many days after a term, counted from Great Cold: 300°, 0°, 75°, 150° and 225°. */
const MOVEMENT_STARTS = [
  { term: 0, days: 0 },
  { term: 4, days: 13 },
  { term: 9, days: 10 },
  { term: 14, days: 7 },
  { term: 19, days: 4 },
];

/** These open a season rather than hold its centre, and make no "year meeting". */
const OPENING_BRANCHES = readBranches("寅巳申亥");

export interface Step<Force> {
  readonly host: Force;
  readonly guest: Force;
  readonly startMs: number;
}

export interface Steps<Force> {
  readonly steps: readonly Step<Force>[];
  readonly current: number;
}

export interface SeasonalQi {
  readonly year: Pillar;
  /** Between Great Cold and the start of spring, when BaZi is still in the old year. */
  readonly aheadOfBazi: boolean;
  readonly movement: Element;
  readonly strength: "excess" | "deficiency";
  readonly heaven: Division;
  readonly spring: Division;
  readonly special: "tianFu" | "suiHui" | "taiYiTianFu" | null;
  readonly qi: Steps<Division>;
  readonly movements: Steps<Element>;
}

function specialYear({ branch }: Pillar, movement: Element, heaven: Division): SeasonalQi["special"] {
  const meetsBranch = movement === branchElement(branch) && !OPENING_BRANCHES.includes(branch);
  if (movement === QI_ELEMENTS[heaven]) return meetsBranch ? "taiYiTianFu" : "tianFu";
  return meetsBranch ? "suiHui" : null;
}

function stepsAt<Force>(instantMs: number, steps: readonly Step<Force>[]): Steps<Force> {
  const laterStarts = steps.slice(1).map(({ startMs }) => startMs);
  return { steps, current: countAtMost(laterStarts, instantMs) };
}

export function seasonalQi(instantMs: number): SeasonalQi {
  const term = termAt(instantMs);
  const yearNumber = Math.floor((term + 1) / TERMS_PER_YEAR);
  const greatCold = yearNumber * TERMS_PER_YEAR - 1;
  const year = yearPillar(yearNumber);
  // Jia and Ji move earth; the later stems follow the generating order.
  const movementIndex = year.stem + ELEMENTS.indexOf("earth");
  const movement = cyclic(ELEMENTS, movementIndex);
  // The qi that governs heaven is the third guest, and the one at the spring the sixth.
  const qi = HOST_QI.map((host, step) => ({
    host,
    guest: cyclic(GUEST_QI, year.branch + step - 1),
    startMs: termStartMs(greatCold + step * TERMS_PER_QI),
  }));
  const movements = MOVEMENT_STARTS.map((start, step) => ({
    host: ELEMENTS[step],
    guest: cyclic(ELEMENTS, movementIndex + step),
    startMs: termStartMs(greatCold + start.term) + start.days * MS_PER_DAY,
  }));
  return {
    year,
    aheadOfBazi: term === greatCold,
    movement,
    strength: polarityOf(year.stem) === "yang" ? "excess" : "deficiency",
    heaven: qi[2].guest,
    spring: qi[5].guest,
    special: specialYear(year, movement, qi[2].guest),
    qi: stepsAt(instantMs, qi),
    movements: stepsAt(instantMs, movements),
  };
}
