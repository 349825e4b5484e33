/** A finger that rests this long, and strays no farther, has asked to move a group. */
export const LONG_PRESS = { durationMs: 350, maxDistance: 10 } as const;
