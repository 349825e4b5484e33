/**
 * Keeps the finger that is down from tapping anything when it lifts. On phones each button that can
 * be held does so itself, by having an `onLongPress`.
 */
export function swallowTap(): void {}
