import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextsContext } from "@/lib/hooks/useT";
import { plainTexts } from "@/lib/i18n/plainTexts";

/** Follows i18next's language for the whole app, so that no label needs a subscription of its own. */
export function LanguageRoot({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return <TextsContext value={plainTexts(t)}>{children}</TextsContext>;
}
