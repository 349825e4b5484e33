const disc = (x: number, y: number, radius: number): string =>
  `M${(x - radius).toFixed(2)} ${y.toFixed(2)}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

const hours = Array.from({ length: 12 }, (_, hour) => {
  const angle = (hour * Math.PI) / 6;
  return disc(50 + 37 * Math.sin(angle), 50 - 37 * Math.cos(angle), hour === 1 ? 9 : 4);
});

/** The app's mark on a 100 × 100 canvas: twelve double hours, and a needle in the open one. */
export const EMBLEM = {
  dots: [...hours, disc(39, 69, 5.5)].join(""),
  needle: "M39 69L68.5 18",
  needleWidth: 4,
} as const;
