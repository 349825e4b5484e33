/** Gives each link, a list of columns, a lane in which it touches no other. Short links lie innermost. */
export function assignLanes(links: readonly (readonly number[])[]): number[] {
  const spans = links.map((columns, link) => ({
    link,
    from: Math.min(...columns),
    to: Math.max(...columns),
  }));
  const lanes: number[] = [];
  for (const span of [...spans].sort((a, b) => a.to - a.from - (b.to - b.from))) {
    const taken = spans
      .filter(({ from, to }) => from <= span.to && to >= span.from)
      .map(({ link }) => lanes[link]);
    let lane = 0;
    while (taken.includes(lane)) lane += 1;
    lanes[span.link] = lane;
  }
  return lanes;
}
