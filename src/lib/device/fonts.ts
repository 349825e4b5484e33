import { isRunningInExpoGo } from "expo";
import { loadAsync } from "expo-font";

/** A built app has its fonts embedded, and the web has `webFonts`. Only Expo Go must fetch them first. */
export async function loadFontsInExpoGo(): Promise<void> {
  if (__DEV__ && isRunningInExpoGo()) await loadAsync((await import("./fontFiles")).FONT_FILES);
}
