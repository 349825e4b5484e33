import Clock from "lucide-react-native/icons/clock";
import Eraser from "lucide-react-native/icons/eraser";
import Link from "lucide-react-native/icons/link";
import { useRef, useState, type ReactElement } from "react";
import { Keyboard, View } from "react-native";
import { BirthFields } from "@/components/fields/BirthFields";
import { useBirthDraft, type BirthDraft } from "@/components/fields/useBirthDraft";
import { RecordPicker } from "@/components/shell/RecordPicker";
import { RouteSheet } from "@/components/shell/RouteSheet";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Label } from "@/components/ui/Label";
import { FIRST_CHART_DATE, LAST_CHART_DATE } from "@/constants/limits";
import { parseDate } from "@/lib/core/input/date";
import { useT } from "@/lib/hooks/useT";
import { useCloseSheet } from "@/lib/navigation/useCloseSheet";
import { amendSide, fillSide, keepTyped, useSides } from "@/lib/stores/chartSides.store";
import type { SideId, SideSource } from "@/types/bazi";
import type { BirthData } from "@/types/birth";
import type { SideView } from "./sideActions";
import { useFilledSide, type FilledSide } from "./useFilledSide";

const CHART_DATES = { first: FIRST_CHART_DATE, last: LAST_CHART_DATE };
const VIEWS = ["record", "date"] as const;

/** The same record, or another time or place on the same birthday. Anything else is a new chart. */
function isSamePerson({ record, birth }: FilledSide, source: SideSource): boolean {
  if (source.kind === "record") return source.id === record?.id;
  return source.kind === "entered" && source.birth.date === birth?.date;
}

/** The form's draft, which starts from the side's birth and outlasts the sheet. */
function useSideDraft(id: SideId, birth?: BirthData | null): BirthDraft {
  const typed = useSides((sides) => sides[id].typed);
  const draft = useBirthDraft(birth ?? {}, CHART_DATES, typed);
  return {
    ...draft,
    change(typedNow) {
      // Another date may be another person, who must not inherit a sex from the end of the form.
      const isOtherDate = typedNow.date && parseDate(typedNow.date, CHART_DATES).value !== birth?.date;
      const changes = isOtherDate && draft.text.sex === birth?.sex ? { ...typedNow, sex: null } : typedNow;
      draft.change(changes);
      keepTyped(id, { ...draft.text, ...changes });
    },
  };
}

/** Fills a side from a record, an entered date, the present or Daily's time, or clears it. */
export function SideSheet({ id, firstView }: { id: SideId; firstView: SideView }): ReactElement {
  const t = useT();
  const close = useCloseSheet();
  const [view, setView] = useState(firstView);
  const side = useFilledSide(id);
  const draft = useSideDraft(id, side?.birth);
  const finished = useRef(false);
  const title = t("bazi.side.title", { side: id });

  function finish(source: SideSource | null): void {
    // A second tap would go back once more, off the charts.
    if (finished.current) return;
    finished.current = true;
    if (side && source && isSamePerson(side, source)) amendSide(id, source);
    else fillSide(id, source);
    close();
  }

  function showChart(): void {
    Keyboard.dismiss();
    const birth = draft.submit();
    if (birth) finish({ kind: "entered", birth });
  }

  const ways = (
    <View className="flex-row flex-wrap gap-x-2">
      <ChipGroup label={title}>
        {VIEWS.map((option) => (
          <Chip
            key={option}
            testID={`slot-view-${option}`}
            label={t(`bazi.side.${option}`)}
            selected={option === view}
            onPress={() => setView(option)}
          />
        ))}
      </ChipGroup>
      <Chip
        role="button"
        testID="slot-now"
        icon={Clock}
        label={t("common.now")}
        onPress={() => finish({ kind: "now" })}
      />
      <Chip
        role="button"
        testID="slot-daily"
        icon={Link}
        label={t("bazi.side.daily")}
        onPress={() => finish({ kind: "daily" })}
      />
      {side && (
        <Chip
          role="button"
          testID="slot-clear"
          icon={Eraser}
          label={t("bazi.side.clear")}
          onPress={() => finish(null)}
        />
      )}
    </View>
  );

  const footer = (
    <>
      {draft.submitted && draft.birth === null && (
        <Label variant="captionStrong" colour="alarm" role="alert">
          {t("bazi.side.invalid")}
        </Label>
      )}
      <Button testID="show-chart" label={t("bazi.side.show")} onPress={showChart} />
    </>
  );

  return view === "date" ? (
    <RouteSheet testID="slot-sheet" title={title} footer={footer}>
      {ways}
      <BirthFields draft={draft} />
    </RouteSheet>
  ) : (
    <RouteSheet testID="slot-sheet" title={title} scroll={false}>
      <View className="w-full max-w-[720px] self-center px-3.5 pt-3.5">{ways}</View>
      <RecordPicker
        currentId={side?.record?.id}
        onPick={(record) => finish({ kind: "record", id: record.id })}
      />
    </RouteSheet>
  );
}
