import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { DAILY_GROUP_IDS, DAILY_GROUPS } from "@/components/daily/groups";
import { MethodSheet } from "@/components/daily/MethodSheet";
import { NotFound } from "@/components/shell/NotFound";
import { UpgradeSheet } from "@/components/paywall/UpgradeSheet";
import { isMethodLocked } from "@/lib/edition";

export default function MethodRoute(): ReactElement {
  const { id } = useLocalSearchParams();
  const group = DAILY_GROUP_IDS.find((known) => known === id);
  if (!group) return <NotFound />;
  return isMethodLocked(DAILY_GROUPS[group].method) ? (
    <UpgradeSheet wanted="methods" />
  ) : (
    <MethodSheet id={group} />
  );
}
