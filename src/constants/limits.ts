export const FREE_WINDOW_DAYS = 7;
export const FREE_RECORD_LIMIT = 3;
/** At the longest possible records this is 1.9 MB, inside Android's 2 MB for one storage key. */
export const PAID_RECORD_LIMIT = 5500;

/** Over twice the largest export, which leaves room for an editor's indentation and escapes. */
export const MAX_BACKUP_MEGABYTES = 8;

export const FIRST_DATE = "1583-01-01";
export const LAST_DATE = "9999-12-31";
/** BaZi's range, and the years in which the sun's position has been checked. */
export const FIRST_CHART_DATE = "1900-01-01";
export const LAST_CHART_DATE = "2100-12-31";

export const MAX_LABEL_LENGTH = 40;
export const MAX_CHANNEL_NAME_LENGTH = 30;
export const MAX_CHANNEL_ABBR_LENGTH = 5;

export const MIN_VISIT_MINUTES = 5;
export const MAX_VISIT_MINUTES = 240;

export const MIN_BPM = 30;
export const MAX_BPM = 240;
