/** Gregorian dates and times of day. Only `Date`'s UTC half is used, so the host's zone never matters. */
import { FIRST_CHART_DATE, LAST_CHART_DATE } from "../../../constants/limits";
import type { CivilDate, ClockTime, Reading } from "../../../types/calendar";
import { mod } from "../arithmetic";
import { MS_PER_DAY, MS_PER_MINUTE } from "./units";

export interface DateParts {
  readonly year: number;
  /** 1–12. */
  readonly month: number;
  readonly day: number;
}

const JULIAN_DAY_OF_1970 = 2_440_588;
const DATE_SHAPE = /^[1-9]\d{3,4}-\d\d-\d\d$/;
const TIME_SHAPE = /^(?:[01]\d|2[0-3]):[0-5]\d$/;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const twoDigits = (value: number): string => String(value).padStart(2, "0");

export function daysInMonth(year: number, month: number): number {
  const isLeapMonth = month === 2 && year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return isLeapMonth ? 29 : MONTH_LENGTHS[month - 1];
}

/** NaN for anything but a real date. Year 10000 is read too: the last day's windows end in it. */
function readEpochDay(text: string): number {
  if (!DATE_SHAPE.test(text)) return NaN;
  const year = +text.slice(0, -6);
  const month = +text.slice(-5, -3);
  const day = +text.slice(-2);
  return day >= 1 && day <= daysInMonth(year, month) ? Date.UTC(year, month - 1, day) / MS_PER_DAY : NaN;
}

export function isCivilDate(value: unknown): value is CivilDate {
  return typeof value === "string" && value.length === 10 && !Number.isNaN(readEpochDay(value));
}

export function isClockTime(value: unknown): value is ClockTime {
  return typeof value === "string" && TIME_SHAPE.test(value);
}

/** Days since 1970-01-01. */
export function epochDayOf(date: CivilDate): number {
  const epochDay = readEpochDay(date);
  if (Number.isNaN(epochDay)) throw new RangeError(`Not a date of the form YYYY-MM-DD: ${date}`);
  return epochDay;
}

/** In the years that BaZi takes, and in which the sun's position has been checked. */
export function isChartDay(epochDay: number): boolean {
  return epochDay >= epochDayOf(FIRST_CHART_DATE) && epochDay <= epochDayOf(LAST_CHART_DATE);
}

export function msOfDayOf(time: ClockTime): number {
  if (!TIME_SHAPE.test(time)) throw new RangeError(`Not a time from 00:00 to 23:59: ${time}`);
  return (+time.slice(0, 2) * 60 + +time.slice(3)) * MS_PER_MINUTE;
}

export function datePartsOf(epochDay: number): DateParts {
  const date = new Date(epochDay * MS_PER_DAY);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

export function joinDate({ year, month, day }: DateParts): CivilDate {
  return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
}

export function civilDateOf(epochDay: number): CivilDate {
  return joinDate(datePartsOf(epochDay));
}

/** Seconds are dropped, as on a clock face. */
export function clockTimeOf(msOfDay: number): ClockTime {
  const minutes = Math.floor(msOfDay / MS_PER_MINUTE);
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** 0 is Sunday. */
export function weekdayOf(epochDay: number): number {
  return mod(epochDay + 4, 7);
}

export function julianDayNumber(epochDay: number): number {
  return epochDay + JULIAN_DAY_OF_1970;
}

/** A reading as one number, for arithmetic: milliseconds since that dial showed 1970-01-01 00:00. */
export function dialMs({ epochDay, msOfDay }: Reading): number {
  return epochDay * MS_PER_DAY + msOfDay;
}

export function readingOf(dial: number): Reading {
  const epochDay = Math.floor(dial / MS_PER_DAY);
  return { epochDay, msOfDay: dial - epochDay * MS_PER_DAY };
}
