import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { DAILY_GROUP_IDS, isGroupLocked } from "@/components/daily/cards/registry";
import { MethodSheet } from "@/components/daily/MethodSheet";
import { NotFound } from "@/components/shell/NotFound";
import { UpgradeSheet } from "@/components/paywall/UpgradeSheet";

export default function MethodRoute(): ReactElement {
  const { id } = useLocalSearchParams();
  const group = DAILY_GROUP_IDS.find((known) => known === id);
  if (!group) return <NotFound />;
  return isGroupLocked(group) ? <UpgradeSheet wanted="methods" /> : <MethodSheet id={group} />;
}
