import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { BirthForm } from "@/components/records/BirthForm";
import { SIDES } from "@/constants/bazi";
import { birthFromParams } from "@/lib/core/input/birth";
import { amendSide } from "@/lib/stores/chartSides.store";

export default function NewRecordRoute(): ReactElement {
  const params = useLocalSearchParams();
  const side = SIDES.find((known) => known === params.slot);
  return (
    <BirthForm
      prefill={birthFromParams(params)}
      onSaved={side && ((id) => amendSide(side, { kind: "record", id }))}
    />
  );
}
