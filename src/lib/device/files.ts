/** Files on a phone. They may hold patients' data, so every copy in the cache is short-lived. */
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { MS_PER_MINUTE } from "@/lib/core/calendar/units";

const EXPORT_FOLDER = "Backup";
/** Where expo-document-picker puts its copy, on both platforms. */
const PICKER_FOLDER = "DocumentPicker";
/** A share sheet may return before the receiving app has read the file, on iOS even while it is open. */
const GRACE_MS = 10 * MS_PER_MINUTE;

let pendingRemoval: ReturnType<typeof setTimeout> | undefined;

function removeFolder(name: string): void {
  try {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  } catch {
    // The next start tries again.
  }
}

/** Removes the copies that the app was closed too early to remove. */
export function removeCachedBackups(): void {
  [EXPORT_FOLDER, PICKER_FOLDER].forEach(removeFolder);
}

/** Offers the text to other apps. The platforms do not tell whether one took it. */
export async function offerFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, EXPORT_FOLDER, name);
  clearTimeout(pendingRemoval);
  try {
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  } finally {
    pendingRemoval = setTimeout(() => removeFolder(EXPORT_FOLDER), GRACE_MS);
  }
}

/** Many of Android's share sheets cannot save to the device, as that of iOS can. */
export function needsFolderChoice(): boolean {
  return Platform.OS === "android";
}

/** Writes the text into a folder that the user chooses. False if they cancel. */
export async function saveToFolder(name: string, mimeType: string, text: string): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code !== "ERR_PICKER_CANCELLED") throw error;
  });
  if (!folder) return false;
  const file = folder.createFile(name, mimeType);
  try {
    file.write(text);
    return true;
  } catch (error) {
    // An empty file would pass for a backup.
    file.delete();
    throw error;
  }
}

/** Lets the user choose a file of any type, since mail and cloud apps often relabel JSON. Null if cancelled. */
export async function pickFile(maxBytes: number): Promise<Uint8Array | "tooLarge" | null> {
  try {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    // The copy's size, since Android's providers need not state one.
    const file = new File(assets[0].uri);
    return file.size > maxBytes ? "tooLarge" : await file.bytes();
  } finally {
    removeFolder(PICKER_FOLDER);
  }
}
