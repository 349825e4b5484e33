/** What the mocked Expo modules report. Tests change it; it is reset before each. */
const FRESH = { edition: "free", timeZone: "Europe/Berlin", languageCode: "en" };

export const device = { ...FRESH };

export function resetDevice() {
  Object.assign(device, FRESH);
}
