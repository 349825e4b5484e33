/** The rules for a channel's own name and abbreviation. */
import { MAX_CHANNEL_ABBR_LENGTH, MAX_CHANNEL_NAME_LENGTH } from "@/constants/limits";
import { CHANNELS } from "@/constants/tradition";
import { parseLabel } from "@/lib/core/input/label";
import type { ChannelId } from "@/types/channel";

export const MAX_LENGTHS = { name: MAX_CHANNEL_NAME_LENGTH, abbr: MAX_CHANNEL_ABBR_LENGTH };

export type WordingField = keyof typeof MAX_LENGTHS;

type AbbreviationOf = (channel: ChannelId) => string;

/** Pasted text brings these along, and they would use up an abbreviation's five characters. */
const UNSEEN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

export function parseWording(field: WordingField, typed: string): ReturnType<typeof parseLabel> {
  return parseLabel(typed.replace(UNSEEN, ""), MAX_LENGTHS[field]);
}

/** Russian abbreviates channels in Latin letters, which these Cyrillic ones cannot be told from. */
const CYRILLIC_TWINS = "АВЕКМНОРСТХ";
const LATIN_TWINS = "ABEKMHOPCTX";

function appearanceOf(abbr: string): string {
  const letters = abbr
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s.-]/g, "");
  return Array.from(letters, (letter) => LATIN_TWINS[CYRILLIC_TWINS.indexOf(letter)] ?? letter).join("");
}

/** Another channel whose points would read like this channel's under `abbr`. */
export function channelSharingAbbr(
  channel: ChannelId,
  abbr: string,
  shown: AbbreviationOf,
): ChannelId | undefined {
  const wanted = appearanceOf(abbr);
  return CHANNELS.find((other) => other !== channel && appearanceOf(shown(other)) === wanted);
}

/** Channels that read alike all the same, after a change of language or an import. */
export function clashingChannels(shown: AbbreviationOf): ChannelId[] {
  return CHANNELS.filter((channel) => channelSharingAbbr(channel, shown(channel), shown));
}
