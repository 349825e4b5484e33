import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { BirthForm } from "@/components/records/BirthForm";
import { birthFromParams } from "@/lib/core/input/birth";

export default function NewRecordRoute(): ReactElement {
  return <BirthForm prefill={birthFromParams(useLocalSearchParams())} />;
}
