import { useCallback, useRef, useState } from "react";
import { zonePeriodAt } from "@/lib/core/calendar/zones";
import { longitudeText } from "@/lib/core/input/longitude";
import { devicePosition, type PositionFailure } from "@/lib/device/position";
import { useT } from "@/lib/hooks/useT";
import { nearestCity } from "@/lib/places/placeSearch";
import { useClock } from "@/lib/moment/clock.store";
import { useSetting } from "@/lib/stores/settings.store";
import type { PlaceResult } from "@/types/place";
import type { PlaceDraft } from "./draft";

export type LocateStatus = "idle" | "locating" | PositionFailure;

export interface PlaceChoices {
  readonly locateStatus: LocateStatus;
  readonly typeLongitude: (text: string) => void;
  readonly pickTown: (town: PlaceResult) => void;
  readonly locate: () => Promise<void>;
  readonly returnToDevice: (place: PlaceDraft) => void;
}

/** A town farther off than this lends its zone, but not its name. */
const NEARBY_KM = 50;

/** The ways to set the place. Each overrules a position that is still on its way. */
export function usePlaceChoices(changePlace: (changes: Partial<PlaceDraft>) => void): PlaceChoices {
  const t = useT();
  const decimalMark = t("calendar.decimalMark");
  const language = useSetting("language");
  const [locateStatus, setLocateStatus] = useState<LocateStatus>("idle");
  const choiceCount = useRef(0);

  const choose = useCallback(
    (changes: Partial<PlaceDraft>) => {
      choiceCount.current += 1;
      setLocateStatus("idle");
      changePlace({ placeName: null, useDeviceLocation: false, ...changes });
    },
    [changePlace],
  );

  const typeLongitude = useCallback((longitude: string) => choose({ longitude }), [choose]);

  const pickTown = useCallback(
    ({ name, lng, timezone }: PlaceResult) =>
      choose({ placeName: name, longitude: longitudeText(lng, decimalMark), timeZone: timezone }),
    [choose, decimalMark],
  );

  const locate = useCallback(async () => {
    const choice = ++choiceCount.current;
    setLocateStatus("locating");
    const position = await devicePosition();
    const found =
      typeof position === "string" ? null : await nearestCity(position, language).catch(() => null);
    if (choice !== choiceCount.current) return;
    if (typeof position === "string") return setLocateStatus(position);
    if (found === null) return setLocateStatus("unavailable");
    choose({
      longitude: longitudeText(Number(position.lng.toFixed(2)), decimalMark),
      timeZone: found.place.timezone,
      placeName: found.km <= NEARBY_KM ? found.place.name : null,
      useDeviceLocation: true,
    });
  }, [choose, decimalMark, language]);

  const returnToDevice = useCallback(
    ({ timeZone, placeName, useDeviceLocation }: PlaceDraft) => {
      const { nowMs, deviceZone } = useClock.getState();
      const offsetOf = (zone: string): number => zonePeriodAt(zone, nowMs).offsetMs;
      // A far town's longitude under the device's clock would give a wrong solar time, and look right.
      const isFarTown =
        placeName !== null && !useDeviceLocation && offsetOf(timeZone ?? deviceZone) !== offsetOf(deviceZone);
      choose(isFarTown ? { timeZone: null, longitude: "" } : { timeZone: null, useDeviceLocation });
    },
    [choose],
  );

  return {
    locateStatus,
    typeLongitude,
    pickTown,
    locate,
    returnToDevice,
  };
}
