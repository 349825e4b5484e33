import AsyncStorage from "@react-native-async-storage/async-storage";
import { configureGlobal } from "fast-check";
import { ScrollView } from "react-native";
import { resetAudio } from "./stand-ins/audio";
import { device as mockDevice, resetDevice } from "./stand-ins/device";

configureGlobal({ seed: 20270106 });

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
  // A memo, like the real one: FlashList would call the mock's class as a function.
  BottomSheetScrollView: jest.requireActual("react").memo(jest.requireActual("react-native").ScrollView),
}));
// The router's test helper swaps in Reanimated's mock, which lacks what sortables needs.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  const { expo } = jest.requireActual("../app.json");
  const constants = Object.defineProperty({ ...actual.default }, "expoConfig", {
    get: () => ({ ...expo, scheme: "acupoints", extra: { ...expo.extra, edition: mockDevice.edition } }),
  });
  return { ...actual, __esModule: true, default: constants };
});

jest.mock("expo-localization", () => {
  const getCalendars = () => [{ timeZone: mockDevice.timeZone, firstWeekday: 2 }];
  return {
    getCalendars,
    useCalendars: getCalendars,
    getLocales: () => [{ languageCode: mockDevice.languageCode }],
  };
});

// The stand-in device's clock keeps its own zone's time, whatever the host's zone is.
jest.mock("@/lib/device/locale", () => ({
  ...jest.requireActual("@/lib/device/locale"),
  deviceOffsetAt: (instantMs) =>
    jest
      .requireActual("@/lib/core/calendar/zoneData")
      .bundledPeriodAt(jest.requireActual("@/lib/device/locale").deviceTimeZone(), instantMs).offsetMs,
}));

jest.mock("expo-audio", () => jest.requireActual("./stand-ins/audio"));

// Jest has no assets.
jest.mock("@/lib/places/loadCities", () => ({
  loadCities: async () => jest.requireActual("./townList").readTownList(),
}));

jest.mock("expo-crypto", () => ({ randomUUID: () => jest.requireActual("node:crypto").randomUUID() }));

// Reanimated warns of a scroll view without a native tag.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

beforeEach(async () => {
  resetAudio();
  resetDevice();
  await AsyncStorage.clear();
});
