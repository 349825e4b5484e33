/** Stands in for AsyncStorage, expo-constants and expo-localization. */
const texts = new Map<string, string>();

export default {
  getItem: async (key) => texts.get(key) ?? null,
  setItem: async (key, text) => void texts.set(key, text),
  removeItem: async (key) => void texts.delete(key),
  getAllKeys: async () => [...texts.keys()],
  expoConfig: { extra: { edition: "paid" } },
};

export const getLocales = () => [{ languageCode: "en" }];
export const getCalendars = () => [{ timeZone: "Europe/Berlin" }];
