import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Tag } from "@/components/ui/Tag";

/** The lock badge. */
export function PaidLock(): ReactElement {
  const { t } = useTranslation();
  return <Tag icon={Lock} tone="caution" label={t("common.paid")} />;
}
