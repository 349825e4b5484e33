/** The two methods that open the eight confluent points, as Xu Feng gives them in Zhenjiu Daquan. */
import type { Pillar } from "../../../types/calendar";
import type { PointCode, Polarity, TrigramId, VesselId } from "../../../types/channel";
import type { OpenPoint, Verdict } from "../../../types/method";
import type { School } from "../../../types/school";
import { readingOf } from "../calendar/civil";
import { hoursGrid } from "../calendar/dayHours";
import { dayPillar, doubleHourOf, hourPillar, pillarDayOf, polarityOf } from "../calendar/sexagenary";
import type { SlotGrid } from "../calendar/windows";
import { confluenceOf } from "../channels/points";

type Palace = readonly [TrigramId, PointCode];

interface PalaceRule {
  readonly trigram: TrigramId;
  readonly vessel: VesselId;
}

function openPalace<Rule>([trigram, code]: Palace, rule: Rule): Verdict<Rule & PalaceRule> {
  const { vessel, partner } = confluenceOf(code);
  const points: OpenPoint[] = [
    { code, use: "open" },
    { code: partner, use: "paired" },
  ];
  return { points, rule: { ...rule, trigram, vessel } };
}

/** From the verses, in the order of the stems and branches. */
const NUMBERS = {
  dayStem: [10, 9, 7, 8, 7, 10, 9, 7, 8, 7],
  dayBranch: [7, 10, 8, 8, 10, 7, 7, 10, 9, 9, 10, 7],
  hourStem: [9, 8, 7, 6, 5, 9, 8, 7, 6, 5],
  hourBranch: [9, 8, 7, 6, 5, 4, 9, 8, 7, 6, 5, 4],
};

/** The Luo Shu's palaces. The centre, 5, lodges in Kun. */
const LING_GUI_PALACES: Readonly<Record<number, Palace>> = {
  1: ["kan", "BL62"],
  2: ["kun", "KI6"],
  3: ["zhen", "SJ5"],
  4: ["xun", "GB41"],
  5: ["kun", "KI6"],
  6: ["qian", "SP4"],
  7: ["dui", "SI3"],
  8: ["gen", "PC6"],
  9: ["li", "LU7"],
};

const [CENTRE, GEN] = [5, 8];

export interface LingGuiRule extends PalaceRule {
  readonly id: "remainder";
  readonly day: Pillar;
  readonly hour: Pillar;
  /** Of the day stem, day branch, hour stem and hour branch. */
  readonly numbers: readonly number[];
  readonly sum: number;
  readonly polarity: Polarity;
  readonly divisor: number;
  /** The remainder, or the divisor when there is none. */
  readonly palace: number;
  /** The centre lodges in Kun for men and in Gen for women. `trigram` and `vessel` are then the men's. */
  readonly bySex: boolean;
}

/** The method counts the day's pillar, so it changes at midnight in the school whose day turns then. */
export function lingGuiGrid({ daySchool }: School): SlotGrid {
  return hoursGrid(daySchool);
}

/** For a slot of `lingGuiGrid`. */
export function lingGui(slot: number, school: School): Verdict<LingGuiRule> {
  const start = readingOf(lingGuiGrid(school).startOf(slot));
  const day = dayPillar(pillarDayOf(start, school.daySchool));
  const hour = hourPillar(doubleHourOf(start));
  const numbers = [
    NUMBERS.dayStem[day.stem],
    NUMBERS.dayBranch[day.branch],
    NUMBERS.hourStem[hour.stem],
    NUMBERS.hourBranch[hour.branch],
  ];
  const sum = numbers.reduce((total, number) => total + number);
  const polarity = polarityOf(day.stem);
  const divisor = polarity === "yang" ? 9 : 6;
  const palace = sum % divisor || divisor;
  const bySex = palace === CENTRE && school.lingGuiFive === "bySex";
  const { points, rule } = openPalace(LING_GUI_PALACES[palace], {
    id: "remainder" as const,
    day,
    hour,
    numbers,
    sum,
    polarity,
    divisor,
    palace,
    bySex,
  });
  if (!bySex) return { points, rule };
  const forMen = points.map((point): OpenPoint => ({ ...point, sex: "male" }));
  const forWomen = openPalace(LING_GUI_PALACES[GEN], {}).points.map((point): OpenPoint => ({
    ...point,
    sex: "female",
  }));
  return { points: [...forMen, ...forWomen], rule };
}

/** By hour stem, Jia to Gui. */
const FEI_TENG_PALACES: readonly Palace[] = [
  ["qian", "SP4"],
  ["kun", "BL62"],
  ["gen", "PC6"],
  ["dui", "KI6"],
  ["kan", "GB41"],
  ["li", "LU7"],
  ["zhen", "SJ5"],
  ["xun", "SI3"],
  ["qian", "SP4"],
  ["kun", "BL62"],
];

export interface FeiTengRule extends PalaceRule {
  readonly id: "stemTrigram";
  readonly hourStem: number;
}

export function feiTeng(doubleHour: number): Verdict<FeiTengRule> {
  const hourStem = hourPillar(doubleHour).stem;
  return openPalace(FEI_TENG_PALACES[hourStem], { id: "stemTrigram" as const, hourStem });
}
