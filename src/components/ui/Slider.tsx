import NativeSlider from "@react-native-community/slider";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/lib/hooks/usePalette";
import { Button } from "./Button";

interface SliderProps {
  /** Spoken, as are the value's text and the buttons' labels. */
  label: string;
  valueText: string;
  decreaseLabel: string;
  increaseLabel: string;
  value: number;
  min: number;
  max: number;
  /** Called all through a drag, since one that the system cancels has no end. */
  onChange: (value: number) => void;
  testID?: string;
}

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

const styles = StyleSheet.create({ track: { height: 44 } });

/** A slider of whole numbers, between buttons that step it by one. */
export function Slider({ value, min, max, onChange, ...texts }: SliderProps): ReactElement {
  const { brand, fieldEdge } = usePalette();
  const step = (by: number): void => onChange(Math.min(max, Math.max(min, value + by)));
  return (
    <View className="flex-row items-center gap-2.5">
      <Button
        variant="outline"
        icon={Minus}
        iconOnly
        label={texts.decreaseLabel}
        disabled={value <= min}
        onPress={() => step(-1)}
      />
      {/* The library's own element speaks a percentage on phones, and no value in the browser. */}
      <View
        accessible
        role="slider"
        aria-label={texts.label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={texts.valueText}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === "increment" ? 1 : -1)}
        testID={texts.testID}
        className="flex-1"
      >
        <View aria-hidden>
          <NativeSlider
            tapToSeek
            step={1}
            value={value}
            minimumValue={min}
            maximumValue={max}
            minimumTrackTintColor={brand}
            maximumTrackTintColor={fieldEdge}
            thumbTintColor={brand}
            style={styles.track}
            onValueChange={(dragged) => onChange(Math.round(dragged))}
            onSlidingComplete={(released) => onChange(Math.round(released))}
          />
        </View>
      </View>
      <Button
        variant="outline"
        icon={Plus}
        iconOnly
        label={texts.increaseLabel}
        disabled={value >= max}
        onPress={() => step(1)}
      />
    </View>
  );
}
