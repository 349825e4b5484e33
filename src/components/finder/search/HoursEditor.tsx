import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { View } from "react-native";
import { TimeField } from "@/components/fields/TimeField";
import { Chip } from "@/components/ui/Chip";
import { Label } from "@/components/ui/Label";
import { parseClosingTime, parseTime } from "@/lib/core/input/time";
import { useT } from "@/lib/hooks/useT";
import type { ClockTime } from "@/types/calendar";
import type { ClinicHours } from "@/types/settings";
import { endText, type DayHours } from "./clinicWeek";

const USUAL_BREAK: ClinicHours = { from: "12:00", to: "13:00" };
const ENDS = ["from", "to"] as const;

interface EndFieldProps {
  hours: ClinicHours;
  part: keyof DayHours;
  end: keyof ClinicHours;
  onKeep: (time: ClockTime) => void;
}

/** Keeps a time only once the user has finished with the field. */
function EndField({ hours, part, end, onKeep }: EndFieldProps): ReactElement {
  const t = useT();
  const [draft, setDraft] = useState<string | null>(null);
  const closing = end === "to";

  // On a phone, a field that is folded away or left behind never loses focus.
  const leave = useEffectEvent(() => {
    const time = (closing ? parseClosingTime : parseTime)(draft ?? "").value;
    if (time) onKeep(time);
  });
  useEffect(() => () => leave(), []);

  function finish(time: ClockTime): void {
    if (draft !== null) onKeep(time);
    setDraft(null);
  }

  return (
    <TimeField
      className="flex-1"
      label={t(`finder.ends.${part}.${end}`)}
      text={draft ?? endText(hours, end)}
      closing={closing}
      testID={`${part === "hours" ? "clinic" : "break"}-${end}`}
      onChange={setDraft}
      onDone={finish}
    />
  );
}

interface HoursEditorProps {
  day: DayHours;
  /** Takes a change to the hours as they are stored by then. */
  onChange: (change: (day: DayHours) => DayHours) => void;
  /** Stands beside the break's chip. */
  children?: ReactElement;
}

/** A day's hours and its break. */
export function HoursEditor({ day, onChange, children }: HoursEditorProps): ReactElement {
  const t = useT();

  function keep(part: keyof DayHours, end: keyof ClinicHours, time: ClockTime): void {
    onChange((stored) => ({ ...stored, [part]: stored[part] && { ...stored[part], [end]: time } }));
  }

  const fields = (part: keyof DayHours, hours: ClinicHours): ReactElement => (
    <>
      <View className="flex-row gap-2.5">
        {ENDS.map((end) => (
          <EndField key={end} hours={hours} part={part} end={end} onKeep={(time) => keep(part, end, time)} />
        ))}
      </View>
      {endText(hours, "to") <= hours.from && (
        <Label variant="caption" colour="caution">
          {t("finder.overnight", { ...hours })}
        </Label>
      )}
    </>
  );

  return (
    <>
      {fields("hours", day.hours)}
      <View className="flex-row flex-wrap gap-x-2">
        <Chip
          role="checkbox"
          label={t("finder.break")}
          selected={day.break !== null}
          testID="clinic-break"
          onPress={() => onChange((stored) => ({ ...stored, break: stored.break ? null : USUAL_BREAK }))}
        />
        {children}
      </View>
      {day.break && fields("break", day.break)}
    </>
  );
}
