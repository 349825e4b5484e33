import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import type { Relation } from "@/lib/core/bazi/relations";
import { useFormat } from "@/lib/hooks/useFormat";
import { usePalette } from "@/lib/hooks/usePalette";
import { useT } from "@/lib/hooks/useT";
import { PillarStrip } from "./PillarStrip";
import { SignTile } from "./SignTile";
import { signOf, type NamedPillar } from "./wording";

/** Each group takes an equal part of the width. */
type Groups = readonly (readonly NamedPillar[])[];

/** The middle of a party's column, in percent of the width. */
function centreOf(party: NamedPillar, groups: Groups): number {
  const at = groups.findIndex((group) => group.includes(party));
  return (100 * (at + (groups[at].indexOf(party) + 0.5) / groups[at].length)) / groups.length;
}

function RelationRow({
  relation,
  groups,
}: {
  relation: Relation<NamedPillar>;
  groups: Groups;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const palette = usePalette();
  const { kind, layer, element, members } = relation;
  const colour = element ? "good" : "alarm";
  const title = t(`bazi.relations.kind.${kind}`);
  const stops = members.map((party) => ({ ...party, x: centreOf(party, groups) })).sort((a, b) => a.x - b.x);
  return (
    <View role="listitem" className="gap-1 border-t border-divider py-2">
      <View>
        <Label variant="strong" colour={colour}>
          {element ? `${title} · ${t(`terms.element.${element}`)}` : title}
        </Label>
        <Footnote>
          {stops
            .map(({ name, pillar }) => `${name} ${format[layer](pillar[layer])}`.replaceAll(" ", "\u00a0"))
            .join(" – ")}
        </Footnote>
      </View>
      <View aria-hidden className="h-7">
        <Svg width="100%" height="100%">
          <Line
            x1={`${stops[0].x}%`}
            x2={`${stops[stops.length - 1].x}%`}
            y1="50%"
            y2="50%"
            stroke={palette[colour]}
            strokeWidth={2}
            strokeDasharray={element ? undefined : "4 3"}
          />
        </Svg>
        {stops.map(({ x, pillar }) => {
          const sign = signOf(layer, pillar[layer]);
          return (
            <View key={x} className="absolute -ml-3.5 rounded-tag bg-panel" style={{ left: `${x}%` }}>
              <SignTile hanzi={sign.hanzi} colour={sign.element} />
            </View>
          );
        })}
      </View>
    </View>
  );
}

interface RelationListProps {
  groups: Groups;
  relations: readonly Relation<NamedPillar>[];
}

/** The pillars in a row, and under them each relationship: its meaning, then its link between their columns. */
export function RelationList({ groups, relations }: RelationListProps): ReactElement {
  const t = useT();
  return (
    <>
      <View className="flex-row">
        {groups.map((group, at) => (
          <View key={at} className={`flex-1 border-divider ${at > 0 ? "border-l" : ""}`}>
            <PillarStrip pillars={group} />
          </View>
        ))}
      </View>
      {relations.length === 0 ? (
        <Label>{t("bazi.relations.none")}</Label>
      ) : (
        <View role="list">
          {relations.map((relation, index) => (
            <RelationRow key={index} relation={relation} groups={groups} />
          ))}
        </View>
      )}
    </>
  );
}
