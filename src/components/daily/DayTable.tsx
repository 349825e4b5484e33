import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { PaidLock } from "@/components/paywall/PaidLock";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { hourPillar, pillarHanzi } from "@/lib/core/calendar/sexagenary";
import { windowsOfDay, type SlotWindow } from "@/lib/core/calendar/windows";
import { epochDayAt } from "@/lib/core/calendar/zones";
import { offersWithin, SLOT_METHOD_IDS } from "@/lib/core/methods/slotMethods";
import { isLocked, isMethodLocked, isWithin, unlockedPoints } from "@/lib/edition";
import { useSchool } from "@/lib/hooks/useSchool";
import { useT } from "@/lib/hooks/useT";
import { showWindow } from "@/lib/moment/showWindow";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useClockText } from "@/lib/hooks/useClockText";
import { useDateWindow } from "@/lib/moment/useMoment";
import type { Moment } from "@/types/calendar";
import type { OpenPoint, PointUse } from "@/types/method";

const HOURLY = SLOT_METHOD_IDS.filter((method) => method !== "interGeneration");
const MARKS: Partial<Record<PointUse, string>> = { reduce: "↓", tonify: "↑", fill: "*" };
const TIME_CELL = "w-[2.875rem] pl-1.5";
const pointCell = (column: number): string =>
  `${column === 0 ? "w-[3rem]" : "w-[2.4375rem]"} grow text-center`;
/** Columns keep their widths, so text grows only this far. */
const SCALING = { maxFontSizeMultiplier: 1.1 };

/** The day's twelve double hours against the hourly methods. A row leads to its hour on Daily. */
export function DayTable({ moment }: { moment: Moment }): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  const clock = useClockText(moment);
  const school = useSchool();
  const days = useDateWindow();
  const windows = useMemo(() => windowsOfDay(moment), [moment]);
  const methods = HOURLY.filter((method) => !isMethodLocked(method));

  function row(window: SlotWindow, index: number): ReactElement {
    const { startMs, endMs, slot } = window;
    const isShown = moment.instantMs >= startMs && moment.instantMs < endMs;
    const locked =
      isLocked("anyDate") &&
      ![startMs, endMs - 1].some((edge) => isWithin(days, epochDayAt(moment.basis.timeZone, edge)));
    // Na Zi's horary and source points stay on its card.
    const cells = methods.map((method) =>
      unlockedPoints(offersWithin(method, window, moment.basis, school)[0].points).slice(
        0,
        method === "naZi" ? 2 : undefined,
      ),
    );
    const spokenPoint = ({ code, use }: OpenPoint): string =>
      `${labels.point(code)} ${t(`daily.use.${use}`)}`;
    const spoken = cells.map(
      (points, column) =>
        `${t(`daily.methods.${methods[column]}`)}: ${points.map(spokenPoint).join(", ") || t("daily.closed")}`,
    );
    const written = ({ code, use }: OpenPoint): string => labels.point(code) + (MARKS[use] ?? "");
    return (
      <Pressable
        key={index}
        role="button"
        aria-current={isShown ? "time" : undefined}
        aria-label={
          locked
            ? t("common.lockedItem", { name: clock.span(window) })
            : [clock.span(window), ...spoken].join(". ")
        }
        testID="day-row"
        className={`min-h-11 flex-row items-center border-t border-divider py-1 active:opacity-70 ${isShown ? "bg-brand" : "bg-panel"}`}
        onPress={() => showWindow(window, moment.basis) && router.dismissTo("/")}
      >
        <Label
          variant="captionStrong"
          colour={isShown ? "onBrand" : "brand"}
          className={TIME_CELL}
          {...SCALING}
        >
          {`${clock.time(startMs)}\n`}
          <Label variant="caption" hanzi colour={isShown ? "onBrand" : "inkSoft"} {...SCALING}>
            {pillarHanzi(hourPillar(slot))}
          </Label>
        </Label>
        {locked ? (
          <PaidLock />
        ) : (
          cells.map((points, column) => (
            <Label
              key={column}
              variant={points.length > 0 && points[0].use !== "fill" ? "captionStrong" : "caption"}
              colour={isShown ? "onBrand" : "ink"}
              className={pointCell(column)}
              {...SCALING}
            >
              {points.map(written).join("\n") || "–"}
            </Label>
          ))
        )}
      </Pressable>
    );
  }

  return (
    <Card flush>
      <ScrollView horizontal contentContainerClassName="grow">
        <View className="grow">
          <View aria-hidden className="flex-row items-end py-1.5">
            <Footnote className={TIME_CELL} {...SCALING}>
              {t("daily.table.from")}
            </Footnote>
            {methods.map((method, column) => (
              <Footnote key={method} className={`${pointCell(column)} px-0.5`} {...SCALING}>
                {t(`daily.table.columns.${method}`)}
              </Footnote>
            ))}
          </View>
          {windows.map(row)}
        </View>
      </ScrollView>
    </Card>
  );
}
