/** Each stored field's rule, declared once for forms, storage and backups. */
import {
  APPEARANCES,
  LANGUAGES,
  ORDERED_SCREENS,
  SCHOOL_CHOICES,
  SEXES,
  TIME_MODES,
} from "@/constants/choices";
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
import { isCivilDate, isClockTime } from "@/lib/core/calendar/civil";
import { isLongitude } from "@/lib/core/calendar/moment";
import { isTimeZone } from "@/lib/core/calendar/zones";
import { isChannelId } from "@/lib/core/channels/channels";
import { isName } from "@/lib/core/input/label";
import type { BirthRecord } from "@/types/birth";
import type { ChannelName } from "@/types/channel";
import type { School } from "@/types/school";
import type { GroupOrder, MetronomePrefs, Settings } from "@/types/settings";
import {
  exactly,
  integerIn,
  isBoolean,
  isObject,
  listOf,
  matching,
  numberIn,
  objectOf,
  among,
  orAbsent,
  orNull,
  type Check,
  type Checks,
} from "./checks";

const TIMESTAMP_SHAPE = /^.{10}T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{3})?Z$/;

/** An instant in UTC, to the second or millisecond. */
export function isTimestamp(value: unknown): value is string {
  return typeof value === "string" && TIMESTAMP_SHAPE.test(value) && isCivilDate(value.slice(0, 10));
}

function nameUpTo(maxLength: number): Check {
  return (value) => isName(value, maxLength);
}

/** In the order of a stored row. Optional fields come last, so that a row can end before them. */
export const BIRTH_CHECKS: Checks<BirthRecord> = {
  id: matching(/^[\w-]{1,36}$/),
  label: nameUpTo(MAX_LABEL_LENGTH),
  // Not "up to today": a clock set back must not make a stored record unreadable.
  date: (value) => isCivilDate(value) && value >= FIRST_CHART_DATE && value <= LAST_CHART_DATE,
  time: orNull(isClockTime),
  longitude: orNull(isLongitude),
  timeZone: isTimeZone,
  secondOccurrence: isBoolean,
  createdAt: isTimestamp,
  updatedAt: isTimestamp,
  sex: orAbsent(among(SEXES)),
};

export const BIRTH_FIELDS = Object.keys(BIRTH_CHECKS) as readonly (keyof BirthRecord)[];

export const isBirthRecord = objectOf(BIRTH_CHECKS);

const isHexagramNumber = integerIn(1, 64);
const isWeekday = integerIn(0, 6);
const isClinicHours = exactly({ from: isClockTime, to: isClockTime });
const isGroupIds = listOf(nameUpTo(40), 100);

export const SETTINGS_CHECKS: Checks<Settings> = {
  language: among(LANGUAGES),
  timeMode: among(TIME_MODES),
  longitude: orNull(isLongitude),
  latitude: orNull(numberIn(-90, 90)),
  useDeviceLocation: isBoolean,
  timeZone: orNull(isTimeZone),
  placeName: orNull(nameUpTo(200)),
  themeColor: matching(/^#[\da-f]{6}$/i),
  appearance: among(APPEARANCES),
  ...(Object.fromEntries(
    Object.entries(SCHOOL_CHOICES).map(([choice, values]) => [choice, among(values)]),
  ) as Checks<School>),
  favourableHexagram: isHexagramNumber,
  channelHexagrams: (value) =>
    isObject(value) && Object.keys(value).every((key) => isChannelId(key) && isHexagramNumber(value[key])),
  clinicHours: orNull(isClinicHours),
  clinicWeekdays: listOf(isWeekday, 7),
  clinicBreak: orNull(isClinicHours),
  clinicDays: listOf(exactly({ weekday: isWeekday, hours: isClinicHours, break: orNull(isClinicHours) }), 7),
  visitMinutes: orNull(integerIn(MIN_VISIT_MINUTES, MAX_VISIT_MINUTES)),
  foldedGroups: isGroupIds,
  yiJingChannel: isChannelId,
  biorhythmRecordId: orNull(BIRTH_CHECKS.id),
};

export const CHANNEL_NAME_CHECKS: Checks<ChannelName> = {
  channelId: isChannelId,
  name: orAbsent(nameUpTo(MAX_CHANNEL_NAME_LENGTH)),
  abbr: orAbsent(nameUpTo(MAX_CHANNEL_ABBR_LENGTH)),
};

export const GROUP_ORDER_CHECKS: Checks<GroupOrder> = {
  screen: among(ORDERED_SCREENS),
  groupIds: isGroupIds,
  hiddenIds: orAbsent(isGroupIds),
};

export const METRONOME_CHECKS: Checks<MetronomePrefs> = {
  presetId: nameUpTo(40),
  bpm: integerIn(MIN_BPM, MAX_BPM),
};
