import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";
import { goBack } from "@/lib/hooks/goBack";

/** The sheet of a route in `app/(sheets)`. Closing it leaves the route. */
export function RouteSheet(props: Omit<SheetProps, "closeLabel" | "onClose">): ReactElement {
  const { t } = useTranslation();
  return <Sheet closeLabel={t("common.close")} onClose={goBack} {...props} />;
}
