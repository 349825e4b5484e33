import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { ChannelBadge } from "@/components/points/ChannelBadge";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { Tag } from "@/components/ui/Tag";
import type { ColourName } from "@/constants/palette";
import { channelOf } from "@/lib/core/channels/channels";
import { fiveSystems } from "@/lib/core/channels/fiveSystems";
import { divisionRole, organPair } from "@/lib/core/channels/sixChannels";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import type { ChannelId } from "@/types/channel";

export interface ChannelProps {
  channel: ChannelId;
  /** Shows a partner channel's page. */
  onOpen: (partner: ChannelId) => void;
}

interface PartnerRowProps extends Pick<ChannelProps, "onOpen"> {
  partner: ChannelId;
  relation: string;
  tag?: { label: string; colour: ColourName };
  testID: string;
}

function PartnerRow({ partner, relation, tag, testID, onOpen }: PartnerRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      testID={testID}
      className="min-h-11 flex-row items-center gap-2.5 active:opacity-70"
      onPress={() => onOpen(partner)}
    >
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
      <Glyph icon={ChevronRight} colour="inkSoft" />
    </Pressable>
  );
}

export function FiveSystemsCard({ channel, onOpen }: ChannelProps): ReactElement {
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
            onOpen={onOpen}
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

export function OrganPairCard({ channel, onOpen }: ChannelProps): ReactElement {
  const t = useT();
  const partner = organPair(channel);
  const [own, other] = [channel, partner].map((id) => t(`terms.division.${channelOf(id).division}`));
  return (
    <Card>
      <PartnerRow
        testID="organ-pair"
        partner={partner}
        onOpen={onOpen}
        relation={t(`reference.pairs.${divisionRole(channel)}`, { own, other })}
      />
      <Footnote>{t("reference.pairs.rule")}</Footnote>
    </Card>
  );
}
