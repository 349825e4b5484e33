/** How stems, branches, pillars and sides are put into words. */
import type { TFunction } from "i18next";
import { BRANCHES, STEMS } from "@/constants/tradition";
import { settledPillars } from "@/lib/core/bazi/chart";
import type { Layer } from "@/lib/core/bazi/relations";
import { weekdayOf } from "@/lib/core/calendar/civil";
import { branchElement, pillarHanzi, polarityOf, stemElement } from "@/lib/core/calendar/sexagenary";
import type { Format } from "@/lib/i18n/format";
import type { ChartPillar, ChartPillars, PillarUnit } from "@/types/bazi";
import type { Pillar } from "@/types/calendar";
import type { Element, Polarity } from "@/types/channel";
import type { FilledSide } from "./useFilledSide";

/** A stem or a branch. */
export interface Sign {
  readonly hanzi: string;
  readonly element: Element;
  readonly polarity: Polarity;
}

export function signOf(layer: Layer, index: number): Sign {
  const polarity = polarityOf(index);
  return layer === "stem"
    ? { hanzi: STEMS[index].hanzi, element: stemElement(index), polarity }
    : { hanzi: BRANCHES[index].hanzi, element: branchElement(index), polarity };
}

/** "Yang Wood". */
export function natureOf(t: TFunction, { element, polarity }: Sign): string {
  return t("bazi.nature", {
    polarity: t(`terms.polarity.${polarity}`),
    element: t(`terms.element.${element}`),
  });
}

/** Empty for those who read the characters. */
export function soundOf(format: Format, layer: Layer, index: number): string {
  return layer === "stem" ? format.stemSound(index) : format.branchSound(index);
}

/** "甲子 Jia-Zi". A line may break between the characters, so keep it near the start of one. */
export function pillarName(format: Format, pillar: Pillar): string {
  return `${pillarHanzi(pillar)}\u00a0${format.pillarSound(pillar)}`.trim();
}

/** "Year 甲子 Jia-Zi". */
export function placedName(t: TFunction, format: Format, unit: PillarUnit, pillar: Pillar): string {
  return `${t(`terms.pillar.${unit}`)} ${pillarName(format, pillar)}`;
}

export interface NamedPillar {
  readonly pillar: Pillar;
  /** Over its column: "Y". */
  readonly heading: string;
  /** In full: "Year". */
  readonly name: string;
}

/** A chart's certain pillars. */
export function namedPillars(t: TFunction, pillars: ChartPillars): NamedPillar[] {
  return settledPillars(pillars).map(({ unit, pillar }) => ({
    pillar,
    heading: t(`bazi.relations.initial.${unit}`),
    name: t(`terms.pillar.${unit}`),
  }));
}

/** Everything that the drawing of a pillar shows, for screen readers. */
export function spokenPillar(t: TFunction, format: Format, pillar: ChartPillar): string {
  function spoken(layer: Layer, index: number): string {
    const sign = signOf(layer, index);
    return `${soundOf(format, layer, index) || sign.hanzi}, ${natureOf(t, sign)}`;
  }
  const hidden = pillar.hidden.map(({ stem, god }) => `${spoken("stem", stem)}, ${t(`bazi.god.${god}`)}`);
  return [
    format.pillar(pillar),
    `${t("bazi.pillar.stem")} ${spoken("stem", pillar.stem)}, ${t(`bazi.god.${pillar.god}`)}`,
    `${t("bazi.pillar.branch")} ${spoken("branch", pillar.branch)}`,
    `${t("bazi.pillar.hidden")}: ${hidden.join("; ")}`,
  ].join(". ");
}

/** A stepped time goes by its weekday, which is what a visit is planned by. */
export function sideName(t: TFunction, format: Format, { record, source, chart }: FilledSide): string {
  if (record) return record.label;
  if (source.kind === "instant" && chart.timed) {
    const weekday = format.weekdays[weekdayOf(chart.moment.clock.epochDay)];
    return weekday[0].toUpperCase() + weekday.slice(1);
  }
  if (source.kind === "now") return t("common.now");
  return t(source.kind === "daily" ? "bazi.side.daily" : "bazi.side.entered");
}

/** "A: Li Wei". */
export function sideTitle(t: TFunction, format: Format, side: FilledSide): string {
  return t("bazi.side.named", { side: side.id, text: sideName(t, format, side) });
}
