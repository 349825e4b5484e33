import type { Fit } from "@/lib/core/booking/fits";
import { epochDayAt } from "@/lib/core/calendar/zones";
import type { Target } from "@/lib/core/methods/targets";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { createClockText, type ClockText } from "@/lib/i18n/clockText";
import type { DateStyle } from "@/lib/i18n/format";
import { withPurpose } from "@/lib/i18n/purpose";
import { useTimeZone } from "@/lib/moment/useMoment";
import type { OpenPoint } from "@/types/method";

export interface FinderWords {
  readonly target: (target: Target) => string;
  /** "LU7", or "PC6 (Paired, for women)". */
  readonly point: (point: OpenPoint) => string;
  /** A line for each method: "Fei Teng Ba Fa · LU7". */
  readonly sources: (fit: Fit) => string;
  /** "open 13:00–15:00". */
  readonly window: (fit: Fit) => string;
  readonly date: (instantMs: number, style: DateStyle) => string;
  /** "13:00", and which one if the clocks show it twice. */
  readonly time: (instantMs: number) => string;
  readonly span: ClockText["span"];
}

export function useFinderWords(): FinderWords {
  const t = useT();
  const format = useFormat();
  const labels = useChannelLabel();
  const timeZone = useTimeZone();
  const clockAt = (instantMs: number): ClockText =>
    createClockText(t, format, timeZone, epochDayAt(timeZone, instantMs));
  const span: FinderWords["span"] = (window) => clockAt(window.startMs).span(window);

  const point = (open: OpenPoint): string => withPurpose(t, labels.point(open.code), open);

  function target({ kind, id }: Target): string {
    if (kind === "point") return labels.words(id).both;
    return kind === "channel" ? labels.name(id) : t(`terms.vessel.${id}`);
  }

  return {
    point,
    target,
    span,
    sources: ({ openings }) =>
      openings
        .map(({ method, points }) => `${t(`daily.methods.${method}`)} · ${points.map(point).join(", ")}`)
        .join("\n"),
    window: ({ window }) => t("finder.ownWindow", { span: span(window) }),
    date: (instantMs, style) => format.date(epochDayAt(timeZone, instantMs), style),
    time: (instantMs) => clockAt(instantMs).at(instantMs),
  };
}
