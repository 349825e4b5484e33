/** The Korean four-needle (Sa-Am) formulas. */
import type { ChannelId, Element, PointCode, Polarity } from "../../../types/channel";
import { channelOf } from "./channels";
import { childOf, controllerOf, motherOf } from "./elements";
import { findPoint, horaryPoint } from "./points";

export type SaAmCondition = "deficiency" | "excess" | "cold" | "heat";

export interface SaAmFormula {
  /** In each pair, the point on the affected channel comes first. */
  readonly tonify: readonly [PointCode, PointCode];
  readonly sedate: readonly [PointCode, PointCode];
}

/** Fire is always the Heart or Small Intestine, never the Pericardium or San Jiao. */
const ELEMENT_CHANNELS: Readonly<Record<Polarity, Record<Element, ChannelId>>> = {
  yin: { wood: "LR", fire: "HT", earth: "SP", metal: "LU", water: "KI" },
  yang: { wood: "GB", fire: "SI", earth: "ST", metal: "LI", water: "BL" },
};

/** The elements to tonify and to sedate. Cold and heat follow the fire/water rule; schools differ there. */
const RULES: Readonly<Record<SaAmCondition, (own: Element) => readonly [Element, Element]>> = {
  deficiency: (own) => [motherOf(own), controllerOf(own)],
  excess: (own) => [controllerOf(own), childOf(own)],
  cold: () => ["fire", "water"],
  heat: () => ["water", "fire"],
};

/** A channel's point of an element, and the own point of that element's channel. */
function needlesOf(channel: ChannelId, element: Element): readonly [PointCode, PointCode] {
  const peers = ELEMENT_CHANNELS[channelOf(channel).polarity];
  // Where those would be one point, fire and water borrow from each other's channel.
  const second =
    peers[element] === channel
      ? findPoint(peers[element === "fire" ? "water" : "fire"], element)
      : horaryPoint(peers[element]);
  return [findPoint(channel, element), second];
}

export function saAmFormula(channel: ChannelId, condition: SaAmCondition): SaAmFormula {
  const [tonified, sedated] = RULES[condition](channelOf(channel).element);
  return { tonify: needlesOf(channel, tonified), sedate: needlesOf(channel, sedated) };
}
