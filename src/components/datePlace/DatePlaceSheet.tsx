import { useDeferredValue, type ReactElement } from "react";
import { View } from "react-native";
import { RouteSheet } from "@/components/shell/RouteSheet";
import { useT } from "@/lib/hooks/useT";
import { DateSection } from "./DateSection";
import { PlaceSection } from "./PlaceSection";
import { SaveBar } from "./SaveBar";
import { TimeSection } from "./TimeSection";
import { useDatePlaceForm } from "./useDatePlaceForm";
import { useSections } from "./useSections";

/** Edits a draft of the date, time and place. Save applies it, and closing discards it. */
export function DatePlaceSheet({ startAtLongitude }: { startAtLongitude: boolean }): ReactElement {
  const t = useT();
  const form = useDatePlaceForm();
  const sections = useSections();
  // The sheet starts off screen, so its frame paints first and its content follows during the slide.
  const isFilled = useDeferredValue(true, startAtLongitude);

  function save(): void {
    const inTheWay = form.save();
    if (inTheWay) sections.reveal(inTheWay);
  }

  return (
    <RouteSheet
      testID="date-place"
      title={t("datePlace.title")}
      scroller={sections.scroller}
      onOpened={() => startAtLongitude && sections.startAt("longitude")}
      footer={<SaveBar moment={form.moment} onSave={save} />}
    >
      {isFilled && (
        <View ref={sections.mark("content")} className="gap-4">
          <DateSection form={form} sections={sections} />
          <TimeSection form={form} sections={sections} />
          <PlaceSection form={form} sections={sections} />
        </View>
      )}
    </RouteSheet>
  );
}
