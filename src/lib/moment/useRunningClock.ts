import { useCalendars } from "expo-localization";
import { useEffect } from "react";
import { AppState } from "react-native";
import { MS_PER_MINUTE } from "@/lib/core/calendar/units";
import { refreshClock } from "./clock.store";

/** Keeps the clock store current: on the minute, on return from the background and on a change of zone. */
export function useRunningClock(): void {
  const namedZone = useCalendars()[0]?.timeZone;
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function tick(): void {
      clearTimeout(timer);
      refreshClock();
      timer = setTimeout(tick, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
    }
    tick();
    const subscription = AppState.addEventListener("change", (state) => state === "active" && tick());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [namedZone]);
}
