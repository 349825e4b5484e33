import { useEffect, useLayoutEffect, useState } from "react";
import { removeCachedBackups } from "@/lib/device/files";
import { loadFontsInExpoGo } from "@/lib/device/fonts";
import { isLocked } from "@/lib/edition";
import { switchLanguage } from "@/lib/i18n";
import { fetchCitiesAhead } from "@/lib/places/placeSearch";
import { useBirths } from "@/lib/stores/births.store";
import { useSettings } from "@/lib/stores/settings.store";
import { loadPreferences } from "@/lib/stores/userData";

const AFTER_FIRST_PAINT_MS = 50;

const applyLanguage = (): void => switchLanguage(useSettings.getState().value.language);

function prepare(onReady: () => void): () => void {
  void Promise.allSettled([loadFontsInExpoGo(), loadPreferences()]).then(applyLanguage).then(onReady);
  return useSettings.subscribe(applyLanguage);
}

/** Birth records may be many, and the first screen needs none. */
function loadTheRest(): void {
  void useBirths.load().then(removeCachedBackups);
  if (!isLocked("places")) fetchCitiesAhead();
}

/** True once the first screen can be painted as the user left it. */
export function useStartUp(): boolean {
  const [ready, setReady] = useState(false);
  useLayoutEffect(() => prepare(() => setReady(true)), []);
  useEffect(() => {
    if (!ready) return;
    const timer = setTimeout(loadTheRest, AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [ready]);
  return ready;
}
