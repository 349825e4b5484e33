/** Each stored field's rule, declared once for forms, storage and backups. Validate with `strict: true`. */
import { array, boolean, mixed, number, object, string, type Schema } from "yup";
import { APPEARANCES, LANGUAGES, ORDERED_SCREENS, SCHOOL_CHOICES, TIME_MODES } from "@/constants/choices";
import {
  FIRST_CHART_DATE,
  LAST_CHART_DATE,
  MAX_BPM,
  MAX_CHANNEL_ABBR_LENGTH,
  MAX_CHANNEL_NAME_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_VISIT_MINUTES,
  MIN_BPM,
  MIN_VISIT_MINUTES,
} from "@/constants/limits";
import { CHANNELS } from "@/constants/tradition";
import { isCivilDate, isClockTime } from "@/lib/core/calendar/civil";
import { isLongitude } from "@/lib/core/calendar/moment";
import { isTimeZone } from "@/lib/core/calendar/zones";
import { isChannelId } from "@/lib/core/channels/channels";
import type { BirthRecord } from "@/types/birth";
import type { SchoolChoice } from "@/types/school";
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

type RequiredField = Exclude<keyof BirthRecord, "sex">;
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
export const BIRTH_CHECKS: Readonly<Record<RequiredField, Check>> = {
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

export const BIRTH_FIELDS = Object.keys(BIRTH_CHECKS) as readonly RequiredField[];

export function isBirthRecord(record: Readonly<Record<RequiredField, unknown>>): boolean {
  return BIRTH_FIELDS.every((field) => BIRTH_CHECKS[field](record[field]));
}

const hexagramNumber = number().required().integer().min(1).max(64);
const weekday = number().required().integer().min(0).max(6);
const clinicHours = object({ from: checked(isClockTime), to: checked(isClockTime) }).noUnknown();
const groupIds = array(string().required().max(40)).max(100);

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
  ...(Object.fromEntries(
    Object.entries(SCHOOL_CHOICES).map(([choice, values]): [string, Schema] => [
      choice,
      string().required().oneOf(values),
    ]),
  ) as Record<SchoolChoice, Schema>),
  favourableHexagram: hexagramNumber,
  channelHexagrams: object()
    .required()
    .test("valid", (choices: object | undefined) =>
      Object.entries(choices ?? {}).every(
        ([channel, hexagram]) =>
          isChannelId(channel) && hexagramNumber.isValidSync(hexagram, { strict: true }),
      ),
    ),
  clinicHours: clinicHours.nullable().defined(),
  clinicBreak: clinicHours.nullable().defined(),
  clinicDays: array(
    object({ weekday, hours: clinicHours.required(), break: clinicHours.nullable().defined() }).required(),
  )
    .required()
    .max(7),
  visitMinutes: number().integer().min(MIN_VISIT_MINUTES).max(MAX_VISIT_MINUTES).nullable().defined(),
  latitude: number().min(-90).max(90).nullable().defined(),
  foldedGroups: groupIds.required(),
  yiJingChannel: string().required().oneOf(CHANNELS),
  biorhythmRecordId: checked(orNull(BIRTH_CHECKS.id)),
  clinicWeekdays: array(weekday).required().max(7),
};

export const channelNameSchema = object({
  channelId: string().required().oneOf(CHANNELS),
  name: checked((value) => isName(value, MAX_CHANNEL_NAME_LENGTH)),
  abbr: checked((value) => isName(value, MAX_CHANNEL_ABBR_LENGTH)),
}).required();

export const groupOrderSchema = object({
  screen: string().required().oneOf(ORDERED_SCREENS),
  groupIds: groupIds.required(),
  hiddenIds: groupIds,
}).required();

export const metronomeSchema = object({
  presetId: string().required().max(40),
  bpm: number().required().integer().min(MIN_BPM).max(MAX_BPM),
}).required();
