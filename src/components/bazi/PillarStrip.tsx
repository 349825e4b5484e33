import type { ReactElement } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { useFormat } from "@/lib/hooks/useFormat";
import type { Pillar } from "@/types/calendar";
import { SignTile } from "./SignTile";
import { signOf, type NamedPillar } from "./wording";

/** The stem's tile, then the branch's. */
export function PillarTiles({ pillar }: { pillar: Pillar }): ReactElement[] {
  return [signOf("stem", pillar.stem), signOf("branch", pillar.branch)].map(({ hanzi, element }) => (
    <SignTile key={hanzi} hanzi={hanzi} colour={element} />
  ));
}

/** Small pillars in equal columns. */
export function PillarStrip({ pillars }: { pillars: readonly NamedPillar[] }): ReactElement {
  const format = useFormat();
  const spoken = pillars.map(({ name, pillar }) => `${name} ${format.pillar(pillar)}`);
  return (
    <View accessible role="img" aria-label={spoken.join(", ")} className="flex-row">
      {pillars.map(({ name, heading, pillar }) => (
        <View key={name} className="flex-1 items-center gap-0.5">
          <Footnote>{heading}</Footnote>
          <PillarTiles pillar={pillar} />
        </View>
      ))}
    </View>
  );
}
