/** Orders of ids. */

/**
 * A stored order made to fit today's ids. Unknown and repeated ids are dropped, and one that it
 * lacks stands at its default index.
 */
export function reconcileOrder(defaultIds: readonly string[], storedIds: readonly string[]): string[] {
  const order = [...new Set(storedIds)].filter((id) => defaultIds.includes(id));
  defaultIds.forEach((id, index) => {
    if (!order.includes(id)) order.splice(index, 0, id);
  });
  return order;
}

/** Moves an id to an index; one beyond either end counts as that end. */
export function moveTo(order: readonly string[], id: string, index: number): string[] {
  const others = order.filter((other) => other !== id);
  others.splice(Math.max(0, index), 0, id);
  return others;
}

export function isSameOrder(first: readonly string[], second: readonly string[]): boolean {
  return first.length === second.length && first.every((id, index) => id === second[index]);
}
