import { useEffect, useState } from "react";
import type { PlaceSearch } from "@/types/place";

/** A quicker answer shows no spinner, which would only flicker. */
const SLOW_MS = 200;

export interface PlaceAnswer<Place> {
  readonly status: "idle" | "slow" | "found" | "failed";
  readonly places: readonly Place[];
}

const IDLE: PlaceAnswer<never> = { status: "idle", places: [] };

/** The answer to this very query, in the same frame if the source can give it, and never that to another. */
export function usePlaceQuery<Place>(source: PlaceSearch<Place>, query: string): PlaceAnswer<Place> {
  const [awaited, setAwaited] = useState<PlaceAnswer<Place> & { readonly query: string }>();
  const isBlank = query.trim() === "";
  const atOnce = isBlank ? undefined : source.searchAtOnce?.(query);
  const mustWait = !isBlank && atOnce === undefined;

  useEffect(() => {
    if (!mustWait) return;
    let isLatest = true;
    const slow = setTimeout(() => setAwaited({ query, status: "slow", places: [] }), SLOW_MS);
    function settle(settled: PlaceAnswer<Place>): void {
      clearTimeout(slow);
      if (isLatest) setAwaited({ query, ...settled });
    }
    source.search(query).then(
      (places) => settle({ status: "found", places }),
      () => settle({ status: "failed", places: [] }),
    );
    return () => {
      isLatest = false;
      clearTimeout(slow);
    };
  }, [source, query, mustWait]);

  if (atOnce) return { status: "found", places: atOnce };
  return awaited?.query === query ? awaited : IDLE;
}
