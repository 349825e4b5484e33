import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Label } from "@/components/ui/Label";
import { Tag } from "@/components/ui/Tag";
import type { Tone } from "@/constants/palette";
import { channelOf } from "@/lib/core/channels/channels";
import { fiveSystems } from "@/lib/core/channels/fiveSystems";
import { divisionRole, organPair } from "@/lib/core/channels/sixChannels";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import type { ChannelId } from "@/types/channel";
import { ChannelBadge } from "./ChannelBadge";

interface PartnerRowProps {
  partner: ChannelId;
  relation: string;
  tag?: { label: string; tone: Tone };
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
        <Label variant="caption" tone="inkSoft">
          {relation}
        </Label>
      </View>
    </View>
  );
}

export function FiveSystemsCard({ channel }: { channel: ChannelId }): ReactElement {
  const { t } = useTranslation();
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
            tag={sideIsSourced ? { label, tone: "brand" } : { label: `${label}*`, tone: "caution" }}
          />
        );
      })}
      <Label variant="caption" tone="inkSoft">
        {t("reference.systems.rule")}
      </Label>
      <Label variant="caption" tone="caution">
        {t("reference.systems.unconfirmed")}
      </Label>
    </Card>
  );
}

export function OrganPairCard({ channel }: { channel: ChannelId }): ReactElement {
  const { t } = useTranslation();
  const partner = organPair(channel);
  const [own, other] = [channel, partner].map((id) => t(`terms.division.${channelOf(id).division}`));
  return (
    <Card>
      <PartnerRow
        testID="organ-pair"
        partner={partner}
        relation={t(`reference.pairs.${divisionRole(channel)}`, { own, other })}
      />
      <Label variant="caption" tone="inkSoft">
        {t("reference.pairs.rule")}
      </Label>
    </Card>
  );
}
