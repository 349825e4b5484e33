/** How stems, branches, pillars and sides are put into words. */
import type { TFunction } from "i18next";
import { BRANCHES, STEMS } from "@/constants/tradition";
import type { Layer } from "@/lib/core/bazi/relations";
import {
  branchElement,
  pillarHanzi,
  pillarPinyin,
  polarityOf,
  stemElement,
} from "@/lib/core/calendar/sexagenary";
import type { ChartPillar, PillarUnit } from "@/types/bazi";
import type { Pillar } from "@/types/calendar";
import type { Element, Polarity } from "@/types/channel";
import type { FilledSide } from "./useFilledSide";

/** A stem or a branch. */
export interface Sign {
  readonly hanzi: string;
  readonly pinyin: string;
  readonly element: Element;
  readonly polarity: Polarity;
}

export function signOf(layer: Layer, index: number): Sign {
  const polarity = polarityOf(index);
  return layer === "stem"
    ? { ...STEMS[index], element: stemElement(index), polarity }
    : { ...BRANCHES[index], element: branchElement(index), polarity };
}

/** "Yang Wood". */
export function natureOf(t: TFunction, { element, polarity }: Sign): string {
  return t("bazi.nature", {
    polarity: t(`terms.polarity.${polarity}`),
    element: t(`terms.element.${element}`),
  });
}

/** "甲子 Jia-Zi". */
export function pillarName(pillar: Pillar): string {
  return `${pillarHanzi(pillar)}\u00a0${pillarPinyin(pillar)}`;
}

/** "Year 甲子 Jia-Zi". */
export function placedName(t: TFunction, unit: PillarUnit, pillar: Pillar): string {
  return `${t(`terms.pillar.${unit}`)} ${pillarName(pillar)}`;
}

/** Everything that the drawing of a pillar shows, for screen readers. */
export function spokenPillar(t: TFunction, pillar: ChartPillar): string {
  const sign = (layer: Layer, index: number): string =>
    `${signOf(layer, index).pinyin}, ${natureOf(t, signOf(layer, index))}`;
  const hidden = pillar.hidden.map(({ stem, god }) => `${sign("stem", stem)}, ${t(`bazi.god.${god}`)}`);
  return [
    pillarPinyin(pillar),
    `${t("bazi.pillar.stem")} ${sign("stem", pillar.stem)}, ${t(`bazi.god.${pillar.god}`)}`,
    `${t("bazi.pillar.branch")} ${sign("branch", pillar.branch)}`,
    `${t("bazi.pillar.hidden")}: ${hidden.join("; ")}`,
  ].join(". ");
}

export function sideName(t: TFunction, { label, source }: FilledSide): string {
  return label ?? t(source.kind === "now" ? "common.now" : "bazi.side.entered");
}
