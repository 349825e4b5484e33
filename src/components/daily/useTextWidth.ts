import { Platform, useWindowDimensions, type DimensionValue } from "react-native";

const POINTS_PER_REM = 16;

/** Makes a width grow with the user's text size, as far as the text in it does. */
export function useTextWidth(maxScale: number): (points: number) => DimensionValue {
  const scale = Math.min(useWindowDimensions().fontScale, maxScale);
  // A browser scales text through the root's font size, of which `fontScale` knows nothing.
  return (points) =>
    Platform.OS === "web" ? (`${points / POINTS_PER_REM}rem` as DimensionValue) : points * scale;
}
