import hanzi from "@assets/fonts/NotoSerifSC-Bold.ttf";
import kanji from "@assets/fonts/NotoSerifJP-Bold.ttf";
import interBold from "@assets/fonts/Inter-Bold.ttf";
import interHeavy from "@assets/fonts/Inter-ExtraBold.ttf";
import inter from "@assets/fonts/Inter-Regular.ttf";
import { loadAsync } from "expo-font";
import { useEffect, useState } from "react";
import { FONTS } from "@/constants/scales";
import { isLocked } from "@/lib/edition";
import { removeCachedBackups } from "@/lib/device/files";
import { switchLanguage } from "@/lib/i18n";
import { fetchCitiesAhead } from "@/lib/places/placeSearch";
import { useBirths } from "@/lib/stores/births.store";
import { useChannelNames } from "@/lib/stores/channelNames.store";
import { useGroupOrders } from "@/lib/stores/groupOrder.store";
import { useSettings } from "@/lib/stores/settings.store";
import { useTempo } from "@/lib/stores/tempo.store";

/** What the first paint depends on. Birth records may be many, and load after it. */
const PREFERENCE_STORES = [useSettings, useChannelNames, useGroupOrders, useTempo];

const FONT_FILES = {
  [FONTS.inter]: inter,
  [FONTS["inter-bold"]]: interBold,
  [FONTS["inter-heavy"]]: interHeavy,
  [FONTS.hanzi]: hanzi,
  [FONTS.kanji]: kanji,
};

/** Loads fonts and preferences, and is true once the first screen can be painted as the user left it. */
export function useStartUp(): boolean {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // Settled, not all: a font that fails to load leaves the system's in its place.
    void Promise.allSettled([loadAsync(FONT_FILES), ...PREFERENCE_STORES.map((store) => store.load())]).then(
      () => {
        switchLanguage(useSettings.getState().value.language);
        setReady(true);
      },
    );
    return useSettings.subscribe(({ value }) => switchLanguage(value.language));
  }, []);

  useEffect(() => {
    if (!ready) return;
    const afterFirstPaint = setTimeout(() => {
      void useBirths.load().then(removeCachedBackups);
      if (!isLocked("places")) fetchCitiesAhead();
    }, 50);
    return () => clearTimeout(afterFirstPaint);
  }, [ready]);

  return ready;
}
