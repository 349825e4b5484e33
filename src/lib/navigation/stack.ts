import type { NativeStackNavigationOptions } from "expo-router";
import type { Exposure } from "@/lib/exposure/gate";

interface StackedRoute {
  readonly key: string;
  readonly name: string;
}

const placeOf = (route: StackedRoute, stack: readonly StackedRoute[]): number =>
  stack.findIndex(({ key }) => key === route.key);

const isSheet = ({ name }: StackedRoute): boolean => name.startsWith("(sheets)/");

/** A sheet slides in by itself, over the screen that opened it. */
const SHEET: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: "transparentModal",
  animation: "none",
  contentStyle: { backgroundColor: "transparent" },
};

/** How the root stack presents one of its routes. */
export function screenOptions(
  route: StackedRoute,
  stack: readonly StackedRoute[],
): NativeStackNavigationOptions {
  if (isSheet(route)) return SHEET;
  const place = placeOf(route, stack);
  const isOverSheet = stack.some((other, index) => index < place && isSheet(other));
  return {
    headerShown: false,
    // Over a sheet iOS would make it a page sheet, whose offset leaves a footer under the keyboard.
    presentation: isOverSheet ? "fullScreenModal" : "card",
    // From iOS 26 the back swipe starts anywhere, and would take a drag that misses the slider's thumb.
    ...(route.name === "metronome" && { fullScreenGestureEnabled: false }),
  };
}

export function exposureOf(route: StackedRoute, stack: readonly StackedRoute[]): Exposure {
  const covers = stack.slice(placeOf(route, stack) + 1).filter((other) => !isSheet(other)).length;
  return covers === 0 ? "shown" : covers === 1 ? "beneath" : "hidden";
}
