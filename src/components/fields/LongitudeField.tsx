import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { LabelledInput } from "@/components/ui/LabelledInput";
import { longitudeText, parseLongitude } from "@/lib/core/input/longitude";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { useShownCause } from "./useShownCause";

interface LongitudeFieldProps {
  text: string;
  onChange: (text: string) => void;
  /** The form was sent: show any fault at once. */
  submitted?: boolean;
  onFocus?: () => void;
  label?: string;
}

/** May stay empty. The form reads it with `parseLongitude`, and starts it with `longitudeText`. */
export function LongitudeField({
  text,
  onChange,
  submitted,
  label,
  onFocus,
}: LongitudeFieldProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { value = null, cause } = parseLongitude(text);
  const shown = useShownCause(cause, text, submitted);
  return (
    <LabelledInput
      testID="longitude"
      label={label ?? t("fields.longitude.label")}
      value={text}
      error={shown && t(`fields.longitude.error.${shown}`)}
      hint={
        value === null ? t("fields.longitude.hint") : t("fields.readAs", { value: format.longitude(value) })
      }
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      onFocus={onFocus}
      onChangeText={onChange}
      trailing={
        <Button
          variant="outline"
          icon={ArrowLeftRight}
          iconOnly
          label={t("fields.longitude.swap")}
          disabled={!value}
          onPress={() => onChange(longitudeText(value && -value, t("calendar.decimalMark")))}
        />
      }
    />
  );
}
