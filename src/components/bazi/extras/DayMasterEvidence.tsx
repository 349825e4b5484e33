import type { ReactElement } from "react";
import { Footnote } from "@/components/ui/Footnote";
import { dayMasterEvidence } from "@/lib/core/bazi/dayMaster";
import type { Layer } from "@/lib/core/bazi/relations";
import { branchElement } from "@/lib/core/calendar/sexagenary";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { PlacedPillar } from "@/types/bazi";
import { natureOf, signOf } from "../wording";
import { Alternatives, PairRow, SignLine, type ExtraProps } from "./parts";

/** Each day master's season, roots and support, with no verdict. */
export function DayMasterEvidence({ filled }: ExtraProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const sides = filled.map(({ chart: { pillars } }) => ({
    master: signOf("stem", pillars.day[0].stem),
    ...dayMasterEvidence(pillars),
  }));

  function listed(layer: Layer, pillars: readonly PlacedPillar[]): ReactElement | ReactElement[] {
    if (pillars.length === 0) return <Footnote>{t("bazi.evidence.none")}</Footnote>;
    return pillars.map(({ unit, pillar }) => {
      const { hanzi, element } = signOf(layer, pillar[layer]);
      return <SignLine key={unit} hanzi={hanzi} colour={element} title={t(`terms.pillar.${unit}`)} />;
    });
  }

  return (
    <>
      <PairRow title={t("bazi.god.dayMaster")} sides={sides}>
        {({ master }) => (
          <SignLine hanzi={master.hanzi} colour={master.element} title={natureOf(t, master)} />
        )}
      </PairRow>
      <PairRow testID="evidence-season" title={t("bazi.evidence.season")} sides={sides}>
        {({ seasons }) => (
          <Alternatives>
            {seasons.map(({ branch, state }) => (
              <SignLine
                key={branch}
                hanzi={state.hanzi}
                title={t(`bazi.evidence.state.${state.id}`)}
                detail={`${format.branch(branch)} · ${t(`terms.element.${branchElement(branch)}`)}`}
              />
            ))}
          </Alternatives>
        )}
      </PairRow>
      <PairRow testID="evidence-roots" title={t("bazi.evidence.roots")} sides={sides}>
        {({ roots }) => listed("branch", roots)}
      </PairRow>
      <PairRow testID="evidence-support" title={t("bazi.evidence.support")} sides={sides}>
        {({ support }) => listed("stem", support)}
      </PairRow>
      <Footnote>{t("bazi.evidence.key")}</Footnote>
    </>
  );
}
