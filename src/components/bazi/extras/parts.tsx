/** What the extra charts share. */
import { Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import type { ColourName } from "@/constants/palette";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { SignTile } from "../SignTile";
import type { FilledSide } from "@/components/bazi/useFilledSide";
import { sideTitle } from "../wording";

export interface ExtraProps {
  /** A before B. */
  filled: readonly FilledSide[];
}

interface SignLineProps {
  hanzi: string;
  colour?: ColourName;
  title: string;
  detail?: string;
}

export function SignLine({ hanzi, colour, title, detail }: SignLineProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <SignTile hanzi={hanzi} colour={colour} />
      <View className="flex-1">
        <Label variant="captionStrong">{title}</Label>
        {detail !== undefined && <Footnote>{detail}</Footnote>}
      </View>
    </View>
  );
}

/** What follows from each pillar of an undecided unit, with "or" between. */
export function Alternatives({ children }: { children: readonly ReactElement[] }): ReactElement[] {
  const t = useT();
  return children.map((child, choice) => (
    <Fragment key={choice}>
      {choice > 0 && (
        <Label variant="captionStrong" colour="caution">
          {t("bazi.or")}
        </Label>
      )}
      {child}
    </Fragment>
  ));
}

interface PairRowProps<Side> {
  title?: string;
  testID?: string;
  sides: readonly Side[];
  children: (side: Side) => ReactNode;
}

/** One cell for each filled side, under a shared heading. */
export function PairRow<Side>({ title, testID, sides, children }: PairRowProps<Side>): ReactElement {
  return (
    <View testID={testID} className="gap-1">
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
  const format = useFormat();
  return (
    <PairRow sides={filled}>
      {(side) => (
        <Label variant="strong" colour="brand">
          {sideTitle(t, format, side)}
        </Label>
      )}
    </PairRow>
  );
}
