/** Gives each link in turn, a list of columns, the innermost lane in which it touches no other. */
export function assignLanes(links: readonly (readonly number[])[]): number[] {
  const placed: { from: number; to: number; lane: number }[] = [];
  for (const columns of links) {
    const [from, to] = [Math.min(...columns), Math.max(...columns)];
    const taken = placed.filter((other) => other.from <= to && other.to >= from).map(({ lane }) => lane);
    let lane = 0;
    while (taken.includes(lane)) lane += 1;
    placed.push({ from, to, lane });
  }
  return placed.map(({ lane }) => lane);
}
