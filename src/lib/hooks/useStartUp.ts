import { useEffect, useLayoutEffect, useState } from "react";
import { removeCachedBackups } from "@/lib/device/files";
import { loadFontsInExpoGo } from "@/lib/device/fonts";
import { isLocked } from "@/lib/edition";
import { switchLanguage } from "@/lib/i18n";
import { fetchCitiesAhead } from "@/lib/places/placeSearch";
import { useBirths } from "@/lib/stores/births.store";
import { useSettings } from "@/lib/stores/settings.store";
import { loadPreferences } from "@/lib/stores/userData";

type Chore = () => unknown;

/** Leaves room for a frame, and for any touch, before each chore. */
const PAUSE_MS = 50;

/** Birth records may be many, and the first screen needs none. */
const OWN_CHORES: readonly Chore[] = [
  () => useBirths.load().then(removeCachedBackups),
  () => isLocked("places") || fetchCitiesAhead(),
];

/** Gives the function that calls the rest off. */
function doInTurn(chores: readonly Chore[]): () => void {
  let timer = setTimeout(doFrom, PAUSE_MS, 0);
  function doFrom(index: number): void {
    chores[index]();
    if (index + 1 < chores.length) timer = setTimeout(doFrom, PAUSE_MS, index + 1);
  }
  return () => clearTimeout(timer);
}

const applyLanguage = (): void => switchLanguage(useSettings.getState().value.language);

function prepare(onReady: () => void): () => void {
  void Promise.allSettled([loadFontsInExpoGo(), loadPreferences()]).then(applyLanguage).then(onReady);
  return useSettings.subscribe(applyLanguage);
}

/** True once the first screen can be painted as the user left it. The chores are done after that. */
export function useStartUp(chores: readonly Chore[]): boolean {
  const [ready, setReady] = useState(false);
  useLayoutEffect(() => prepare(() => setReady(true)), []);
  useEffect(() => (ready ? doInTurn([...OWN_CHORES, ...chores]) : undefined), [ready, chores]);
  return ready;
}
