import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Label } from "@/components/ui/Label";
import { LabelledInput } from "@/components/ui/LabelledInput";
import { daysInMonth, epochDayOf, joinDate } from "@/lib/core/calendar/civil";
import {
  parseDate,
  readDatePart,
  type DateCause,
  type DatePart,
  type DateRange,
  type DateText,
} from "@/lib/core/input/date";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { useShownCause } from "./useShownCause";

interface DateFieldsProps {
  text: DateText;
  onChange: (text: DateText) => void;
  /** The same range that the form gives `parseDate`. */
  range: DateRange;
  /** The form was sent: show any fault at once, an empty field included. */
  submitted?: boolean;
  onFocus?: () => void;
}

function isBlamed(part: DatePart, cause: DateCause | undefined, text: DateText): boolean {
  if (cause === "empty") return Number.isNaN(readDatePart(text, part));
  if (cause === "noSuchDay") return part === "day";
  return cause === part || cause === "tooEarly" || cause === "tooLate";
}

/** Day, month and year in the language's order. The form reads them with `parseDate`. */
export const DateFields = memo(function DateFields({
  text,
  onChange,
  range,
  submitted,
  onFocus,
}: DateFieldsProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const cause = useShownCause(parseDate(text, range).cause, text, submitted);

  function explain(fault: DateCause): string {
    if (fault === "noSuchDay") {
      const [year, month] = [readDatePart(text, "year"), readDatePart(text, "month")];
      return t("fields.date.error.noSuchDay", {
        month: format.date(epochDayOf(joinDate({ year, month, day: 1 })), "monthYear"),
        days: daysInMonth(year, month),
      });
    }
    const limit = fault === "tooEarly" ? range.first : range.last;
    return t(`fields.date.error.${fault}`, { date: format.date(epochDayOf(limit), "long") });
  }

  return (
    <View className="gap-1">
      <View className="flex-row gap-2">
        {(t("fields.date.order").split("|") as DatePart[]).map((part) => (
          <LabelledInput
            key={part}
            testID={`date-${part}`}
            className={part === "year" ? "flex-[4]" : "flex-[3]"}
            label={t(`fields.date.${part}`)}
            value={text[part]}
            invalid={isBlamed(part, cause, text)}
            inputMode="numeric"
            selectTextOnFocus
            onFocus={onFocus}
            onChangeText={(typed) => onChange({ ...text, [part]: typed })}
          />
        ))}
      </View>
      {cause && (
        <Label variant="caption" colour="alarm" role="alert">
          {explain(cause)}
        </Label>
      )}
    </View>
  );
});
