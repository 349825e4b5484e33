import { useState } from "react";
import { searchBirths } from "@/lib/core/input/searchBirths";
import type { BirthRecord } from "@/types/birth";
import { useT } from "./useT";

interface RecordSearch {
  readonly query: string;
  readonly setQuery: (query: string) => void;
  readonly found: readonly BirthRecord[];
}

function lastSaved(before: readonly BirthRecord[], after: readonly BirthRecord[]): BirthRecord | undefined {
  const known = new Set(before);
  return after.filter((record) => !known.has(record)).at(-1);
}

/** A search of the records. One that would hide a record just saved is cleared, and that record leads. */
export function useRecordSearch(records: readonly BirthRecord[]): RecordSearch {
  const t = useT();
  const months = [t("calendar.months"), t("calendar.monthsInDate")].map((names) => names.split("|"));
  const [{ query, leadId }, setSearch] = useState<{ query: string; leadId?: string }>({ query: "" });
  const [seen, setSeen] = useState(records);
  if (seen !== records) {
    setSeen(records);
    const saved = lastSaved(seen, records);
    if (saved && searchBirths([saved], query, months).length === 0)
      setSearch({ query: "", leadId: saved.id });
  }
  const found = searchBirths(records, query, months);
  const lead = leadId === undefined ? undefined : found.find(({ id }) => id === leadId);
  return {
    query,
    setQuery: (typed) => setSearch({ query: typed }),
    found: lead ? [lead, ...found.filter((record) => record !== lead)] : found,
  };
}
