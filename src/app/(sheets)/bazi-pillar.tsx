import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PillarSheet } from "@/components/bazi/PillarSheet";
import { PILLAR_UNITS, SIDES } from "@/constants/bazi";

export default function PillarRoute(): ReactElement {
  const params = useLocalSearchParams();
  const id = SIDES.find((known) => known === params.slot);
  const unit = PILLAR_UNITS.find((known) => known === params.position);
  if (!id || !unit) return <Redirect href="/bazi" />;
  return <PillarSheet id={id} unit={unit} choice={params.choice === "1" ? 1 : 0} />;
}
