import { formatIn, type Format } from "@/lib/i18n/format";
import { useSetting } from "@/lib/stores/settings.store";

/** Dates, numbers and places in the current language. */
export function useFormat(): Format {
  return formatIn(useSetting("language"));
}
