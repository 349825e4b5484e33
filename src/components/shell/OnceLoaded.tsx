import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { usePalette } from "@/lib/hooks/usePalette";
import { useT } from "@/lib/hooks/useT";
import { useBirths } from "@/lib/stores/births.store";

/** Holds its content back until the birth records, which are read last, have loaded. */
export function OnceLoaded({ children }: { children: ReactNode }): ReactNode {
  const t = useT();
  const { brand } = usePalette();
  const loaded = useBirths((state) => state.loaded);
  return loaded ? (
    children
  ) : (
    <ActivityIndicator className="p-8" color={brand} aria-label={t("records.loading")} />
  );
}
