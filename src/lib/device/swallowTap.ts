/**
 * Keeps the finger that is down from tapping anything when it lifts. On phones there is nothing to
 * do: a gesture that activates cancels the presses under it.
 */
export function swallowTap(): void {}
