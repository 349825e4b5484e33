/**
 * What counts as the second half of a double tap: a touch within this many points of the first,
 * this soon after the screen has changed. Counting from the change allows for a slow phone.
 */
export const DOUBLE_TAP = { reach: 24, withinMs: 400 } as const;
