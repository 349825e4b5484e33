/** Look-ups in the bundled point table. */
import partners from "../../../constants/data/partners.json";
import table from "../../../constants/data/points.json";
import { SHU_RANKS } from "../../../constants/tradition";
import type { ChannelId, Confluence, Element, Point, PointCode, PointRole } from "../../../types/channel";
import { cached } from "../cached";
import { channelOf } from "./channels";
import { childOf, motherOf } from "./elements";

export const POINTS = table as readonly Point[];

const BY_CODE = new Map(POINTS.map((point) => [point.code, point]));
const CONFLUENCES = partners as Readonly<Partial<Record<PointCode, Confluence>>>;

/** A channel's points by role, and by element. */
const traitsOf = cached(
  (channel: ChannelId) =>
    new Map(
      POINTS.filter(({ channelId }) => channelId === channel).flatMap(({ code, roles, element }) =>
        [...roles, element].map((trait) => [trait, code] as const),
      ),
    ),
);

function missing(wanted: string): never {
  throw new RangeError(`The point table has no ${wanted}`);
}

export function isPointCode(value: unknown): value is PointCode {
  return BY_CODE.has(value as PointCode);
}

export function pointOf(code: PointCode): Point {
  return BY_CODE.get(code) ?? missing(code);
}

/** A channel's point of a role, or its transporting point of an element. */
export function findPoint(channel: ChannelId, trait: Exclude<PointRole, "confluent"> | Element): PointCode {
  return traitsOf(channel).get(trait) ?? missing(`${channel} ${trait}`);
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
  return CONFLUENCES[code] ?? missing(`confluent point ${code}`);
}
