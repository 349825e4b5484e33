import { useShallow } from "zustand/react/shallow";
import { schoolOf } from "@/lib/core/school";
import { useSettings } from "@/lib/stores/settings.store";
import type { School } from "@/types/school";

/** The choices as they stand in My school, for naming them. Calculations take `useSchool`. */
export function useChosenSchool(): School {
  return useSettings(useShallow(({ value }) => schoolOf(value)));
}

/** The user's school. A known latitude settles the hemisphere here; without one the core goes by the zone. */
export function useSchool(): School {
  return useSettings(
    useShallow(({ value }): School => {
      const school = schoolOf(value);
      if (school.hemisphere !== "byPlace" || value.latitude === null) return school;
      return { ...school, hemisphere: value.latitude < 0 ? "south" : "north" };
    }),
  );
}
