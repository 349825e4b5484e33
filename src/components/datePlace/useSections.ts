import type { BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { useState } from "react";
import type { LayoutChangeEvent, View } from "react-native";
import type { SheetProps } from "@/components/ui/Sheet";
import type { DatePlaceForm, FormField } from "./useDatePlaceForm";

type Section = FormField | "search";

export interface Sections {
  readonly scroller: SheetProps["scroller"];
  /** The `ref` of a section's view, or of the view around them all. */
  readonly mark: (name: Section | "content") => (view: View | null) => void;
  /** Scrolls a section to the top. */
  readonly reveal: (name: Section) => void;
  /** Reveals a section on the first call only: the sheet also reports as opened when the keyboard goes. */
  readonly startAt: (name: Section) => void;
  /** For `onFocus`. The section being typed in is revealed when the keyboard takes its room. */
  readonly enter: Readonly<Record<Section, () => void>>;
}

export interface SectionProps {
  form: DatePlaceForm;
  sections: Sections;
}

function createSections(): Sections {
  const views: Partial<Record<Section | "content", View | null>> = {};
  let scrollView: BottomSheetScrollViewMethods | null = null;
  let height = 0;
  let typingIn: Section | undefined;
  let hasStarted = false;

  function reveal(name: Section): void {
    if (!views.content) return;
    views[name]?.measureLayout(views.content, (_, y) => scrollView?.scrollTo({ y, animated: false }));
  }

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (typingIn && layout.height < height) reveal(typingIn);
    height = layout.height;
  }

  const entering = (name: Section) => (): void => {
    typingIn = name;
    // Its matches need the room below the field.
    if (name === "search") reveal(name);
  };

  return {
    scroller: { ref: (view) => void (scrollView = view), onLayout },
    mark: (name) => (view) => void (views[name] = view),
    reveal,
    startAt(name) {
      if (!hasStarted) reveal(name);
      hasStarted = true;
    },
    enter: {
      date: entering("date"),
      time: entering("time"),
      search: entering("search"),
      longitude: entering("longitude"),
    },
  };
}

/** Keeps the part of the sheet that matters in view. */
export function useSections(): Sections {
  return useState(createSections)[0];
}
