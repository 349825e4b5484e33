import { useState } from "react";
import { calendarIdOf, type Visit } from "@/lib/core/booking/visit";
import { civilDateOf } from "@/lib/core/calendar/civil";
import { CALENDAR_MIME_TYPE, calendarFileOf } from "@/lib/device/calendarFile";
import { offerFile } from "@/lib/device/files";
import { shareText } from "@/lib/device/shareText";
import { openEventForm } from "@/lib/device/systemCalendar";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { withPurpose } from "@/lib/i18n/purpose";
import { useTimeZone } from "@/lib/moment/useMoment";
import type { CalendarEntry } from "@/types/booking";
import { useFinderWords } from "../useFinderWords";

type Outcome = "copied" | "notSent" | "noForm";

interface Sending {
  /** Of the last attempt, where the user would not otherwise know. */
  readonly outcome: Outcome | null;
  readonly sendText: () => void;
  readonly sendFile: () => void;
  readonly addToCalendar: (visit: Visit) => void;
}

/** The three ways out, in the user's language. `title` may be empty. */
export function useSending(visits: readonly Visit[], title: string, reminderMinutes: number | null): Sending {
  const t = useT();
  const format = useFormat();
  const labels = useChannelLabel();
  const words = useFinderWords();
  const timeZone = useTimeZone();
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  function pointsOf({ fit }: Visit): string {
    const names = fit.openings
      .flatMap(({ points }) => points)
      .map(({ code, sex }) => withPurpose(t, labels.words(code).both, { use: "open", sex }));
    return [...new Set(names)].join(", ");
  }

  const entryOf = (visit: Visit): CalendarEntry => ({
    id: calendarIdOf(visit, title),
    startMs: visit.startMs,
    endMs: visit.endMs,
    title: title || `${t("booking.send.untitled")} · ${pointsOf(visit)}`,
    notes: `${words.sources(visit.fit)} · ${words.window(visit.fit)}`,
    reminderMinutes,
  });

  function message(): string {
    const lines = visits.map(
      (visit) => `${words.date(visit.startMs, "full")} · ${words.span(visit)} · ${pointsOf(visit)}`,
    );
    return [
      title || t("booking.send.untitled"),
      ...lines,
      t("booking.send.zone", { zone: format.zone(timeZone) }),
    ].join("\n");
  }

  async function offerCalendarFile(): Promise<void> {
    const name = `acupuncture-${civilDateOf(visits[0].fit.day)}.ics`;
    await offerFile(name, CALENDAR_MIME_TYPE, calendarFileOf(visits.map(entryOf)));
  }

  function follow(attempt: Promise<unknown>, failure: Outcome): void {
    setOutcome(null);
    attempt.then(
      (result) => result === "copied" && setOutcome(result),
      () => setOutcome(failure),
    );
  }

  return {
    outcome,
    sendText: () => follow(shareText(message()), "notSent"),
    sendFile: () => follow(offerCalendarFile(), "notSent"),
    addToCalendar: (visit) => follow(openEventForm(entryOf(visit)), "noForm"),
  };
}
