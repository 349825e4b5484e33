import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { FIRST_CHART_DATE, LAST_CHART_DATE } from "@/constants/limits";
import { civilDateOf } from "@/lib/core/calendar/civil";
import { termAt } from "@/lib/core/calendar/solarTerms";
import { useMoment } from "@/lib/hooks/useMoment";
import type { ChannelId } from "@/types/channel";
import { ChannelBanner } from "./ChannelBanner";
import { ChannelPicker } from "./ChannelPicker";
import { ChannelTargets } from "./ChannelTargets";

export function YiJingView(): ReactElement {
  const { t } = useTranslation();
  const [channel, setChannel] = useState<ChannelId>("LU");
  const { moment, isNow } = useMoment();
  const date = civilDateOf(moment.clock.epochDay);
  return (
    <>
      <ChannelBanner channel={channel} moment={moment} isNow={isNow} />
      {(date < FIRST_CHART_DATE || date > LAST_CHART_DATE) && <Notice text={t("calendar.extrapolated")} />}
      <ChannelPicker selected={channel} onSelect={setChannel} />
      <ChannelTargets channel={channel} term={termAt(moment.instantMs)} />
    </>
  );
}
