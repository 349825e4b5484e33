/** Each stored field's rule, declared once for forms, storage and backups. Validate with `strict: true`. */
import { array, boolean, mixed, number, object, string, type Schema } from "yup";
import { APPEARANCES, DAY_SCHOOLS, LANGUAGES, ORDERED_SCREENS, TIME_MODES } from "@/constants/choices";
import {
  FIRST_CHART_DATE,
  LAST_CHART_DATE,
  MAX_BPM,
  MAX_CHANNEL_ABBR_LENGTH,
  MAX_CHANNEL_NAME_LENGTH,
  MAX_LABEL_LENGTH,
  MIN_BPM,
} from "@/constants/limits";
import { CHANNELS } from "@/constants/tradition";
import { isCivilDate, isClockTime } from "@/lib/core/calendar/civil";
import { isLongitude } from "@/lib/core/calendar/moment";
import { isTimeZone } from "@/lib/core/calendar/zones";
import { isChannelId } from "@/lib/core/channels/channels";
import type { BirthRecord } from "@/types/birth";
import type { Settings } from "@/types/settings";

/** Control characters, and halves of a surrogate pair, which UTF-8 cannot hold. */
const NOT_TEXT = /[\u0000-\u001f\u007f\ud800-\udfff]/u;
const ID_SHAPE = /^[\w-]{1,36}$/;
const TIMESTAMP_SHAPE = /^.{10}T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{3})?Z$/;

/** One line of 1 to `maxLength` characters, counted as code points so that every script gets as many. */
export function isName(value: unknown, maxLength: number): value is string {
  return (
    typeof value === "string" &&
    value.trim() !== "" &&
    !NOT_TEXT.test(value) &&
    (value.length <= maxLength || Array.from(value).length <= maxLength)
  );
}

type Check = (value: unknown) => boolean;

const orNull =
  (check: Check): Check =>
  (value) =>
    value === null || check(value);

/** An instant in UTC, to the second or millisecond. */
export function isTimestamp(value: unknown): value is string {
  return typeof value === "string" && TIMESTAMP_SHAPE.test(value) && isCivilDate(value.slice(0, 10));
}

/** A field that must be present and pass a check. */
export function checked(check: Check): Schema {
  return mixed()
    .nullable()
    .defined()
    .test("valid", (value) => value === undefined || check(value));
}

/**
 * Plain checks rather than a schema per field: yup takes a second over thousands of records.
 * The order is that of a stored row.
 */
export const BIRTH_CHECKS: Readonly<Record<keyof BirthRecord, Check>> = {
  id: (value) => typeof value === "string" && ID_SHAPE.test(value),
  label: (value) => isName(value, MAX_LABEL_LENGTH),
  // Not "up to today": a clock set back must not make a stored record unreadable.
  date: (value) => isCivilDate(value) && value >= FIRST_CHART_DATE && value <= LAST_CHART_DATE,
  time: orNull(isClockTime),
  longitude: orNull(isLongitude),
  timeZone: isTimeZone,
  secondOccurrence: (value) => typeof value === "boolean",
  createdAt: isTimestamp,
  updatedAt: isTimestamp,
};

export const BIRTH_FIELDS = Object.keys(BIRTH_CHECKS) as readonly (keyof BirthRecord)[];

export function isBirthRecord(record: Readonly<Record<keyof BirthRecord, unknown>>): boolean {
  return BIRTH_FIELDS.every((field) => BIRTH_CHECKS[field](record[field]));
}

const hexagramNumber = number().required().integer().min(1).max(64);

export const SETTINGS_FIELDS: Readonly<Record<keyof Settings, Schema>> = {
  language: string().required().oneOf(LANGUAGES),
  timeMode: string().required().oneOf(TIME_MODES),
  longitude: checked(orNull(isLongitude)),
  useDeviceLocation: boolean().required(),
  timeZone: checked(orNull(isTimeZone)),
  placeName: checked(orNull((value) => isName(value, 200))),
  themeColor: string()
    .required()
    .matches(/^#[\da-f]{6}$/i),
  appearance: string().required().oneOf(APPEARANCES),
  daySchool: string().required().oneOf(DAY_SCHOOLS),
  favourableHexagram: hexagramNumber,
  channelHexagrams: object()
    .required()
    .test("valid", (choices: object | undefined) =>
      Object.entries(choices ?? {}).every(
        ([channel, hexagram]) =>
          isChannelId(channel) && hexagramNumber.isValidSync(hexagram, { strict: true }),
      ),
    ),
  clinicHours: object({ from: checked(isClockTime), to: checked(isClockTime) })
    .noUnknown()
    .nullable()
    .defined(),
  clinicWeekdays: array(number().required().integer().min(0).max(6)).required().max(7),
};

export const channelNameSchema = object({
  channelId: string().required().oneOf(CHANNELS),
  name: checked((value) => isName(value, MAX_CHANNEL_NAME_LENGTH)),
  abbr: checked((value) => isName(value, MAX_CHANNEL_ABBR_LENGTH)),
}).required();

export const groupOrderSchema = object({
  screen: string().required().oneOf(ORDERED_SCREENS),
  groupIds: array(string().required().max(40)).required().max(100),
}).required();

export const metronomeSchema = object({
  presetId: string().required().max(40),
  bpm: number().required().integer().min(MIN_BPM).max(MAX_BPM),
}).required();
