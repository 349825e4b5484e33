import type { TFunction } from "i18next";
import { mainPoints } from "@/lib/core/methods/glance";
import { useChannelLabel, type ChannelLabels } from "@/lib/hooks/useChannelLabel";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { ClockText } from "@/lib/i18n/clockText";
import type { Format } from "@/lib/i18n/format";
import { withPurpose } from "@/lib/i18n/purpose";
import type { Offer } from "@/types/method";

export interface Wording {
  readonly t: TFunction;
  readonly format: Format;
  readonly labels: ChannelLabels;
}

export function useWording(): Wording {
  return { t: useT(), format: useFormat(), labels: useChannelLabel() };
}

/** What a method offers next and, if that is only a fill, its `next` opening too. */
export function nextText(
  { t, labels }: Wording,
  clock: ClockText,
  { upcoming, next }: { upcoming: Offer; next?: Offer },
): string {
  const parts = ({ points, window }: Offer): { what: string; time: string } => ({
    what: mainPoints(points)
      .map((point) => withPurpose(t, labels.point(point.code), point))
      .join(" / "),
    time: clock.at(window.startMs),
  });
  const first = t("daily.next", parts(upcoming));
  return next && upcoming.window.startMs < next.window.startMs
    ? `${first}\n${t("daily.later", parts(next))}`
    : first;
}
