import Constants from "expo-constants";
import { openURL } from "expo-linking";
import { Platform } from "react-native";

/** Opens the paid edition's store page, as set in app.json. The browser gets Android's. */
export async function openStorePage(): Promise<void> {
  const pages: Record<"ios" | "android", string> = Constants.expoConfig?.extra?.storePages;
  await openURL(pages[Platform.OS === "ios" ? "ios" : "android"]);
}
