import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { Tag } from "@/components/ui/Tag";
import { useT } from "@/lib/hooks/useT";

/** The lock badge. */
export function PaidLock(): ReactElement {
  const t = useT();
  return <Tag icon={Lock} colour="caution" label={t("common.paid")} />;
}
