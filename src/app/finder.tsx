import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { FinderScreen } from "@/components/finder/FinderScreen";
import { isPointCode } from "@/lib/core/channels/points";

export default function FinderRoute(): ReactElement {
  const { point } = useLocalSearchParams();
  return (
    <FinderScreen
      key={String(point)}
      initialTarget={isPointCode(point) ? { kind: "point", id: point } : null}
    />
  );
}
