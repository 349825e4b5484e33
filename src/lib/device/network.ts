import { configure, useNetInfo } from "@react-native-community/netinfo";

// By default the library pings an outside host. The app makes no request, so it goes by the system's word.
configure({ reachabilityShouldRun: () => false });

/** False while it is not yet known. */
export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}
