import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { SlotSheet } from "@/components/bazi/SlotSheet";
import { SLOTS } from "@/constants/bazi";

export default function SlotRoute(): ReactElement {
  const { slot, view } = useLocalSearchParams();
  const id = SLOTS.find((known) => known === slot);
  if (!id) return <Redirect href="/bazi" />;
  return <SlotSheet key={id} id={id} firstView={view === "record" ? "record" : "date"} />;
}
