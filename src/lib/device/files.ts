/** Backup files on a phone. They hold patients' data, so every copy in the cache is short-lived. */
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { MS_PER_MINUTE } from "@/lib/core/calendar/units";

const EXPORT_FOLDER = "Backup";
/** Where expo-document-picker puts its copy, on both platforms. */
const PICKER_FOLDER = "DocumentPicker";
/** Android's share sheet returns before the receiving app has read the file. */
const ANDROID_GRACE_MS = 10 * MS_PER_MINUTE;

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
  clearTimeout(pendingRemoval);
  let mayStillBeRead = false;
  try {
    const file = new File(Paths.cache, EXPORT_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
    mayStillBeRead = Platform.OS === "android";
  } finally {
    if (mayStillBeRead) pendingRemoval = setTimeout(() => removeFolder(EXPORT_FOLDER), ANDROID_GRACE_MS);
    else removeFolder(EXPORT_FOLDER);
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
