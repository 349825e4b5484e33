import type { PlaceResult } from "@/types/place";

/** "Austin, Texas", but "Berlin" where the region bears the town's name. */
export function townWording({ name, region }: Pick<PlaceResult, "name" | "region">): string {
  return region === undefined || region.startsWith(name) ? name : `${name}, ${region}`;
}
