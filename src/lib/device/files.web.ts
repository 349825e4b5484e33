/** Files in a browser, which has neither expo-file-system nor a share sheet for files. */
import { getDocumentAsync } from "expo-document-picker";
import { MS_PER_MINUTE } from "@/lib/core/calendar/units";

/** A browser keeps no copies between visits. */
export function removeCachedBackups(): void {}

export async function offerFile(name: string, mimeType: string, text: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MS_PER_MINUTE);
}

/** A download is saved to the device as it is. */
export function needsFolderChoice(): boolean {
  return false;
}

export async function saveToFolder(): Promise<boolean> {
  return false;
}

export async function pickFile(maxBytes: number): Promise<Uint8Array | "tooLarge" | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.[0]?.file) return null;
  const { file, uri } = assets[0];
  URL.revokeObjectURL(uri);
  return file.size > maxBytes ? "tooLarge" : new Uint8Array(await file.arrayBuffer());
}
