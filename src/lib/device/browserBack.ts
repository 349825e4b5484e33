import { Platform } from "react-native";

/**
 * Calls `onBack` in place of the browser's back button, which the router cannot hold up, until the
 * returned function is called. Phones, and browsers without the Navigation API, are left alone.
 */
export function catchBrowserBack(onBack: () => void): () => void {
  if (Platform.OS !== "web" || !("navigation" in window)) return () => undefined;
  function hold(event: NavigateEvent): void {
    // The router's own steps through the history are not the user's.
    if (event.navigationType !== "traverse" || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  }
  window.navigation.addEventListener("navigate", hold);
  return () => window.navigation.removeEventListener("navigate", hold);
}
