import { useFocusEffect } from "expo-router";
import { useRef, type RefObject } from "react";
import type { View } from "react-native";
import { holds } from "@/lib/core/calendar/spans";
import { useSelection } from "@/lib/moment/selection.store";
import { useReckoning } from "../Reckoning";

/** A ref for a picked point's line. `onPicked` gets it once for each pick, when Daily shows that time. */
export function usePickedLine(onPicked: (line: View | null) => void): RefObject<View | null> {
  const { moment } = useReckoning();
  const picked = useSelection((selection) => selection.picked);
  const shown = picked && holds(picked.window, moment.instantMs) ? picked : null;
  const answered = useRef(picked);
  const line = useRef<View>(null);
  useFocusEffect(() => {
    if (!shown || shown === answered.current) return;
    answered.current = shown;
    onPicked(line.current);
  });
  return line;
}
