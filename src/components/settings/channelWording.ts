/** The rules for a channel's own name and abbreviation. */
import { MAX_CHANNEL_ABBR_LENGTH, MAX_CHANNEL_NAME_LENGTH } from "@/constants/limits";
import { CHANNELS } from "@/constants/tradition";
import { parseLabel } from "@/lib/core/input/label";
import type { ChannelId } from "@/types/channel";

export const MAX_LENGTHS = { name: MAX_CHANNEL_NAME_LENGTH, abbr: MAX_CHANNEL_ABBR_LENGTH };

export type WordingField = keyof typeof MAX_LENGTHS;

/** Gives each channel's name, or each one's abbreviation. */
type WordingOf = (channel: ChannelId) => string;

export function parseWording(field: WordingField, typed: string): ReturnType<typeof parseLabel> {
  return parseLabel(typed, MAX_LENGTHS[field]);
}

/** Russian abbreviates channels in Latin letters, which these Cyrillic ones cannot be told from. */
const CYRILLIC_TWINS = "АВЕКМНОРСТХ";
const LATIN_TWINS = "ABEKMHOPCTX";

function appearanceOf(wording: string): string {
  const letters = wording
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s.-]/g, "");
  return Array.from(letters, (letter) => LATIN_TWINS[CYRILLIC_TWINS.indexOf(letter)] ?? letter).join("");
}

/** Another channel that would read like this one under `wording`. */
export function channelReadingAlike(
  channel: ChannelId,
  wording: string,
  shown: WordingOf,
): ChannelId | undefined {
  const wanted = appearanceOf(wording);
  return CHANNELS.find((other) => other !== channel && appearanceOf(shown(other)) === wanted);
}

/** Channels that read alike all the same, after a change of language or an import. */
export function clashingChannels(shown: WordingOf): ChannelId[] {
  return CHANNELS.filter((channel) => channelReadingAlike(channel, shown(channel), shown));
}
