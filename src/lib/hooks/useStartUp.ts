import { useEffect, useLayoutEffect, useState } from "react";
import { removeCachedBackups } from "@/lib/device/files";
import { loadFontsInExpoGo } from "@/lib/device/fonts";
import { isLocked } from "@/lib/edition";
import { switchLanguage } from "@/lib/i18n";
import { loadCatalogue } from "@/lib/i18n/catalogues";
import { fetchCitiesAhead } from "@/lib/places/placeSearch";
import { useBirths } from "@/lib/stores/births.store";
import { useSettings } from "@/lib/stores/settings.store";
import { loadPreferences } from "@/lib/stores/userData";

const AFTER_FIRST_PAINT_MS = 50;

const applyLanguage = (): void => switchLanguage(useSettings.getState().value.language);

async function prepare(): Promise<void> {
  const texts = loadPreferences().then(() => loadCatalogue(useSettings.getState().value.language));
  await Promise.allSettled([loadFontsInExpoGo(), texts]);
  applyLanguage();
}

/** Birth records may be many, and the first screen needs none. */
function loadTheRest(): void {
  void useBirths.load().then(removeCachedBackups);
  if (!isLocked("places")) fetchCitiesAhead();
}

/** True once the first screen can be painted as the user left it. */
export function useStartUp(): boolean {
  const [ready, setReady] = useState(false);
  useLayoutEffect(() => void prepare().then(() => setReady(true)), []);
  useLayoutEffect(() => (ready ? useSettings.subscribe(applyLanguage) : undefined), [ready]);
  useEffect(() => {
    if (!ready) return;
    const timer = setTimeout(loadTheRest, AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [ready]);
  return ready;
}
