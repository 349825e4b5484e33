import { useWindowDimensions } from "react-native";

/** The smallest tablets, held upright. */
const TWO_PANES_WIDTH = 740;

/** Whether the window has room for two columns side by side. */
export function useTwoPanes(): boolean {
  return useWindowDimensions().width >= TWO_PANES_WIDTH;
}
