import type { ReactElement } from "react";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { Notice } from "@/components/ui/Notice";
import { locationOf } from "@/lib/core/anatomy/locations";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import type { PointCode } from "@/types/channel";
import { Schematic } from "./Schematic";

/** Where a point lies, in words and in a drawing, and what to beware of there. */
export function LocationCard({ code }: { code: PointCode }): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  const { cautions, cites } = locationOf(code);
  const nearby = cautions.filter((caution) => caution !== "pregnancy");
  // The types know neither that every point has a sentence nor which names it takes. A test holds both.
  const key = `point.location.${code}` as "point.location.SP8";
  const names = Object.fromEntries(cites.map((other) => [other, labels.point(other)])) as { SP9: string };
  return (
    <Card>
      <GroupHeading title={t("point.where")} />
      <Label testID="point-location">{t(key, names)}</Label>
      {cautions.includes("pregnancy") && (
        <Notice
          colour="caution"
          testID="point-caution"
          title={t("point.pregnancy.title")}
          text={t("point.pregnancy.text")}
        />
      )}
      {nearby.length > 0 && (
        <Notice
          colour="caution"
          testID="point-caution"
          title={t("point.nearby")}
          text={nearby.map((id) => t(`point.landmark.${id}`)).join("\n")}
        />
      )}
      <Schematic code={code} />
      <Footnote className="border-t border-divider pt-2.5">{t("point.notAllRisks")}</Footnote>
      <Footnote>{t("point.standard")}</Footnote>
    </Card>
  );
}
