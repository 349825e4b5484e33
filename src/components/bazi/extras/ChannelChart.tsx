import { Fragment, type ReactElement } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { PILLAR_UNITS } from "@/constants/bazi";
import { channelOfBranch, channelOfStem } from "@/lib/core/channels/channels";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import type { ChannelId } from "@/types/channel";
import { SignTile } from "../SignTile";
import { signOf, type Sign } from "../wording";
import { PairRow, SideNames, type ExtraProps } from "./parts";

/** The pillars as channels. */
export function ChannelChart({ filled }: ExtraProps): ReactElement {
  const t = useT();
  const channels = useChannelLabel();

  const line = ({ hanzi, element }: Sign, channel: ChannelId): ReactElement => (
    <View className="flex-row items-center gap-2">
      <SignTile hanzi={hanzi} colour={element} />
      <View className="flex-1">
        <Label variant="captionStrong">{channels.abbr(channel)}</Label>
        <Footnote>{channels.name(channel)}</Footnote>
      </View>
    </View>
  );

  return (
    <>
      <SideNames filled={filled} />
      {PILLAR_UNITS.map((unit) => (
        <PairRow key={unit} title={t(`terms.pillar.${unit}`)} sides={filled}>
          {({ chart: { pillars } }) =>
            pillars[unit].length === 0 ? (
              <Footnote>{t("bazi.noHour")}</Footnote>
            ) : (
              pillars[unit].map(({ stem, branch }, choice) => (
                <Fragment key={choice}>
                  {choice > 0 && (
                    <Label variant="captionStrong" colour="caution">
                      {t("bazi.or")}
                    </Label>
                  )}
                  {line(signOf("stem", stem), channelOfStem(stem))}
                  {line(signOf("branch", branch), channelOfBranch(branch))}
                </Fragment>
              ))
            )
          }
        </PairRow>
      ))}
      <Footnote>{t("bazi.channels.text")}</Footnote>
    </>
  );
}
