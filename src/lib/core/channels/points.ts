/** Look-ups in the bundled point table. */
import partners from "../../../constants/data/partners.json";
import table from "../../../constants/data/points.json";
import { SHU_RANKS } from "../../../constants/tradition";
import type { ChannelId, Confluence, Element, Point, PointCode, PointRole } from "../../../types/channel";
import { channelOf } from "./channels";
import { childOf, motherOf } from "./elements";

export const POINTS = table as readonly Point[];

const BY_CODE = new Map(POINTS.map((point) => [point.code, point]));
const CONFLUENCES = partners as Readonly<Partial<Record<PointCode, Confluence>>>;

/** Keyed by channel and role, or channel and element. */
const BY_TRAIT = new Map<string, PointCode>(
  POINTS.flatMap(({ code, channelId, roles, element }) =>
    [...roles, element].map((trait) => [`${channelId} ${trait}`, code] as const),
  ),
);

function required<T>(value: T | undefined, wanted: string): T {
  if (value === undefined) throw new RangeError(`The point table has no ${wanted}`);
  return value;
}

export function isPointCode(value: unknown): value is PointCode {
  return BY_CODE.has(value as PointCode);
}

export function pointOf(code: PointCode): Point {
  return required(BY_CODE.get(code), code);
}

/** A channel's point of a role, or its transporting point of an element. */
export function findPoint(channel: ChannelId, trait: Exclude<PointRole, "confluent"> | Element): PointCode {
  const key = `${channel} ${trait}`;
  return required(BY_TRAIT.get(key), key);
}

/** Rank 0 is the well point, 4 the sea point. */
export function shuPoint(channel: ChannelId, rank: number): PointCode {
  return findPoint(channel, SHU_RANKS[rank]);
}

export const motherPoint = (channel: ChannelId): PointCode =>
  findPoint(channel, motherOf(channelOf(channel).element));

export const childPoint = (channel: ChannelId): PointCode =>
  findPoint(channel, childOf(channelOf(channel).element));

/** The point of the channel's own element. */
export const horaryPoint = (channel: ChannelId): PointCode => findPoint(channel, channelOf(channel).element);

export function confluenceOf(code: PointCode): Confluence {
  return required(CONFLUENCES[code], `confluent point ${code}`);
}
