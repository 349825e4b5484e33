import type { ReactElement } from "react";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { countRelations, type Relation } from "@/lib/core/bazi/relations";
import { useT } from "@/lib/hooks/useT";

interface RelationCountsProps {
  relations: readonly Relation[];
  lead?: string;
  testID?: string;
}

const DOT = "\u00a0· ";

/** Relationships in one line: how many of each family join, then how many conflict. */
export function RelationCounts({ relations, lead, testID }: RelationCountsProps): ReactElement {
  const t = useT();
  const counts = countRelations(relations);
  const [joining, conflicting] = [true, false].map((wanted) =>
    counts
      .filter(({ joins }) => joins === wanted)
      .map(({ family, count }) => `${t(`bazi.relations.family.${family}`)}\u00a0${count}`)
      .join(DOT),
  );
  return (
    <Footnote testID={testID}>
      {lead}
      {counts.length === 0 && t("bazi.relations.noneShort")}
      <Label variant="captionStrong" colour="good">
        {joining}
      </Label>
      {joining !== "" && conflicting !== "" && DOT}
      <Label variant="captionStrong" colour="alarm">
        {conflicting}
      </Label>
    </Footnote>
  );
}
