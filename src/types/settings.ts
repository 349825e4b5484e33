import type { APPEARANCES, LANGUAGES, ORDERED_SCREENS } from "../constants/choices";
import type { ClockTime, DaySchool, TimeMode } from "./calendar";
import type { ChannelId } from "./channel";

export type Language = (typeof LANGUAGES)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type OrderedScreen = (typeof ORDERED_SCREENS)[number];

/** A daily range by the clock. It runs past midnight when `to` is not after `from`. */
export interface ClinicHours {
  readonly from: ClockTime;
  readonly to: ClockTime;
}

export interface Settings {
  readonly language: Language;
  readonly timeMode: TimeMode;
  readonly longitude: number | null;
  /** The longitude came from the device's position. */
  readonly useDeviceLocation: boolean;
  /** Null follows the device. */
  readonly timeZone: string | null;
  readonly placeName: string | null;
  readonly themeColor: string;
  readonly appearance: Appearance;
  readonly daySchool: DaySchool;
  /** King Wen number of the Yi Jing screen's favourable target. */
  readonly favourableHexagram: number;
  /** King Wen numbers that replace a channel's default hexagram. */
  readonly channelHexagrams: Readonly<Partial<Record<ChannelId, number>>>;
  /** The finder's filters. Null hours mean the whole day; weekday 0 is Sunday. */
  readonly clinicHours: ClinicHours | null;
  readonly clinicWeekdays: readonly number[];
}

export interface GroupOrder {
  readonly screen: OrderedScreen;
  readonly groupIds: readonly string[];
}

export interface MetronomePrefs {
  readonly presetId: string;
  readonly bpm: number;
}
