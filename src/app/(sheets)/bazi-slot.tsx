import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { SideSheet } from "@/components/bazi/SideSheet";
import { SIDES } from "@/constants/bazi";

export default function SideRoute(): ReactElement {
  const { slot: side, view } = useLocalSearchParams();
  const id = SIDES.find((known) => known === side);
  if (!id) return <Redirect href="/bazi" />;
  return <SideSheet key={id} id={id} firstView={view === "record" ? "record" : "date"} />;
}
