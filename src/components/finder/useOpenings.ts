import { useMemo, useState } from "react";
import { findOpenings, type Opening, type Search } from "@/lib/core/methods/finder";

const PAGE = 12;

interface Openings {
  readonly openings: readonly Opening[];
  /** Null once the period has been searched to its end. */
  readonly showMore: (() => void) | null;
}

/** A search's first openings, a page at a time. */
export function useOpenings(search: Search): Openings {
  const [count, setCount] = useState(PAGE);
  const found = useMemo(() => {
    const first: Opening[] = [];
    for (const opening of findOpenings(search)) {
      // One beyond the page tells whether there is more.
      if (first.push(opening) > count) break;
    }
    return first;
  }, [search, count]);
  return {
    openings: found.slice(0, count),
    showMore: found.length > count ? () => setCount(count + 2 * PAGE) : null,
  };
}
