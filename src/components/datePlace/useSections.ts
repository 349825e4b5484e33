import type { BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { useMemo, useRef, type RefObject } from "react";
import type { LayoutChangeEvent, View } from "react-native";
import type { DatePlaceForm, FormField } from "./useDatePlaceForm";

export type Section = FormField | "search";

export interface Sections {
  /** For the sheet. */
  readonly scroller: {
    readonly ref: RefObject<BottomSheetScrollViewMethods | null>;
    readonly onLayout: (event: LayoutChangeEvent) => void;
  };
  /** The `ref` of a section's view, or of the view around them all. */
  readonly mark: (name: Section | "content") => (view: View | null) => void;
  /** Scrolls a section to the top. */
  readonly reveal: (name: Section) => void;
  /** Reveals a section on the first call only: the sheet also reports as opened when the keyboard goes. */
  readonly startAt: (name: Section) => void;
  /** Names the section being typed in, which is revealed when the keyboard takes its room. */
  readonly enter: (name: Section) => void;
}

export interface SectionProps {
  form: DatePlaceForm;
  sections: Sections;
}

interface Known {
  views: Partial<Record<Section | "content", View | null>>;
  height: number;
  typingIn?: Section;
  started?: boolean;
}

/** Keeps the part of the sheet that matters in view. */
export function useSections(): Sections {
  const ref = useRef<BottomSheetScrollViewMethods>(null);
  const known = useRef<Known>({ views: {}, height: 0 });
  return useMemo(() => {
    function reveal(name: Section): void {
      const { content, [name]: section } = known.current.views;
      if (content) section?.measureLayout(content, (_, y) => ref.current?.scrollTo({ y, animated: false }));
    }
    function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
      const { height, typingIn } = known.current;
      known.current.height = layout.height;
      if (typingIn && layout.height < height) reveal(typingIn);
    }
    return {
      scroller: { ref, onLayout },
      mark: (name) => (view) => void (known.current.views[name] = view),
      reveal,
      startAt(name) {
        if (!known.current.started) reveal(name);
        known.current.started = true;
      },
      enter: (name) => void (known.current.typingIn = name),
    };
  }, []);
}
