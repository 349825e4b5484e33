import { useDeferredValue, type ReactElement } from "react";
import { View } from "react-native";
import { RouteSheet } from "@/components/shell/RouteSheet";
import { useT } from "@/lib/hooks/useT";
import { DateSection } from "./DateSection";
import { ModeSection } from "./ModeSection";
import { PlaceSection } from "./PlaceSection";
import { SaveBar } from "./SaveBar";
import { TimeSection } from "./TimeSection";
import { useDatePlaceForm, type Obstacle } from "./useDatePlaceForm";
import { useSections, type Section } from "./useSections";

const SECTION_OF: Readonly<Record<Obstacle, Section>> = {
  date: "date",
  lockedDate: "date",
  time: "time",
  search: "search",
  locating: "search",
  longitude: "longitude",
  zone: "longitude",
};

/** Edits a draft of the date, time and place. Save applies it, and closing discards it. */
export function DatePlaceSheet({ startAtLongitude }: { startAtLongitude: boolean }): ReactElement {
  const t = useT();
  const form = useDatePlaceForm();
  const sections = useSections();
  // The sheet starts off screen, so what lies below its date fields is mounted during the slide.
  const isWhole = useDeferredValue(true, startAtLongitude);

  function save(): void {
    form.save();
    if (form.obstacle) sections.reveal(SECTION_OF[form.obstacle]);
  }

  return (
    <RouteSheet
      testID="date-place"
      title={t("datePlace.title")}
      scroller={sections.scroller}
      onOpened={() => startAtLongitude && sections.startAt("longitude")}
      footer={<SaveBar form={form} sections={sections} onSave={save} />}
    >
      <View ref={sections.mark("content")} className="gap-4">
        <DateSection form={form} sections={sections} withCalendar={isWhole} />
        {isWhole && (
          <>
            <TimeSection form={form} sections={sections} />
            <PlaceSection form={form} sections={sections} />
            <ModeSection mode={form.basis.mode} moment={form.moment} onChange={form.changeMode} />
          </>
        )}
      </View>
    </RouteSheet>
  );
}
