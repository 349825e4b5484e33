import { GestureDetector } from "react-native-gesture-handler";
import { useAnimatedStyle } from "react-native-reanimated";
import { SheetPanel } from "./SheetPanel";

/** Metro evaluates an import where it is first read. Reading these after start-up spares the first sheet that wait. */
export const LOAD_SHEETS_AHEAD = [
  () => useAnimatedStyle,
  () => GestureDetector,
  () => SheetPanel,
] satisfies (() => unknown)[];
