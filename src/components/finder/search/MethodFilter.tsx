import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { GroupHeading } from "@/components/ui/GroupHeading";
import type { SlotMethodId } from "@/lib/core/methods/slotMethods";
import { isLocked, isMethodLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { openUpgrade, whenUnlocked } from "@/lib/navigation/openUpgrade";

interface MethodFilterProps {
  /** The methods that ever open the target. */
  offered: readonly SlotMethodId[];
  anyLabel: string;
  /** Null is any of them. */
  chosen: SlotMethodId | null;
  onChoose: (method: SlotMethodId | null) => void;
  withPaired: boolean;
  onPaired: (withPaired: boolean) => void;
}

export function MethodFilter({
  offered,
  anyLabel,
  chosen,
  onChoose,
  withPaired,
  onPaired,
}: MethodFilterProps): ReactElement {
  const t = useT();
  return (
    <>
      <GroupHeading minor title={t("finder.method")} />
      <ChipGroup label={t("finder.method")}>
        <Chip label={anyLabel} selected={chosen === null} onPress={() => onChoose(null)} />
        {offered.map((method) => {
          const name = t(`daily.methods.${method}`);
          const behaviour = isMethodLocked(method)
            ? { icon: Lock, spoken: t("common.lockedItem", { name }), onPress: () => openUpgrade("methods") }
            : { selected: chosen === method, onPress: () => onChoose(method) };
          return <Chip key={method} label={name} testID={`method-${method}`} {...behaviour} />;
        })}
      </ChipGroup>
      {offered.includes("lingGui") && (
        <ChipGroup role="group" label={t("daily.pairedPoint")}>
          <Chip
            role="checkbox"
            label={t("finder.withPaired")}
            icon={isLocked("methods") ? Lock : undefined}
            selected={withPaired}
            testID="with-paired"
            onPress={() => whenUnlocked("methods", () => onPaired(!withPaired))}
          />
        </ChipGroup>
      )}
    </>
  );
}
