import type { ReactElement } from "react";
import { Footnote } from "@/components/ui/Footnote";
import { Segments } from "@/components/ui/Segments";
import { momentAt } from "@/lib/core/calendar/moment";
import type { VisitSearch } from "@/lib/core/methods/finder";
import { useT } from "@/lib/hooks/useT";
import { reckonedBy } from "@/lib/i18n/clockText";
import { useFinderWords } from "../useFinderWords";

interface StartChoiceProps {
  /** The time that Daily shows. */
  selectedMs: number;
  fromSelected: boolean;
  onChoose: (fromSelected: boolean) => void;
}

export function StartChoice({ selectedMs, fromSelected, onChoose }: StartChoiceProps): ReactElement {
  const t = useT();
  const words = useFinderWords();
  const time = `${words.date(selectedMs, "full")} ${words.time(selectedMs)}`;
  return (
    <Segments
      label={t("booking.start")}
      options={[
        { value: "now", label: t("finder.fromNow"), testID: "from-now" },
        { value: "selected", label: t("finder.fromSelected", { time }), testID: "from-selected" },
      ]}
      selected={fromSelected ? "selected" : "now"}
      onSelect={(value) => onChoose(value === "selected")}
    />
  );
}

/** What was searched, and by which time. */
export function SearchPeriod({ search: { period, basis } }: { search: VisitSearch }): ReactElement {
  const t = useT();
  const words = useFinderWords();
  const from = `${words.date(period.startMs, "long")} ${words.time(period.startMs)}`;
  const to = words.date(period.endMs - 1, "long");
  const reckoning = reckonedBy(t, momentAt(period.startMs, basis));
  return <Footnote testID="finder-period">{`${t("finder.period", { from, to })} ${reckoning}`}</Footnote>;
}
