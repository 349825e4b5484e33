import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LuckSheet } from "@/components/bazi/luck/LuckSheet";
import { SIDES } from "@/constants/bazi";
import { isLocked } from "@/lib/edition";

export default function LuckRoute(): ReactElement {
  const { slot, decade } = useLocalSearchParams();
  const id = SIDES.find((known) => known === slot);
  if (!id || isLocked("baziExtras")) return <Redirect href="/bazi" />;
  return <LuckSheet id={id} decadeIndex={Number(decade)} />;
}
