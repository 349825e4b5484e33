/** Colour arithmetic on "#rrggbb" strings. */

export function channelsOf(hex: string): number[] {
  return [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
}

function hexOf(channels: readonly number[]): string {
  return `#${channels.map((value) => Math.round(value).toString(16).padStart(2, "0")).join("")}`;
}

/** The same hue and saturation, with its strongest channel at `peak`. Black stays black. */
export function brighten(hex: string, peak: number): string {
  const channels = channelsOf(hex);
  return hexOf(channels.map((value) => (value * peak) / Math.max(...channels, 1)));
}

/** `share` of `top` laid over `ground`. */
export function blend(top: string, ground: string, share: number): string {
  const below = channelsOf(ground);
  return hexOf(channelsOf(top).map((value, index) => value * share + below[index] * (1 - share)));
}

/** WCAG 2's relative luminance. */
function luminance(hex: string): number {
  const [red, green, blue] = channelsOf(hex).map((value) =>
    value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function contrastRatio(first: string, second: string): number {
  const [a, b] = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(a / b, b / a);
}

/** The straight line between two colours, in channel steps. */
export function distance(first: string, second: string): number {
  const other = channelsOf(second);
  return Math.hypot(...channelsOf(first).map((value, index) => value - other[index]));
}
