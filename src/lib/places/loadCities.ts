import towns from "@assets/data/towns.bin";
import { readAsset } from "@/lib/device/readAsset";

/** The town list is an asset, which keeps its megabytes out of the bundle. */
export function loadCities(): Promise<Uint8Array> {
  return readAsset(towns);
}
