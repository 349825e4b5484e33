import table from "../../../constants/data/locations.json";
import type { PointLocation } from "../../../types/anatomy";
import type { PointCode } from "../../../types/channel";

/** After the WHO Standard Acupuncture Point Locations (2008) and GB/T 12346-2021. */
export function locationOf(code: PointCode): PointLocation {
  return (table as Record<string, unknown>)[code] as PointLocation;
}
