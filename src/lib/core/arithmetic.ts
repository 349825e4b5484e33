/** The remainder that is never negative. */
export function mod(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

/** The item at `index` of a list that wraps around. */
export function cyclic<T>(items: readonly T[], index: number): T {
  return items[mod(index, items.length)];
}

/** 0, 1, … count − 1. */
export function range(count: number): number[] {
  const numbers: number[] = [];
  for (let next = 1; next <= count; next++) numbers.push(next - 1);
  return numbers;
}

/** How many items of an ascending list are at most `value`. */
export function countAtMost(ascending: readonly number[], value: number): number {
  let low = 0;
  let high = ascending.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (ascending[middle] <= value) low = middle + 1;
    else high = middle;
  }
  return low;
}
