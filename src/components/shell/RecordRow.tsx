import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Columns4 from "lucide-react-native/icons/columns-4";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { epochDayOf } from "@/lib/core/calendar/civil";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { openChart } from "@/lib/navigation/openChart";
import type { BirthRecord } from "@/types/birth";

interface RecordRowProps {
  record: BirthRecord;
  isCurrent: boolean;
  onPick?: (record: BirthRecord) => void;
}

/** With `onPick`, the row picks and its side button edits. Without, it edits and the button opens the chart. */
export function RecordRow({ record, isCurrent, onPick }: RecordRowProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { id, label } = record;
  const facts = [
    format.date(epochDayOf(record.date), "long"),
    record.time ?? t("records.timeUnknown"),
    format.zone(record.timeZone),
  ];
  const side = onPick ? "edit" : "chart";
  const edit = (): void => router.navigate({ pathname: "/records/[id]", params: { id } });
  return (
    <View
      className={`flex-row rounded-card border ${isCurrent ? "border-brand bg-wash" : "border-divider bg-panel"}`}
    >
      <Pressable
        role="button"
        testID="record-row"
        className="min-h-14 flex-1 justify-center px-3.5 py-2.5 active:opacity-70"
        onPress={onPick ? () => onPick(record) : edit}
      >
        <Label variant="strong">{label}</Label>
        <Footnote>{facts.join(" · ")}</Footnote>
        {isCurrent && (
          <View testID="record-current" className="flex-row items-center gap-1 pt-0.5">
            <Glyph icon={CircleCheck} size="small" />
            <Label variant="captionStrong" colour="brand">
              {t("records.current")}
            </Label>
          </View>
        )}
      </Pressable>
      <Pressable
        role="button"
        testID={`record-${side}`}
        aria-label={t(`records.open.${side}`, { label })}
        className="my-1.5 min-h-11 min-w-14 items-center justify-center border-l border-divider px-2 active:opacity-70"
        onPress={onPick ? edit : () => openChart(id)}
      >
        <Glyph icon={onPick ? Pencil : Columns4} />
        {!onPick && (
          <Label variant="captionStrong" colour="brand">
            {t("common.tabs.bazi")}
          </Label>
        )}
      </Pressable>
    </View>
  );
}
