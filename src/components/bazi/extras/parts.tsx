/** What the extra charts share. */
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { useT } from "@/lib/hooks/useT";
import type { FilledSide } from "@/components/bazi/useFilledSide";
import { sideName } from "../wording";

export interface ExtraProps {
  /** A before B. */
  filled: readonly FilledSide[];
}

export function LeftOutNote({ filled }: ExtraProps): ReactElement | null {
  const t = useT();
  return filled.every(({ chart }) => chart.timed) ? null : <Footnote>{t("bazi.extras.leftOut")}</Footnote>;
}

interface PairRowProps<Side> {
  title?: string;
  sides: readonly Side[];
  children: (side: Side) => ReactNode;
}

/** One cell for each filled side, under a shared heading. */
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
export function SideNames({ filled }: ExtraProps): ReactElement {
  const t = useT();
  return (
    <PairRow sides={filled}>
      {(side) => (
        <Label variant="strong" colour="brand" numberOfLines={1}>
          {t("bazi.side.named", { side: side.id, text: sideName(t, side) })}
        </Label>
      )}
    </PairRow>
  );
}
