export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;
/** The sky turns one degree in four minutes. */
export const MS_PER_DEGREE = 4 * MS_PER_MINUTE;
export const MS_PER_TROPICAL_YEAR = 365.2422 * MS_PER_DAY;
