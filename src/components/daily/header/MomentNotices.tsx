import { router } from "expo-router";
import type { ReactElement } from "react";
import { skippedWording } from "@/components/fields/skippedWording";
import { ExtrapolatedNotice } from "@/components/shell/ExtrapolatedNotice";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { civilDateOf, clockTimeOf } from "@/lib/core/calendar/civil";
import { isLongitudeSuspect } from "@/lib/core/calendar/moment";
import { useSelection } from "@/lib/moment/selection.store";
import type { Reading } from "@/types/calendar";
import { useReckoning } from "../Reckoning";

export function LongitudeNotice(): ReactElement | null {
  const { t, moment } = useReckoning();
  const lacksLongitude = moment.basis.mode === "solar" && !moment.solar;
  if (!lacksLongitude && !isLongitudeSuspect(moment)) return null;
  return (
    <Notice
      colour="caution"
      testID={lacksLongitude ? "solar-fallback" : "suspect-longitude"}
      text={t(lacksLongitude ? "daily.solarFallback" : "calendar.suspectLongitude")}
    >
      <Button
        variant="outline"
        label={t("daily.setLongitude")}
        onPress={() => router.navigate({ pathname: "/date-place", params: { focus: "longitude" } })}
      />
    </Notice>
  );
}

function SkippedNotice({ skipped }: { skipped: Reading }): ReactElement {
  const { t, format, moment } = useReckoning();
  const asked = { date: civilDateOf(skipped.epochDay), time: clockTimeOf(skipped.msOfDay) };
  return <Notice testID="skipped-time" text={skippedWording(t, format, asked, moment.clock)} />;
}

/** What the practitioner must know before trusting the points. */
export function MomentNotices(): ReactElement {
  const { moment, isNow } = useReckoning();
  const skipped = useSelection((selection) => selection.skipped);
  return (
    <>
      <LongitudeNotice />
      {skipped && !isNow && <SkippedNotice skipped={skipped} />}
      <ExtrapolatedNotice epochDay={moment.clock.epochDay} />
    </>
  );
}
