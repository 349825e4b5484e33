import type { ReactElement } from "react";
import type { Icon } from "@/components/ui/Glyph";
import { MenuRow } from "@/components/ui/MenuRow";
import type { PaidFeature } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { openUpgrade } from "@/lib/navigation/openUpgrade";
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
  const t = useT();
  return (
    <MenuRow
      {...row}
      aria-label={t("common.lockedItem", { name: row.title })}
      trailing={<PaidLock />}
      onPress={() => openUpgrade(feature)}
    />
  );
}
