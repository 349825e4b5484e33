import { Asset } from "expo-asset";

export async function readAsset(asset: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(asset).uri);
  if (!response.ok) throw new Error(`An asset could not be loaded: ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
