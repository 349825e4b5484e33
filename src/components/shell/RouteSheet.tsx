import type { ReactElement } from "react";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";
import { useT } from "@/lib/hooks/useT";
import { goBack } from "@/lib/navigation/goBack";

/** The sheet of a route in `app/(sheets)`. Closing it leaves the route. */
export function RouteSheet(props: Omit<SheetProps, "closeLabel" | "onClose">): ReactElement {
  const t = useT();
  return <Sheet closeLabel={t("common.close")} onClose={goBack} {...props} />;
}
