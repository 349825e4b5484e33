import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { UpgradeSheet } from "@/components/paywall/UpgradeSheet";
import { isLocked, PAID_FEATURES } from "@/lib/edition";

export default function UpgradeRoute(): ReactElement {
  const { feature } = useLocalSearchParams();
  const wanted = PAID_FEATURES.find((known) => known === feature) ?? PAID_FEATURES[0];
  return isLocked(wanted) ? <UpgradeSheet wanted={wanted} /> : <Redirect href="/" />;
}
