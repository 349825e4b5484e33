import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { Tag } from "@/components/ui/Tag";
import type { ColourName } from "@/constants/palette";
import { channelOf } from "@/lib/core/channels/channels";
import { fiveSystems } from "@/lib/core/channels/fiveSystems";
import { divisionRole, organPair } from "@/lib/core/channels/sixChannels";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import type { ChannelId } from "@/types/channel";
import { ChannelBadge } from "./ChannelBadge";

interface PartnerRowProps {
  partner: ChannelId;
  relation: string;
  tag?: { label: string; colour: ColourName };
  testID: string;
}

function PartnerRow({ partner, relation, tag, testID }: PartnerRowProps): ReactElement {
  return (
    <View accessible testID={testID} className="flex-row items-center gap-2.5">
      <ChannelBadge channel={partner} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Label variant="strong" className="shrink">
            {useChannelLabel().name(partner)}
          </Label>
          {tag && <Tag {...tag} />}
        </View>
        <Footnote>{relation}</Footnote>
      </View>
    </View>
  );
}

export function FiveSystemsCard({ channel }: { channel: ChannelId }): ReactElement {
  const t = useT();
  return (
    <Card>
      {fiveSystems(channel).map(({ relation, partner, side, sideIsSourced }, index) => {
        const label = t(`reference.systems.side.${side}`);
        return (
          <PartnerRow
            key={relation}
            testID={`system-${index + 1}`}
            partner={partner}
            relation={t("reference.systems.line", {
              number: index + 1,
              relation: t(`reference.systems.relation.${relation}`),
            })}
            tag={sideIsSourced ? { label, colour: "brand" } : { label: `${label}*`, colour: "caution" }}
          />
        );
      })}
      <Footnote>{t("reference.systems.rule")}</Footnote>
      <Label variant="caption" colour="caution">
        {t("reference.systems.unconfirmed")}
      </Label>
    </Card>
  );
}

export function OrganPairCard({ channel }: { channel: ChannelId }): ReactElement {
  const t = useT();
  const partner = organPair(channel);
  const [own, other] = [channel, partner].map((id) => t(`terms.division.${channelOf(id).division}`));
  return (
    <Card>
      <PartnerRow
        testID="organ-pair"
        partner={partner}
        relation={t(`reference.pairs.${divisionRole(channel)}`, { own, other })}
      />
      <Footnote>{t("reference.pairs.rule")}</Footnote>
    </Card>
  );
}
