import type { ReactElement } from "react";
import { View } from "react-native";
import { LockedRow } from "@/components/paywall/LockedRow";
import { PointRow } from "@/components/points/PointRow";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { Notice } from "@/components/ui/Notice";
import { saAmFormula, type SaAmCondition } from "@/lib/core/channels/saAm";
import { isLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import type { ChannelId } from "@/types/channel";

function FormulaCard({ channel, condition }: { channel: ChannelId; condition: SaAmCondition }): ReactElement {
  const t = useT();
  const { tonify, sedate } = saAmFormula(channel, condition);
  return (
    <Card testID={`saAm-${condition}`}>
      <View>
        <Label variant="title" level={3}>
          {t(`reference.saAm.${condition}.title`)}
        </Label>
        <Footnote>{t(`reference.saAm.${condition}.rule`)}</Footnote>
      </View>
      {tonify.map((code) => (
        <PointRow key={code} code={code} tag={t("reference.tonify")} tagColour="good" />
      ))}
      {sedate.map((code) => (
        <PointRow key={code} code={code} tag={t("reference.sedate")} tagColour="reduce" />
      ))}
    </Card>
  );
}

export function SaAmCards({ channel }: { channel: ChannelId }): ReactElement {
  const t = useT();
  return (
    <>
      <FormulaCard channel={channel} condition="deficiency" />
      <FormulaCard channel={channel} condition="excess" />
      {isLocked("saAm") ? (
        <LockedRow feature="saAm" testID="locked-saAm" title={t("upgrade.features.saAm.title")} />
      ) : (
        <>
          <FormulaCard channel={channel} condition="cold" />
          <FormulaCard channel={channel} condition="heat" />
          <Notice text={t("reference.saAm.schools")} />
        </>
      )}
    </>
  );
}
