import { router } from "expo-router";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import type { ReactElement } from "react";
import { View } from "react-native";
import { LockedRow } from "@/components/paywall/LockedRow";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { MenuRow } from "@/components/ui/MenuRow";
import { epochDayAt } from "@/lib/core/calendar/zones";
import { isLocked } from "@/lib/edition";
import { useClockText } from "@/lib/hooks/useClockText";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { showWindow } from "@/lib/moment/showWindow";
import { openFinder } from "@/lib/navigation/openFinder";
import type { PointCode } from "@/types/channel";
import { useOpeningWords } from "./useOpeningWords";
import { OPENINGS_SHOWN, type ShownTimes } from "./usePointTimes";

/** Each opening leads to its time on Daily; the finder has the rest. */
export function NextOpenings({ code, times }: { code: PointCode; times: ShownTimes }): ReactElement {
  const t = useT();
  const format = useFormat();
  const wordOpening = useOpeningWords();
  const { moment, findLater, lastDay } = times;
  const later = findLater();
  const clock = useClockText(moment);
  return (
    <View className="gap-2">
      <GroupHeading title={t("point.next")} />
      {later.map((opening, index) => {
        const { method, window } = opening;
        const day = format.date(epochDayAt(moment.basis.timeZone, window.startMs), "short");
        return (
          <MenuRow
            key={index}
            testID="point-opening"
            title={`${day} · ${clock.span(window)}`}
            subtitle={wordOpening(opening)}
            onPress={() => showWindow(window, moment.basis, [{ method, code }]) && router.dismissTo("/")}
          />
        );
      })}
      {later.length < OPENINGS_SHOWN && (
        <Footnote>{t("point.noneUntil", { date: format.date(lastDay, "long") })}</Footnote>
      )}
      <Button
        icon={CalendarSearch}
        label={t("point.findMore")}
        testID="point-finder"
        onPress={() => openFinder(code)}
      />
      {isLocked("methods") && (
        <LockedRow feature="methods" title={t("point.moreMethods")} testID="locked-point-methods" />
      )}
    </View>
  );
}
