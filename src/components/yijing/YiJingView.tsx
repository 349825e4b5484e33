import type { ReactElement } from "react";
import { ExtrapolatedNotice } from "@/components/shell/ExtrapolatedNotice";
import { isSouthern, seasonTermAt } from "@/lib/core/calendar/seasons";
import { isChannelLocked } from "@/lib/edition";
import { useSchool } from "@/lib/hooks/useSchool";
import { useMoment } from "@/lib/moment/useMoment";
import { changeSettings, useSetting } from "@/lib/stores/settings.store";
import { ChannelBanner } from "./ChannelBanner";
import { ChannelPicker } from "./ChannelPicker";
import { ChannelTargets } from "./ChannelTargets";

export function YiJingView(): ReactElement {
  const kept = useSetting("yiJingChannel");
  const channel = isChannelLocked("yiJing", kept) ? "LU" : kept;
  const school = useSchool();
  const { moment, isNow } = useMoment();
  return (
    <>
      <ChannelPicker selected={channel} onSelect={(yiJingChannel) => changeSettings({ yiJingChannel })} />
      <ChannelBanner channel={channel} moment={moment} isNow={isNow} />
      <ExtrapolatedNotice epochDay={moment.clock.epochDay} />
      <ChannelTargets
        channel={channel}
        term={seasonTermAt(moment, school)}
        southern={isSouthern(school, moment.basis.timeZone)}
      />
    </>
  );
}
