import { router } from "expo-router";
import type { ReactElement } from "react";
import { ExtrapolatedNotice } from "@/components/shell/ExtrapolatedNotice";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { isLongitudeSuspect } from "@/lib/core/calendar/moment";
import { useT } from "@/lib/hooks/useT";
import type { Moment } from "@/types/calendar";

/** What the practitioner must know before trusting the cards. */
export function MomentNotices({ moment }: { moment: Moment }): ReactElement {
  const t = useT();
  const lacksLongitude = moment.basis.mode === "solar" && !moment.solar;
  return (
    <>
      {(lacksLongitude || isLongitudeSuspect(moment)) && (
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
      )}
      <ExtrapolatedNotice epochDay={moment.clock.epochDay} />
    </>
  );
}
