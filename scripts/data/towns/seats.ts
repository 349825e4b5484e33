/** Gives official divisions a place each. */
import type { City } from "./geoNames";

/** `candidatesFor` gives groups of places, surest first. The surest claims win, and a place serves only once. */
export function assignSeats<Division extends { name: string }>(
  divisions: readonly Division[],
  candidatesFor: (division: Division) => City[][],
): Map<Division, City> {
  const claims = divisions.flatMap((division) =>
    candidatesFor(division).flatMap((group, doubt) => group.map((city) => ({ division, city, doubt }))),
  );
  const seats = new Map<Division, City>();
  const taken = new Set<City>();
  for (const { division, city } of claims.sort((one, other) => one.doubt - other.doubt)) {
    if (seats.has(division) || taken.has(city)) continue;
    seats.set(division, city);
    taken.add(city);
    city.seatOf.push(division.name);
  }
  return seats;
}
