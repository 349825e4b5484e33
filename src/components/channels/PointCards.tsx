import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PointRow } from "@/components/shell/PointRow";
import { Card } from "@/components/ui/Card";
import { Label } from "@/components/ui/Label";
import { SHU_RANKS } from "@/constants/tradition";
import { childPoint, findPoint, horaryPoint, motherPoint } from "@/lib/core/channels/points";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import type { ChannelId, PointRole } from "@/types/channel";

interface RoleRowsProps {
  channel: ChannelId;
  roles: readonly Exclude<PointRole, "confluent">[];
}

function RoleRows({ channel, roles }: RoleRowsProps): ReactElement[] {
  const { t } = useTranslation();
  return roles.map((role) => (
    <PointRow key={role} code={findPoint(channel, role)} tag={t(`terms.role.${role}`)} detail="" />
  ));
}

export function CommandCard({ channel }: { channel: ChannelId }): ReactElement {
  return (
    <Card>
      <RoleRows channel={channel} roles={["source", "connecting", "cleft"]} />
    </Card>
  );
}

export function TransportingCard({ channel }: { channel: ChannelId }): ReactElement {
  const { t } = useTranslation();
  const marks = new Map([
    [motherPoint(channel), { tag: t("reference.mother"), tagTone: "good" as const }],
    [childPoint(channel), { tag: t("reference.child"), tagTone: "alarm" as const }],
    [horaryPoint(channel), { tag: t("reference.own"), tagTone: "inkSoft" as const }],
  ]);
  return (
    <Card>
      {SHU_RANKS.map((rank) => findPoint(channel, rank)).map((code) => (
        <PointRow key={code} code={code} {...marks.get(code)} />
      ))}
      <Label variant="caption" tone="inkSoft">
        {t("reference.motherChildRule")}
      </Label>
    </Card>
  );
}

export function EntryExitCard({ channel }: { channel: ChannelId }): ReactElement {
  const { t } = useTranslation();
  const labels = useChannelLabel();
  return (
    <Card>
      <RoleRows channel={channel} roles={["entry", "exit"]} />
      {channel === "PC" && (
        <Label variant="caption" tone="inkSoft">
          {t("reference.entryOnWomen", { usual: labels.point("PC1"), instead: labels.point("PC2") })}
        </Label>
      )}
    </Card>
  );
}
