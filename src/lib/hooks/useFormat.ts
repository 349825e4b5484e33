import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createFormat, type Format } from "@/lib/i18n/format";

/** Dates, numbers and places in the current language. */
export function useFormat(): Format {
  const { t } = useTranslation();
  return useMemo(() => createFormat(t), [t]);
}
