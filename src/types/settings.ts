import type { APPEARANCES, LANGUAGES, ORDERED_SCREENS } from "../constants/choices";
import type { ClockTime, TimeMode } from "./calendar";
import type { ChannelId } from "./channel";
import type { School } from "./school";

export type Language = (typeof LANGUAGES)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type OrderedScreen = (typeof ORDERED_SCREENS)[number];

/** A daily range by the clock. It runs past midnight when `to` is not after `from`. */
export interface ClinicHours {
  readonly from: ClockTime;
  readonly to: ClockTime;
}

/** A weekday that has hours of its own. */
export interface ClinicDay {
  readonly weekday: number;
  readonly hours: ClinicHours;
  readonly break: ClinicHours | null;
}

export interface Settings extends School {
  readonly language: Language;
  readonly timeMode: TimeMode;
  readonly longitude: number | null;
  /** Of a chosen town or a position fix. It decides the hemisphere. */
  readonly latitude: number | null;
  /** The longitude came from the device's position. */
  readonly useDeviceLocation: boolean;
  /** Null follows the device. */
  readonly timeZone: string | null;
  readonly placeName: string | null;
  readonly themeColor: string;
  readonly appearance: Appearance;
  /** King Wen number of the Yi Jing screen's favourable target. */
  readonly favourableHexagram: number;
  /** King Wen numbers that replace a channel's default hexagram. */
  readonly channelHexagrams: Readonly<Partial<Record<ChannelId, number>>>;
  /** The finder's filters. Null hours mean the whole day; weekday 0 is Sunday. */
  readonly clinicHours: ClinicHours | null;
  readonly clinicWeekdays: readonly number[];
  readonly clinicBreak: ClinicHours | null;
  readonly clinicDays: readonly ClinicDay[];
  /** Null asks for no particular length. */
  readonly visitMinutes: number | null;
  /** Ids of Daily's groups. */
  readonly foldedGroups: readonly string[];
  readonly yiJingChannel: ChannelId;
  readonly biorhythmRecordId: string | null;
}

export interface GroupOrder {
  readonly screen: OrderedScreen;
  readonly groupIds: readonly string[];
  readonly hiddenIds?: readonly string[];
}

export interface MetronomePrefs {
  readonly presetId: string;
  readonly bpm: number;
}
