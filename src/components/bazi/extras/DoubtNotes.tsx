import type { ReactElement } from "react";
import { Footnote } from "@/components/ui/Footnote";
import { Notice } from "@/components/ui/Notice";
import { PILLAR_UNITS } from "@/constants/bazi";
import { isInDoubt, possiblePillars } from "@/lib/core/bazi/datedChart";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { FilledSide } from "../useFilledSide";
import { sideTitle } from "../wording";
import type { ExtraProps } from "./parts";

export function DoubtNote({ side }: { side: FilledSide }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const { chart } = side;
  const lines = PILLAR_UNITS.filter((unit) => isInDoubt(chart, unit)).map((unit) =>
    t("bazi.side.named", {
      side: t(`terms.pillar.${unit}`),
      text: possiblePillars(chart, unit)
        .map(format.pillar)
        .join(` ${t("bazi.or")} `),
    }),
  );
  if (lines.length === 0) return null;
  const text = [...lines, t(chart.timed ? "bazi.extras.firstUsed" : "bazi.extras.leftOut")].join("\n");
  return <Notice colour="caution" title={sideTitle(t, format, side)} text={text} />;
}

/** Carries the charts' doubts into what is worked out from them. */
export function DoubtNotes({ filled }: ExtraProps): ReactElement {
  const t = useT();
  return (
    <>
      {filled.map((side) => (
        <DoubtNote key={side.id} side={side} />
      ))}
      {filled.some(({ chart }) => !chart.timed && !chart.monthTerm) && (
        <Footnote>{t("bazi.extras.leftOut")}</Footnote>
      )}
    </>
  );
}
