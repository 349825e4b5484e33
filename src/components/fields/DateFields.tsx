import type { ReactElement } from "react";
import { View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { Label } from "@/components/ui/Label";
import { LabelledInput } from "@/components/ui/LabelledInput";
import { Segments } from "@/components/ui/Segments";
import { epochDayOf } from "@/lib/core/calendar/civil";
import { leapMonthOf } from "@/lib/core/calendar/lunar";
import {
  inCalendar,
  parseDate,
  readDateParts,
  type DatePart,
  type DateRange,
  type DateText,
} from "@/lib/core/input/date";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { explainFault, isBlamed } from "./dateFaults";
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

const CALENDARS = ["civil", "lunar"] as const;

/** A civil or Chinese lunar date, in the language's order. `parseDate` gives the form the civil date. */
export function DateFields({ text, onChange, range, submitted, onFocus }: DateFieldsProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const parsed = parseDate(text, range);
  const cause = useShownCause(parsed.cause, text, submitted);
  const isLunar = text.lunar === true;
  const { year, month, leap } = readDateParts(text);
  const offersLeap = leapMonthOf(year) === month;

  return (
    <View className="gap-1">
      <Segments
        label={t("fields.date.calendar")}
        options={CALENDARS.map((value) => ({
          value,
          label: t(`fields.date.${value}`),
          testID: `date-${value}`,
        }))}
        selected={isLunar ? "lunar" : "civil"}
        onSelect={(calendar) => onChange(inCalendar(text, calendar === "lunar"))}
      />
      <View className="mt-1.5 flex-row gap-2">
        {(t("fields.date.order").split("|") as DatePart[]).map((part) => (
          <LabelledInput
            key={part}
            testID={`date-${part}`}
            className={part === "year" ? "flex-[4]" : "flex-[3]"}
            label={t(`fields.date.${part}`)}
            value={text[part]}
            invalid={cause !== undefined && isBlamed(part, cause, text)}
            // A number pad has no 正月 or 初一.
            inputMode={isLunar && format.readsHan && part !== "year" ? "text" : "numeric"}
            selectTextOnFocus
            onFocus={onFocus}
            onChangeText={(typed) => onChange({ ...text, [part]: typed })}
          />
        ))}
      </View>
      {cause && (
        <Label variant="caption" colour="alarm" role="alert">
          {explainFault(t, format, cause, text, range)}
        </Label>
      )}
      {isLunar && (
        <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2">
          <Label testID="date-as-civil" variant="strong" colour="brand" aria-live="polite" className="shrink">
            {t("fields.date.asCivil", {
              date: parsed.value ? format.date(epochDayOf(parsed.value), "full") : "–",
            })}
          </Label>
          {offersLeap && (
            <Chip
              testID="date-leap"
              role="checkbox"
              label={t("fields.date.leap")}
              selected={leap}
              onPress={() => onChange({ ...text, month: String(month), leap: !leap })}
            />
          )}
        </View>
      )}
    </View>
  );
}
