/** What the extra charts share. */
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { useT } from "@/lib/hooks/useT";
import type { FilledSlot } from "../useFilledSlot";
import { slotName } from "../wording";

export interface ExtraProps {
  /** A before B. */
  filled: readonly FilledSlot[];
}

export function LeftOutNote({ filled }: ExtraProps): ReactElement | null {
  const t = useT();
  return filled.every(({ casting }) => casting.timed) ? null : (
    <Footnote>{t("bazi.extras.leftOut")}</Footnote>
  );
}

interface PairRowProps<Side> {
  title?: string;
  sides: readonly Side[];
  children: (side: Side) => ReactNode;
}

/** One cell for each filled slot, under a shared heading. */
export function PairRow<Side>({ title, sides, children }: PairRowProps<Side>): ReactElement {
  return (
    <View className="gap-1">
      {title !== undefined && <GroupHeading minor title={title} />}
      <View className="flex-row gap-3">
        {sides.map((side, column) => (
          <View key={column} className="flex-1 gap-1">
            {children(side)}
          </View>
        ))}
      </View>
    </View>
  );
}

/** Heads the columns with whose they are. */
export function SlotNames({ filled }: ExtraProps): ReactElement {
  const t = useT();
  return (
    <PairRow sides={filled}>
      {(slot) => (
        <Label variant="strong" colour="brand" numberOfLines={1}>
          {t("bazi.slot.named", { slot: slot.id, text: slotName(t, slot) })}
        </Label>
      )}
    </PairRow>
  );
}
