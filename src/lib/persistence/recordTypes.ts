/** The five record types: each has one storage key, and is stored as a list of entries that stand alone. */
import type { Schema } from "yup";
import { THEME_COLORS } from "@/constants/palette";
import { DEFAULT_SCHOOL } from "@/lib/core/school";
import { deviceLanguage } from "@/lib/device/locale";
import type { BirthRecord } from "@/types/birth";
import type { ChannelName } from "@/types/channel";
import type { GroupOrder, MetronomePrefs, Settings } from "@/types/settings";
import {
  BIRTH_CHECKS,
  BIRTH_FIELDS,
  channelNameSchema,
  groupOrderSchema,
  metronomeSchema,
  SETTINGS_FIELDS,
} from "./schemas";

export interface RecordType<Value> {
  readonly key: string;
  readonly isEntry: (entry: unknown) => boolean;
  readonly toEntries: (value: Value) => readonly unknown[];
  /** Takes entries that passed `isEntry`. With none it gives the defaults. */
  readonly fromEntries: (entries: readonly unknown[]) => Value;
}

const passes = (schema: Schema, value: unknown): boolean => schema.isValidSync(value, { strict: true });

function listOf<Item>(key: string, schema: Schema): RecordType<readonly Item[]> {
  return {
    key,
    isEntry: (entry) => passes(schema, entry),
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
    Object.hasOwn(SETTINGS_FIELDS, entry[0]) &&
    passes(SETTINGS_FIELDS[entry[0] as keyof Settings], entry[1]),
  toEntries: (settings) => Object.entries(settings),
  fromEntries: (entries) => ({ ...defaultSettings(), ...Object.fromEntries(entries as [string, unknown][]) }),
};

/** An entry is a row without field names, which lets thousands fit in one key. */
export const BIRTHS: RecordType<readonly BirthRecord[]> = {
  key: "birthRecords",
  isEntry: (row) =>
    Array.isArray(row) &&
    row.length === BIRTH_FIELDS.length &&
    BIRTH_FIELDS.every((field, column) => BIRTH_CHECKS[field](row[column])),
  toEntries: (records) => records.map((record) => BIRTH_FIELDS.map((field) => record[field])),
  fromEntries: (rows) =>
    (rows as unknown[][]).map(
      (row) =>
        Object.fromEntries(
          BIRTH_FIELDS.map((field, column) => [field, row[column]]),
        ) as unknown as BirthRecord,
    ),
};

export const CHANNEL_NAMES = listOf<ChannelName>("channelNames", channelNameSchema);

export const GROUP_ORDERS = listOf<GroupOrder>("groupOrders", groupOrderSchema);

export const METRONOME: RecordType<MetronomePrefs> = {
  key: "metronome",
  isEntry: (entry) => passes(metronomeSchema, entry),
  toEntries: (prefs) => [prefs],
  fromEntries: ([prefs]) => (prefs as MetronomePrefs | undefined) ?? { presetId: "custom", bpm: 60 },
};
