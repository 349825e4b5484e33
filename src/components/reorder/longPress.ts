import type { GestureResponderEvent } from "react-native";
import { swallowTap } from "@/lib/device/swallowTap";

/** A finger that rests this long, and strays no farther, has asked to move a group. */
const REST_MS = 500;
const MAX_STRAY = 10;

interface Spot {
  readonly pageX: number;
  readonly pageY: number;
}

/** What a long press has picked up. */
export interface Load {
  readonly move: (pageY: number) => void;
  readonly drop: () => void;
  readonly putBack: () => void;
}

export interface LongPress {
  /** If the finger rests, `pickUp` is called, and what it gives follows the finger from then on. */
  readonly begin: (event: GestureResponderEvent, pickUp: (pageY: number) => Load | null) => void;
  readonly move: (spot: Spot) => void;
  readonly release: () => void;
  readonly cancel: () => void;
  readonly isCarrying: () => boolean;
}

/** One finger's press, rest and drag. Until it has rested, taps and scrolling go their usual way. */
export function createLongPress(): LongPress {
  let start: Spot = { pageX: 0, pageY: 0 };
  let timer: ReturnType<typeof setTimeout> | undefined;
  let load: Load | null = null;

  function end(outcome: "drop" | "putBack"): void {
    const carried = load;
    load = null;
    clearTimeout(timer);
    carried?.[outcome]();
  }

  return {
    begin({ nativeEvent: { pageX, pageY, touches } }, pickUp) {
      end("putBack");
      if (touches.length > 1) return;
      start = { pageX, pageY };
      timer = setTimeout(() => {
        swallowTap();
        load = pickUp(pageY);
      }, REST_MS);
    },
    move({ pageX, pageY }) {
      if (load) load.move(pageY);
      else if (Math.hypot(pageX - start.pageX, pageY - start.pageY) > MAX_STRAY) clearTimeout(timer);
    },
    release: () => end("drop"),
    cancel: () => end("putBack"),
    isCarrying: () => load !== null,
  };
}
