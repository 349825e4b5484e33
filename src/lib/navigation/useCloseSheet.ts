import { useNavigation } from "expo-router";

/**
 * Closes a sheet in the same render as the choice made in it. `goBack` waits in the router's queue,
 * so the sheet would first be drawn again with that choice. A sheet always has a screen behind it.
 */
export function useCloseSheet(): () => void {
  return useNavigation().goBack;
}
