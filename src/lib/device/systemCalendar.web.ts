/** A browser has no event form; there the calendar file is downloaded. */
export const hasEventForm = (): boolean => false;

export const openEventForm = (): Promise<void> => Promise.reject(new Error("A browser has no event form"));
