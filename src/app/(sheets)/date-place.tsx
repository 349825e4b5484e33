import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { DatePlaceSheet } from "@/components/datePlace/DatePlaceSheet";

export default function DatePlaceRoute(): ReactElement {
  return <DatePlaceSheet startAtLongitude={useLocalSearchParams().focus === "longitude"} />;
}
