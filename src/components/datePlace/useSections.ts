import type { BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { useState } from "react";
import type { LayoutChangeEvent, View } from "react-native";
import type { SheetProps } from "@/components/ui/Sheet";
import { GUTTER } from "@/constants/scales";
import type { DatePlaceForm } from "./useDatePlaceForm";

export type Section = "date" | "time" | "search" | "longitude";
type Question = "ambiguity" | "zone";
type Marked = Section | Question | "content" | "saveBar";
type ViewRef = (view: View | null) => void;

export interface Sections {
  readonly scroller: SheetProps["scroller"];
  /** The `ref` of a section's view, of the view around them all, or of the Save bar. */
  readonly mark: (name: Marked) => ViewRef;
  /** For the view of a question, which then scrolls out from behind the Save bar when it appears. */
  readonly inView: Readonly<Record<Question, { ref: ViewRef; onLayout: () => void }>>;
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

/** Less room than this is lost when the Save bar gains a line. */
const MIN_KEYBOARD_HEIGHT = 100;

function createSections(): Sections {
  const views: Partial<Record<Marked, View | null>> = {};
  let scrollView: BottomSheetScrollViewMethods | null = null;
  let height = 0;
  let fullHeight = 0;
  let typingIn: Section | undefined;
  let hasStarted = false;

  function reveal(name: Section): void {
    if (!views.content) return;
    views[name]?.measureLayout(views.content, (_, y) => scrollView?.scrollTo({ y, animated: false }));
  }

  const mark: Sections["mark"] = (name) => (view) => void (views[name] = view);

  function uncover(name: Question): void {
    const { [name]: view, content, saveBar } = views;
    saveBar?.measureInWindow((_, barTop) =>
      view?.measureInWindow((_left, top, _width, viewHeight) => {
        if (!content || top + viewHeight <= barTop - GUTTER) return;
        const roomAbove = Math.max(0, height - viewHeight - 2 * GUTTER);
        view.measureLayout(content, (_x, y) => scrollView?.scrollTo({ y: y - roomAbove, animated: false }));
      }),
    );
  }

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    fullHeight = Math.max(fullHeight, layout.height);
    if (typingIn && layout.height < Math.min(height, fullHeight - MIN_KEYBOARD_HEIGHT)) reveal(typingIn);
    height = layout.height;
  }

  const entering = (name: Section) => (): void => {
    typingIn = name;
    // Its matches need the room below the field.
    if (name === "search") reveal(name);
  };

  return {
    scroller: { ref: (view) => void (scrollView = view), onLayout },
    mark,
    inView: {
      ambiguity: { ref: mark("ambiguity"), onLayout: () => uncover("ambiguity") },
      zone: { ref: mark("zone"), onLayout: () => uncover("zone") },
    },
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
