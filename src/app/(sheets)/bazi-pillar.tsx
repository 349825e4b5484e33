import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PillarSheet } from "@/components/bazi/PillarSheet";
import { POSITIONS, SLOTS } from "@/constants/bazi";

export default function PillarRoute(): ReactElement {
  const params = useLocalSearchParams();
  const id = SLOTS.find((known) => known === params.slot);
  const position = POSITIONS.find((known) => known === params.position);
  if (!id || !position) return <Redirect href="/bazi" />;
  return <PillarSheet id={id} position={position} choice={params.choice === "1" ? 1 : 0} />;
}
