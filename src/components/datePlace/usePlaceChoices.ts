import { useRef, useState } from "react";
import { placeOfFix, withDeviceZone, withZoneKept, type OwnPlace } from "@/lib/core/input/ownPlace";
import { placeOfTown } from "@/lib/core/input/place";
import { devicePosition, type PositionFailure } from "@/lib/device/position";
import { useT } from "@/lib/hooks/useT";
import { useClock } from "@/lib/moment/clock.store";
import { townAt } from "@/lib/places/placeSearch";
import { useSetting } from "@/lib/stores/settings.store";
import type { PlaceResult } from "@/types/place";

export type LocateStatus = "idle" | "locating" | PositionFailure;

type PlaceChange = (place: OwnPlace) => OwnPlace;

export interface PlaceChoices {
  readonly locateStatus: LocateStatus;
  /** A town has been typed but not chosen, or the position has not come yet. */
  readonly unfinished?: "search" | "locating";
  readonly typeTown: (query: string) => void;
  readonly typeLongitude: (text: string) => void;
  readonly pickTown: (town: PlaceResult) => void;
  readonly locate: () => Promise<void>;
  readonly keepZone: () => void;
  readonly returnToDevice: () => void;
}

/** The ways to set the place. Each overrules an unfinished search, and a position that is still on its way. */
export function usePlaceChoices(changePlace: (change: PlaceChange) => void): PlaceChoices {
  const decimalMark = useT()("calendar.decimalMark");
  const language = useSetting("language");
  const clock = useClock();
  const [locateStatus, setLocateStatus] = useState<LocateStatus>("idle");
  const [isSearching, setSearching] = useState(false);
  const choiceCount = useRef(0);

  function overrule(status: LocateStatus, searching = false): number {
    setLocateStatus(status);
    setSearching(searching);
    choiceCount.current += 1;
    return choiceCount.current;
  }

  function choose(change: PlaceChange): void {
    overrule("idle");
    changePlace(change);
  }

  async function locate(): Promise<void> {
    const choice = overrule("locating");
    const position = await devicePosition();
    const found =
      typeof position === "string"
        ? position
        : await townAt(position, clock, language).catch(() => "unavailable" as const);
    if (choice !== choiceCount.current) return;
    if (typeof found === "string") setLocateStatus(found);
    else choose(() => placeOfFix(found.town, found.isOnDeviceClock, decimalMark));
  }

  return {
    locateStatus,
    unfinished: isSearching ? "search" : locateStatus === "locating" ? locateStatus : undefined,
    typeTown: (query) => overrule("idle", query.trim() !== ""),
    typeLongitude: (longitude) => choose((place) => ({ ...place, longitude })),
    pickTown: (town) => choose(() => placeOfTown(town, decimalMark)),
    locate,
    keepZone: () => choose(withZoneKept),
    returnToDevice: () => choose((place) => withDeviceZone(place, clock.deviceZone)),
  };
}
