import { createContext, useContext, useDeferredValue, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { RouteSheet } from "@/components/shell/RouteSheet";
import { useT } from "@/lib/hooks/useT";
import { DateSection } from "./DateSection";
import { ModeSection } from "./ModeSection";
import { PlaceSection } from "./PlaceSection";
import { SaveBar } from "./SaveBar";
import { TimeSection } from "./TimeSection";
import { useDatePlaceForm, type DatePlaceForm, type Obstacle } from "./useDatePlaceForm";
import { useSections, type Section, type Sections } from "./useSections";

const SECTION_OF: Readonly<Record<Obstacle, Section>> = {
  date: "date",
  lockedDate: "date",
  time: "time",
  search: "search",
  locating: "search",
  longitude: "longitude",
  zone: "longitude",
};

const FormContext = createContext<DatePlaceForm | null>(null);

/** Passes the form around the sheet, so that a tap or key does not redraw the sliding panel. */
function WithForm({ children }: { children: ReactNode }): ReactElement {
  return <FormContext value={useDatePlaceForm()}>{children}</FormContext>;
}

function Fields({ sections, startsWhole }: { sections: Sections; startsWhole: boolean }): ReactElement {
  const form = useContext(FormContext)!;
  // The sheet starts off screen, so what lies below its date fields is mounted during the slide.
  const isWhole = useDeferredValue(true, startsWhole);
  return (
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
  );
}

function Footer({ sections }: { sections: Sections }): ReactElement {
  const form = useContext(FormContext)!;

  function save(): void {
    form.save();
    if (form.obstacle) sections.reveal(SECTION_OF[form.obstacle]);
  }

  return <SaveBar form={form} sections={sections} onSave={save} />;
}

/** Edits a draft of the date, time and place. Save applies it, and closing discards it. */
export function DatePlaceSheet({ startAtLongitude }: { startAtLongitude: boolean }): ReactElement {
  const t = useT();
  const sections = useSections();
  return (
    <WithForm>
      <RouteSheet
        testID="date-place"
        title={t("datePlace.title")}
        scroller={sections.scroller}
        onOpened={() => startAtLongitude && sections.startAt("longitude")}
        footer={<Footer sections={sections} />}
      >
        <Fields sections={sections} startsWhole={startAtLongitude} />
      </RouteSheet>
    </WithForm>
  );
}
