import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { FIRST_CHART_DATE, LAST_CHART_DATE } from "@/constants/limits";
import { epochDayOf } from "@/lib/core/calendar/civil";
import { isLongitudeSuspect } from "@/lib/core/calendar/moment";
import { isWithin } from "@/lib/edition";
import type { Moment } from "@/types/calendar";

const CHECKED_DAYS = { firstDay: epochDayOf(FIRST_CHART_DATE), lastDay: epochDayOf(LAST_CHART_DATE) };

/** What the practitioner must know before trusting the cards. */
export function MomentNotices({ moment }: { moment: Moment }): ReactElement {
  const { t } = useTranslation();
  const lacksLongitude = moment.basis.mode === "solar" && !moment.solar;
  return (
    <>
      {(lacksLongitude || isLongitudeSuspect(moment)) && (
        <Notice
          tone="caution"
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
      {!isWithin(CHECKED_DAYS, moment.clock.epochDay) && <Notice text={t("calendar.extrapolated")} />}
    </>
  );
}
