import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EditRecord } from "@/components/records/EditRecord";

export default function EditRecordRoute(): ReactElement {
  return <EditRecord id={String(useLocalSearchParams().id)} />;
}
