/** The five record types: each has one storage key, and is stored as a list of entries that stand alone. */
import { THEME_COLORS } from "@/constants/palette";
import { DEFAULT_SCHOOL } from "@/lib/core/school";
import { deviceLanguage } from "@/lib/device/locale";
import type { DataKind } from "@/types/backup";
import type { BirthRecord } from "@/types/birth";
import type { ChannelName } from "@/types/channel";
import type { GroupOrder, MetronomePrefs, Settings } from "@/types/settings";
import { objectOf, type Check, type Checks } from "./checks";
import { visibleLabel, visibleWording } from "./invisibleNames";
import {
  BIRTH_CHECKS,
  BIRTH_FIELDS,
  CHANNEL_NAME_CHECKS,
  GROUP_ORDER_CHECKS,
  METRONOME_CHECKS,
  SETTINGS_CHECKS,
} from "./schemas";

export const DATA_KINDS: readonly DataKind[] = [
  "settings",
  "channelNames",
  "birthRecords",
  "groupOrders",
  "metronome",
];

export interface RecordType<Value> {
  readonly key: DataKind;
  /** Brings an entry of an earlier release up to today's rules, before it is checked. */
  readonly mend?: (entry: unknown) => unknown;
  readonly isEntry: Check;
  readonly toEntries: (value: Value) => readonly unknown[];
  /** Takes entries that passed `isEntry`. With none it gives the defaults. */
  readonly fromEntries: (entries: readonly unknown[]) => Value;
}

function listType<Item>(key: DataKind, checks: Checks<Item>): RecordType<readonly Item[]> {
  return {
    key,
    isEntry: objectOf(checks),
    toEntries: (items) => items,
    fromEntries: (entries) => entries as readonly Item[],
  };
}

export function defaultSettings(): Settings {
  return {
    language: deviceLanguage(),
    timeMode: "clock",
    longitude: null,
    latitude: null,
    useDeviceLocation: false,
    timeZone: null,
    placeName: null,
    themeColor: THEME_COLORS.navy,
    appearance: "light",
    ...DEFAULT_SCHOOL,
    favourableHexagram: 11,
    channelHexagrams: {},
    clinicHours: null,
    clinicWeekdays: [0, 1, 2, 3, 4, 5, 6],
    clinicBreak: null,
    clinicDays: [],
    visitMinutes: null,
    foldedGroups: ["moon"],
    yiJingChannel: "LU",
    biorhythmRecordId: null,
  };
}

/** An entry is [field, value], so one bad field costs no other. */
export const SETTINGS: RecordType<Settings> = {
  key: "settings",
  isEntry: (entry) =>
    Array.isArray(entry) &&
    typeof entry[0] === "string" &&
    Object.hasOwn(SETTINGS_CHECKS, entry[0]) &&
    SETTINGS_CHECKS[entry[0] as keyof Settings](entry[1]),
  toEntries: (settings) => Object.entries(settings),
  fromEntries: (entries) => ({ ...defaultSettings(), ...Object.fromEntries(entries as [string, unknown][]) }),
};

function birthOf(row: readonly unknown[]): BirthRecord {
  const record: Partial<Record<keyof BirthRecord, unknown>> = {};
  row.forEach((value, column) => (record[BIRTH_FIELDS[column]] = value));
  return record as BirthRecord;
}

/** An entry is a row without field names, which lets thousands fit in one key. */
export const BIRTHS: RecordType<readonly BirthRecord[]> = {
  key: "birthRecords",
  mend: (row) => (Array.isArray(row) ? [row[0], visibleLabel(row[1])].concat(row.slice(2)) : row),
  isEntry: (row) =>
    Array.isArray(row) &&
    row.length <= BIRTH_FIELDS.length &&
    BIRTH_FIELDS.every((field, column) => BIRTH_CHECKS[field](row[column])),
  toEntries: (records) =>
    records.map((record) =>
      BIRTH_FIELDS.map((field) => record[field]).filter((value) => value !== undefined),
    ),
  fromEntries: (rows) => (rows as unknown[][]).map(birthOf),
};

export const CHANNEL_NAMES: RecordType<readonly ChannelName[]> = {
  ...listType<ChannelName>("channelNames", CHANNEL_NAME_CHECKS),
  mend: visibleWording,
};

export const GROUP_ORDERS = listType<GroupOrder>("groupOrders", GROUP_ORDER_CHECKS);

export const METRONOME: RecordType<MetronomePrefs> = {
  key: "metronome",
  isEntry: objectOf(METRONOME_CHECKS),
  toEntries: (prefs) => [prefs],
  fromEntries: ([prefs]) => (prefs as MetronomePrefs | undefined) ?? { presetId: "custom", bpm: 60 },
};
