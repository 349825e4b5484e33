import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { FinderScreen } from "@/components/finder/FinderScreen";

export default function FinderRoute(): ReactElement {
  const { point } = useLocalSearchParams();
  const link = point?.toString();
  return <FinderScreen key={link} link={link} />;
}
