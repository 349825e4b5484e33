import { useState, type ReactElement, type ReactNode } from "react";
import { LabelledInput } from "@/components/ui/LabelledInput";
import { parseClosingTime, parseOptionalTime, parseTime } from "@/lib/core/input/time";
import { useT } from "@/lib/hooks/useT";
import type { ClockTime } from "@/types/calendar";
import { useShownCause } from "./useShownCause";

interface TimeFieldProps {
  text: string;
  onChange: (text: string) => void;
  /** The user left the field, or pressed Enter, with a readable time in it. For a field without a Save button. */
  onDone?: (time: ClockTime) => void;
  /** The end of a range, which may be 24:00 (`parseClosingTime`). */
  closing?: boolean;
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
  onDone,
  closing,
  optional,
  submitted,
  label,
  hint,
  testID = "time",
  ...props
}: TimeFieldProps): ReactElement {
  const t = useT();
  const [finishedText, setFinishedText] = useState<string>();
  const { value, cause } = (closing ? parseClosingTime : optional ? parseOptionalTime : parseTime)(text);
  const shown = useShownCause(cause, text, submitted || text === finishedText);
  const written = closing && value === "00:00" ? "24:00" : value;
  const reading = written && written !== text ? t("fields.readAs", { value: written }) : undefined;

  function finish(): void {
    if (!onDone) return;
    setFinishedText(text);
    if (value) onDone(value);
  }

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
      onBlur={finish}
      onSubmitEditing={finish}
    />
  );
}
