import { textsIn } from "@/lib/i18n";
import { wordPoint, type PointWords } from "@/lib/i18n/pointWords";
import { useChannelNames } from "@/lib/stores/channelNames.store";
import { useSetting } from "@/lib/stores/settings.store";
import type { ChannelId, PointCode } from "@/types/channel";

export interface ChannelLabels {
  readonly name: (channel: ChannelId) => string;
  readonly abbr: (channel: ChannelId) => string;
  /** A point where only one word fits: its code, or in Chinese and Japanese its name. */
  readonly point: (code: PointCode) => string;
  readonly words: (code: PointCode) => PointWords;
}

/** The user's own channel names, or else the language's. */
export function useChannelLabel(): ChannelLabels {
  const language = useSetting("language");
  const custom = useChannelNames(({ value }) => value);
  const t = textsIn(language);
  const wording = (field: "name" | "abbr") => (channel: ChannelId) =>
    custom.find(({ channelId }) => channelId === channel)?.[field] ?? t(`terms.channel.${field}.${channel}`);
  const abbr = wording("abbr");
  const words = (code: PointCode): PointWords => wordPoint(code, language, abbr);
  return { name: wording("name"), abbr, words, point: (code) => words(code).lead };
}
