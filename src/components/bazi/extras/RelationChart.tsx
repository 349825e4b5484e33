import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { settledPillars } from "@/lib/core/bazi/chart";
import { relationsBetween, relationsWithin, type Relation } from "@/lib/core/bazi/relations";
import { useT } from "@/lib/hooks/useT";
import type { SideId } from "@/types/bazi";
import { signOf } from "../wording";
import { LeftOutNote, type ExtraProps } from "./parts";
import { RelationLinks, colourOf } from "./RelationLinks";

type Scope = SideId | "both";

function RelationRow({ relation, number }: { relation: Relation; number: number }): ReactElement {
  const t = useT();
  const { kind, layer, element, members } = relation;
  const name = t(`bazi.relations.kind.${kind}`);
  const parties = members.map(({ side, unit, pillar }) => {
    const { hanzi, pinyin } = signOf(layer, pillar[layer]);
    return [side, t(`terms.pillar.${unit}`), hanzi, pinyin].join("\u00a0");
  });
  return (
    <View role="listitem" className="flex-row items-start gap-2">
      <View className={`min-w-5.5 items-center rounded-tag px-1 py-0.5 bg-${colourOf(relation)}/10`}>
        <Label variant="captionStrong" colour={colourOf(relation)}>
          {number}
        </Label>
      </View>
      <View className="flex-1">
        <Label variant="strong">{element ? `${name} · ${t(`terms.element.${element}`)}` : name}</Label>
        <Footnote>{parties.join(" – ")}</Footnote>
      </View>
    </View>
  );
}

/** Relationships between the charts or within one, as links and in words. */
export function RelationChart({ filled }: ExtraProps): ReactElement {
  const t = useT();
  const [wanted, setWanted] = useState<Scope>("both");
  const scope = filled.length === 1 ? filled[0].id : wanted;
  const shown = filled.filter(({ id }) => scope === "both" || id === scope);
  const charts = shown.map(({ id, chart }) => settledPillars(id, chart.pillars));
  const relations = scope === "both" ? relationsBetween(charts[0], charts[1]) : relationsWithin(charts[0]);

  return (
    <>
      {filled.length > 1 && (
        <ChipGroup label={t("bazi.relations.title")}>
          {(["both", "A", "B"] as const).map((option) => (
            <Chip
              key={option}
              testID={`relations-${option}`}
              label={
                option === "both" ? t("bazi.relations.between") : t("bazi.relations.within", { side: option })
              }
              selected={option === scope}
              onPress={() => setWanted(option)}
            />
          ))}
        </ChipGroup>
      )}
      <RelationLinks pillars={charts.flat()} relations={relations} />
      {relations.length === 0 ? (
        <Label>{t("bazi.relations.none")}</Label>
      ) : (
        <View role="list" className="gap-2">
          {relations.map((relation, index) => (
            <RelationRow key={index} relation={relation} number={index + 1} />
          ))}
        </View>
      )}
      <Footnote>{t("bazi.relations.key")}</Footnote>
      <LeftOutNote filled={shown} />
    </>
  );
}
