import type { ReactElement, ReactNode } from "react";
import { LabelledInput } from "@/components/ui/LabelledInput";
import { parseOptionalTime, parseTime } from "@/lib/core/input/time";
import { useT } from "@/lib/hooks/useT";
import { useShownCause } from "./useShownCause";

interface TimeFieldProps {
  text: string;
  onChange: (text: string) => void;
  /** Empty text is allowed; the form then reads it with `parseOptionalTime`. */
  optional?: boolean;
  /** The form was sent: show any fault at once, an empty field included. */
  submitted?: boolean;
  onFocus?: () => void;
  label?: string;
  /** Shown while the field is empty. */
  hint?: string;
  trailing?: ReactNode;
  className?: string;
  testID?: string;
}

/** A time of day. The form reads it with `parseTime`. */
export function TimeField({
  text,
  onChange,
  optional,
  submitted,
  label,
  hint,
  testID = "time",
  ...props
}: TimeFieldProps): ReactElement {
  const t = useT();
  const { value, cause } = (optional ? parseOptionalTime : parseTime)(text);
  const shown = useShownCause(cause, text, submitted);
  const reading = value && value !== text ? t("fields.readAs", { value }) : undefined;
  return (
    <LabelledInput
      {...props}
      testID={testID}
      label={label ?? t("fields.time.label")}
      value={text}
      error={shown && t(`fields.time.error.${shown}`)}
      hint={text === "" ? hint : reading}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      selectTextOnFocus
      onChangeText={onChange}
    />
  );
}
