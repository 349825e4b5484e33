import { useMemo } from "react";
import { pointOf } from "@/lib/core/channels/points";
import { textsIn } from "@/lib/i18n";
import { useChannelNames } from "@/lib/stores/channelNames.store";
import { useSetting } from "@/lib/stores/settings.store";
import type { ChannelId, PointCode } from "@/types/channel";

export interface ChannelLabels {
  readonly name: (channel: ChannelId) => string;
  readonly abbr: (channel: ChannelId) => string;
  /** A point's code under its channel's abbreviation, such as "LU7" or "Di4". */
  readonly point: (code: PointCode) => string;
}

/** The user's own channel names, or else the language's. */
export function useChannelLabel(): ChannelLabels {
  const language = useSetting("language");
  const custom = useChannelNames(({ value }) => value);
  return useMemo(() => {
    const t = textsIn(language);
    const wording = (field: "name" | "abbr") => (channel: ChannelId) =>
      custom.find(({ channelId }) => channelId === channel)?.[field] ??
      t(`terms.channel.${field}.${channel}`);
    const abbr = wording("abbr");
    function point(code: PointCode): string {
      const { channelId, number } = pointOf(code);
      const prefix = abbr(channelId);
      // "M1" and point 1 must not read as "M11".
      return /[\d０-９]$/.test(prefix) ? `${prefix}-${number}` : `${prefix}${number}`;
    }
    return { name: wording("name"), abbr, point };
  }, [custom, language]);
}
