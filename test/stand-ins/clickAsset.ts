import { readFileSync } from "node:fs";
import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";

/** Puts the real click into expo-file-system's in-memory mock, where expo-asset would on a phone. */
export function installClickAsset() {
  const file = new File(Paths.cache, "ExponentAsset-click.wav");
  file.write(new Uint8Array(readFileSync("assets/sounds/click.wav")));
  const downloadAsync = jest.fn(async () => ({ localUri: file.uri }));
  jest.spyOn(Asset, "fromModule").mockReturnValue({ downloadAsync } as unknown as Asset);
  return downloadAsync;
}
