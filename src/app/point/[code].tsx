import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PointPage } from "@/components/pointPage/PointPage";
import { NotFound } from "@/components/shell/NotFound";
import { isPointCode } from "@/lib/core/channels/points";

export default function PointRoute(): ReactElement {
  const code = String(useLocalSearchParams().code).toUpperCase();
  return isPointCode(code) ? <PointPage code={code} /> : <NotFound />;
}
