import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Icon } from "@/components/ui/Glyph";
import { MenuRow } from "@/components/ui/MenuRow";
import type { PaidFeature } from "@/lib/edition";
import { openUpgrade } from "@/lib/hooks/paidGate";
import { PaidLock } from "./PaidLock";

interface LockedRowProps {
  feature: PaidFeature;
  title: string;
  subtitle?: string;
  icon?: Icon;
  testID?: string;
}

/** Stands in for a locked result, which is never rendered, and opens the Upgrade sheet. */
export function LockedRow({ feature, ...row }: LockedRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuRow
      {...row}
      aria-label={t("common.lockedItem", { name: row.title })}
      trailing={<PaidLock />}
      onPress={() => openUpgrade(feature)}
    />
  );
}
