import { useCallback, useRef, useState } from "react";
import type { DragMoveParams } from "react-native-sortables";

/** Points a second at the very edge. Upwards is faster: that is where favourites go. */
const SPEEDS = { up: 2400, down: 1400 };
const MIN_TRAVEL = 12;
const AT_REST: [number, number] = [0, 0];

interface EdgeSpeeds {
  /** Towards the start and towards the end. */
  readonly speeds: [number, number];
  readonly follow: (move: DragMoveParams) => void;
  readonly rest: () => void;
}

/** An edge scrolls only once the finger has moved towards it, so a group lifted near one stays put. */
export function useEdgeSpeeds(): EdgeSpeeds {
  const [speeds, setSpeeds] = useState(AT_REST);
  const travel = useRef<{ top: number; bottom: number; up: boolean; down: boolean }>(null);

  const follow = useCallback(({ touchData: { absoluteY: y } }: DragMoveParams) => {
    const before = travel.current ?? { top: y, bottom: y, up: false, down: false };
    const up = before.up || before.bottom - y > MIN_TRAVEL;
    const down = before.down || y - before.top > MIN_TRAVEL;
    travel.current = { top: Math.min(before.top, y), bottom: Math.max(before.bottom, y), up, down };
    if (up !== before.up || down !== before.down) setSpeeds([up ? SPEEDS.up : 0, down ? SPEEDS.down : 0]);
  }, []);

  const rest = useCallback(() => {
    travel.current = null;
    setSpeeds(AT_REST);
  }, []);

  return { speeds, follow, rest };
}
