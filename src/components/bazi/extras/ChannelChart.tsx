import { Fragment, type ReactElement } from "react";
import { Footnote } from "@/components/ui/Footnote";
import { PILLAR_UNITS } from "@/constants/bazi";
import { possiblePillars } from "@/lib/core/bazi/datedChart";
import { channelOfBranch, channelOfStem } from "@/lib/core/channels/channels";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import type { ChannelId } from "@/types/channel";
import { signOf, type Sign } from "../wording";
import { Alternatives, PairRow, SideNames, SignLine, type ExtraProps } from "./parts";

/** The pillars as channels. */
export function ChannelChart({ filled }: ExtraProps): ReactElement {
  const t = useT();
  const channels = useChannelLabel();

  const line = ({ hanzi, element }: Sign, channel: ChannelId): ReactElement => (
    <SignLine hanzi={hanzi} colour={element} title={channels.abbr(channel)} detail={channels.name(channel)} />
  );

  return (
    <>
      <SideNames filled={filled} />
      {PILLAR_UNITS.map((unit) => (
        <PairRow key={unit} title={t(`terms.pillar.${unit}`)} sides={filled}>
          {({ chart }) =>
            chart.pillars[unit].length === 0 ? (
              <Footnote>{t("bazi.noHour")}</Footnote>
            ) : (
              <Alternatives>
                {possiblePillars(chart, unit).map(({ stem, branch }, choice) => (
                  <Fragment key={choice}>
                    {line(signOf("stem", stem), channelOfStem(stem))}
                    {line(signOf("branch", branch), channelOfBranch(branch))}
                  </Fragment>
                ))}
              </Alternatives>
            )
          }
        </PairRow>
      ))}
      <Footnote>{t("bazi.channels.text")}</Footnote>
    </>
  );
}
