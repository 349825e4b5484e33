/** A Gregorian date as "YYYY-MM-DD", in no zone. */
export type CivilDate = string;

/** A day of the Chinese calendar. A leap month follows the month whose number it repeats. */
export interface LunarDate {
  readonly year: number;
  readonly month: number;
  readonly leap: boolean;
  readonly day: number;
}

/** A time of day as "HH:mm". */
export type ClockTime = string;

export type TimeMode = "clock" | "solar";

/** When the day pillar turns: with the Zi hour at 23:00, or at midnight. */
export type DaySchool = "ziHour" | "midnight";

/** What a wall clock or a sundial shows. Not an instant. */
export interface Reading {
  /** Days since 1970-01-01. */
  readonly epochDay: number;
  readonly msOfDay: number;
}

/** How an instant becomes the reading that the day and hour pillars follow. */
export interface TimeBasis {
  /** An IANA name, or a fixed offset such as "UTC+05:30". */
  readonly timeZone: string;
  readonly mode: TimeMode;
  /** Degrees, east positive. Solar mode falls back to the clock without it. */
  readonly longitude: number | null;
  /** The school that takes summer time out of the clock. Solar time never has any. */
  readonly standardTime?: boolean;
}

export interface MomentInput extends TimeBasis {
  readonly date: CivilDate;
  readonly time: ClockTime;
  /** Of a time that the clocks showed twice, take the second. */
  readonly secondOccurrence?: boolean;
}

/** Solar time = clock − zone offset + these three. */
export interface SolarParts {
  readonly longitudeMs: number;
  readonly equationOfTimeMs: number;
  /** Whole days that keep solar time on the clock's side of the date line. */
  readonly dateLineDays: number;
}

export interface Moment {
  readonly instantMs: number;
  readonly basis: TimeBasis;
  readonly offsetMs: number;
  readonly summerTime: boolean;
  readonly clock: Reading;
  /** True solar time when `solar` is set, otherwise the clock, less summer time if the basis says so. */
  readonly effective: Reading;
  readonly solar: SolarParts | null;
}

/** A wall-clock time that a change of offset left out, or ran through twice. */
export type Ambiguity = "skipped" | "repeated";

export interface ResolvedMoment extends Moment {
  readonly ambiguity: Ambiguity | null;
}

/** Instants on whole clock minutes; the end is the first minute outside. */
export interface TimeWindow {
  readonly startMs: number;
  readonly endMs: number;
}

/** A place in the sixty-cycle. Everything counts from 0: Jia-Zi, Jia, Zi. */
export interface Pillar {
  readonly index: number;
  readonly stem: number;
  readonly branch: number;
}

export interface FourPillars {
  readonly year: Pillar;
  readonly month: Pillar;
  readonly day: Pillar;
  readonly hour: Pillar;
}
