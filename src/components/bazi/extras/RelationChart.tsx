import type { ReactElement } from "react";
import { Footnote } from "@/components/ui/Footnote";
import { Segments } from "@/components/ui/Segments";
import { SIDES } from "@/constants/bazi";
import { relationsBetween, relationsWithin } from "@/lib/core/bazi/relations";
import { useT } from "@/lib/hooks/useT";
import { chooseRelationScope, useSides } from "@/lib/stores/chartSides.store";
import type { RelationScope } from "@/types/bazi";
import { RelationList } from "../RelationList";
import { namedPillars } from "../wording";
import { DoubtNotes } from "./DoubtNotes";
import { SideNames, type ExtraProps } from "./parts";

/** Relationships between the charts or within one, under the names of whose they are. */
export function RelationChart({ filled }: ExtraProps): ReactElement {
  const t = useT();
  const wanted = useSides(({ relationScope }) => relationScope);
  const scope = filled.length === 1 ? filled[0].id : wanted;
  const shown = filled.filter(({ id }) => scope === "both" || id === scope);
  const groups = shown.map(({ id, chart }) =>
    namedPillars(t, chart.pillars).map((named) => ({
      ...named,
      name: t("bazi.relations.party", { side: id, unit: named.name }),
    })),
  );
  const options = (["both", ...SIDES] as const).map((value: RelationScope) => ({
    value,
    testID: `relations-${value}`,
    label: value === "both" ? t("bazi.relations.between") : t("bazi.relations.within", { side: value }),
  }));

  return (
    <>
      {filled.length > 1 && (
        <Segments
          label={t("bazi.relations.title")}
          options={options}
          selected={scope}
          onSelect={chooseRelationScope}
        />
      )}
      <SideNames filled={shown} />
      <RelationList
        groups={groups}
        relations={scope === "both" ? relationsBetween(groups[0], groups[1]) : relationsWithin(groups[0])}
      />
      <Footnote>{t("bazi.relations.key")}</Footnote>
      <DoubtNotes filled={shown} />
    </>
  );
}
