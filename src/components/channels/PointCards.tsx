import type { ReactElement } from "react";
import { PointRow } from "@/components/points/PointRow";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { SHU_RANKS } from "@/constants/tradition";
import { childPoint, findPoint, horaryPoint, motherPoint } from "@/lib/core/channels/points";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import type { ChannelId, PointRole } from "@/types/channel";

interface RoleRowsProps {
  channel: ChannelId;
  roles: readonly Exclude<PointRole, "confluent">[];
}

function RoleRows({ channel, roles }: RoleRowsProps): ReactElement[] {
  const t = useT();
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
  const t = useT();
  const marks = new Map([
    [motherPoint(channel), { tag: t("reference.mother"), tagColour: "good" as const }],
    [childPoint(channel), { tag: t("reference.child"), tagColour: "reduce" as const }],
    [horaryPoint(channel), { tag: t("reference.own"), tagColour: "inkSoft" as const }],
  ]);
  return (
    <Card>
      {SHU_RANKS.map((rank) => findPoint(channel, rank)).map((code) => (
        <PointRow key={code} code={code} {...marks.get(code)} />
      ))}
      <Footnote>{t("reference.motherChildRule")}</Footnote>
    </Card>
  );
}

export function EntryExitCard({ channel }: { channel: ChannelId }): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  return (
    <Card>
      <RoleRows channel={channel} roles={["entry", "exit"]} />
      {channel === "PC" && (
        <Footnote>
          {t("reference.entryOnWomen", { usual: labels.point("PC1"), instead: labels.point("PC2") })}
        </Footnote>
      )}
    </Card>
  );
}
