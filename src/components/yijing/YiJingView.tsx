import { useState, type ReactElement } from "react";
import { ExtrapolatedNotice } from "@/components/shell/ExtrapolatedNotice";
import { termAt } from "@/lib/core/calendar/solarTerms";
import { useMoment } from "@/lib/moment/useMoment";
import type { ChannelId } from "@/types/channel";
import { ChannelBanner } from "./ChannelBanner";
import { ChannelPicker } from "./ChannelPicker";
import { ChannelTargets } from "./ChannelTargets";

export function YiJingView(): ReactElement {
  const [channel, setChannel] = useState<ChannelId>("LU");
  const { moment, isNow } = useMoment();
  return (
    <>
      <ChannelBanner channel={channel} moment={moment} isNow={isNow} />
      <ExtrapolatedNotice epochDay={moment.clock.epochDay} />
      <ChannelPicker selected={channel} onSelect={setChannel} />
      <ChannelTargets channel={channel} term={termAt(moment.instantMs)} />
    </>
  );
}
