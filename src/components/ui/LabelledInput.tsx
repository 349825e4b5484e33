import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useContext, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { CORNERS, TEXT_SIZES } from "@/constants/scales";
import { usePalette } from "@/lib/hooks/usePalette";
import { Footnote } from "./Footnote";
import { Label } from "./Label";
import { InSheetContext } from "./Sheet";

export interface LabelledInputProps extends Omit<TextInputProps, "style"> {
  label: string;
  /** Shown under the field in place of the hint. */
  error?: string | null;
  /** Marks the field when its message stands elsewhere. */
  invalid?: boolean;
  hint?: string;
  /** Beside the field: a button or a spinner. */
  trailing?: ReactNode;
}

// A style, because `className` does not reach the sheet's input.
const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 12,
    borderWidth: 1.5,
    borderRadius: CORNERS.control,
    fontSize: TEXT_SIZES.title[0],
  },
});

export function LabelledInput({
  label,
  error,
  invalid = Boolean(error),
  hint,
  trailing,
  className = "",
  ...props
}: LabelledInputProps): ReactElement {
  const palette = usePalette();
  // The sheet's input throws on the web when it loses focus.
  const Input = useContext(InSheetContext) && Platform.OS !== "web" ? BottomSheetTextInput : TextInput;
  const borderColor = invalid ? palette.alarm : palette.fieldEdge;
  return (
    <View className={`gap-1 ${className}`}>
      <Label variant="captionStrong" aria-hidden>
        {label}
      </Label>
      <View className="flex-row items-center gap-2">
        <Input
          aria-label={label}
          aria-invalid={invalid}
          autoCorrect={false}
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={palette.inkSoft}
          style={[styles.input, { borderColor, color: palette.ink, backgroundColor: palette.panel }]}
          {...props}
        />
        {trailing}
      </View>
      {error ? (
        <Label variant="caption" colour="alarm" role="alert">
          {error}
        </Label>
      ) : (
        hint !== undefined && <Footnote>{hint}</Footnote>
      )}
    </View>
  );
}
