import { useEffect, useState } from "react";
import type { PlaceSearch } from "@/types/place";

/** A quicker answer shows no spinner, which would only flicker. */
const SLOW_MS = 200;

export interface PlaceAnswer<Place> {
  readonly status: "idle" | "slow" | "found" | "failed";
  readonly places: readonly Place[];
}

const IDLE: PlaceAnswer<never> = { status: "idle", places: [] };

/** The answer to the latest query. The one before it stays up for a moment, and a late one is dropped. */
export function usePlaceQuery<Place>(source: PlaceSearch<Place>, query: string): PlaceAnswer<Place> {
  const [answer, setAnswer] = useState<PlaceAnswer<Place>>(IDLE);
  const isBlank = query.trim() === "";
  if (isBlank && answer !== IDLE) setAnswer(IDLE);

  useEffect(() => {
    if (isBlank) return;
    let isLatest = true;
    const slow = setTimeout(() => setAnswer({ status: "slow", places: [] }), SLOW_MS);
    function settle(settled: PlaceAnswer<Place>): void {
      clearTimeout(slow);
      if (isLatest) setAnswer(settled);
    }
    source.search(query).then(
      (places) => settle({ status: "found", places }),
      () => settle({ status: "failed", places: [] }),
    );
    return () => {
      isLatest = false;
      clearTimeout(slow);
    };
  }, [source, query, isBlank]);

  return answer;
}
