/** Gives a search's first results, as many as are asked for. Asked for more, it goes on where it stopped. */
export function pagerOf<Result>(results: Iterator<Result>): (count: number) => Result[] {
  const found: Result[] = [];
  return (count) => {
    while (found.length < count) {
      const next = results.next();
      if (next.done) break;
      found.push(next.value);
    }
    return found.slice(0, count);
  };
}

export const firstOf = <Result>(results: Iterator<Result>, count: number): Result[] =>
  pagerOf(results)(count);
