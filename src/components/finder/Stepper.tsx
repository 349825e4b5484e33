import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Label } from "@/components/ui/Label";
import { useT } from "@/lib/hooks/useT";

interface StepperProps<Value> {
  label: string;
  /** The label is only spoken, and the value takes its place. */
  bare?: boolean;
  text: string;
  /** A number goes down and up; a time goes earlier and later. */
  kind: "number" | "time";
  /** The values on either side; null at a limit. */
  down: Value | null;
  up: Value | null;
  onStep: (value: Value) => void;
  testID: string;
}

export function Stepper<Value>({
  label,
  bare,
  text,
  kind,
  down,
  up,
  onStep,
  testID,
}: StepperProps<Value>): ReactElement {
  const t = useT();
  const icons = kind === "number" ? { down: Minus, up: Plus } : { down: ChevronLeft, up: ChevronRight };
  const button = (way: "down" | "up", value: Value | null): ReactElement => (
    <Button
      variant="outline"
      icon={icons[way]}
      iconOnly
      label={t(`booking.step.${kind}.${way}`, { label })}
      disabled={value === null}
      testID={`${testID}-${way}`}
      onPress={() => value !== null && onStep(value)}
    />
  );
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      {!bare && (
        <Label variant="strong" className="grow">
          {label}
        </Label>
      )}
      <View className={`max-w-full flex-row items-center ${bare ? "flex-1" : ""}`}>
        {button("down", down)}
        <Label
          variant={bare ? "title" : "strong"}
          aria-live="polite"
          testID={testID}
          className="min-w-18 shrink grow px-1 text-center"
        >
          {text}
        </Label>
        {button("up", up)}
      </View>
    </View>
  );
}
