import { createContext } from "react";

/** A screen is in view, also behind a sheet; or one back swipe away; or further out of sight. */
export type Exposure = "shown" | "beneath" | "hidden";

type Redraw = () => void;

/** Holds back a store's news from a screen that cannot be seen. */
export interface Gate {
  readonly tell: (listener: Redraw) => void;
  /** Calls back each time that the screen comes into view, before it is painted. Returns the way to stop. */
  readonly onShow: (listener: Redraw) => () => void;
}

export interface OwnGate extends Gate {
  readonly expose: (exposure: Exposure) => void;
}

/** After the tap on the screen in front is painted, and before that finger could start a back swipe. */
const CATCH_UP_MS = 100;

export const GateContext = createContext<Gate>({ tell: (listener) => listener(), onShow: () => () => {} });

/** A tab's gate lies within the gate of the stacked screen that holds the tabs. */
export function createGate(outer: Gate): OwnGate {
  const watchers = new Set<Redraw>();
  const waiting = new Set<Redraw>();
  let exposure: Exposure = "shown";
  let timer: ReturnType<typeof setTimeout> | undefined;

  function catchUp(): void {
    clearTimeout(timer);
    timer = undefined;
    waiting.forEach((listener) => outer.tell(listener));
    waiting.clear();
  }

  function pass(): void {
    if (waiting.size === 0) return;
    if (exposure === "shown") catchUp();
    else if (exposure === "beneath") timer ??= setTimeout(catchUp, CATCH_UP_MS);
  }

  return {
    tell(listener) {
      waiting.add(listener);
      pass();
    },
    onShow(listener) {
      watchers.add(listener);
      const leaveOuter = outer.onShow(listener);
      return () => {
        watchers.delete(listener);
        leaveOuter();
      };
    },
    expose(next) {
      const comesIntoView = exposure !== "shown" && next === "shown";
      exposure = next;
      pass();
      if (comesIntoView) watchers.forEach((listener) => listener());
    },
  };
}
