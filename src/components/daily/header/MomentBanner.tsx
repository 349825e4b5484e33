import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement } from "react";
import { Pressable, View, type TextStyle } from "react-native";
import { TimeModeChip } from "@/components/shell/TimeModeChip";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { Spotlight } from "@/components/ui/Spotlight";
import { clockTimeOf } from "@/lib/core/calendar/civil";
import { fourPillars, pillarHanzi } from "@/lib/core/calendar/sexagenary";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { dotted } from "@/lib/i18n/dotted";
import { changeSettings, useSetting } from "@/lib/stores/settings.store";
import type { Pillar } from "@/types/calendar";
import { useReckoning } from "../Reckoning";
import { useTextWidth } from "../useTextWidth";
import { TimeSteppers } from "./TimeSteppers";

/** Every time is as wide as any other, so a step moves nothing beside it. */
const EVEN_FIGURES: TextStyle = { fontVariant: ["tabular-nums"] };

function PillarName({ of, pillar }: { of: "day" | "hour"; pillar: Pillar }): ReactElement {
  const t = useT();
  const sound = useFormat().pillarSound(pillar);
  return (
    <View accessible className="min-w-16">
      <View className="flex-row items-baseline gap-1">
        <Label variant="title" hanzi colour="onHero" testID={sound ? undefined : `${of}-pillar`}>
          {pillarHanzi(pillar)}
        </Label>
        <Label variant="caption" colour="onHero" testID={`${of}-caption`}>
          {t(`terms.pillar.${of}`)}
        </Label>
      </View>
      {sound !== "" && (
        <Label variant="captionStrong" colour="onHero" testID={`${of}-pillar`}>
          {sound}
        </Label>
      )}
    </View>
  );
}

/** Daily's hero: the moment, its two pillars, how they are reckoned, and the way to other times. */
export function MomentBanner(): ReactElement {
  const { t, format, clock, moment, isNow, school } = useReckoning();
  const textWidth = useTextWidth(1.6);
  const placeName = useSetting("placeName");
  const chosenZone = useSetting("timeZone");
  const { mode, longitude, timeZone } = moment.basis;
  const { day, hour } = fourPillars(moment, school.daySchool);
  const time = clockTimeOf(moment.clock.msOfDay);
  const effectiveTime = clockTimeOf(moment.effective.msOfDay);
  const place = [
    placeName,
    (chosenZone || !placeName) && format.zone(timeZone),
    longitude !== null && format.longitude(longitude).replaceAll(" ", "\u00a0"),
  ];
  const remarks = [
    clock.pass(moment.instantMs),
    !moment.solar && effectiveTime !== time && t("daily.standardTime", { time: effectiveTime }),
  ].filter(Boolean);
  return (
    <Spotlight flush className="gap-0.5 rounded-feature px-3 pb-2.5 pt-2">
      <Pressable
        role="button"
        accessibilityHint={t("daily.dateAndPlace")}
        testID="open-date-place"
        className="min-h-11 flex-row flex-wrap items-center gap-x-2 active:opacity-70"
        onPress={() => router.navigate("/date-place")}
      >
        <Label
          variant="display"
          colour="onHero"
          testID="moment-time"
          maxFontSizeMultiplier={1.2}
          style={EVEN_FIGURES}
        >
          {time}
        </Label>
        <View className="flex-1 flex-row items-center gap-1" style={{ minWidth: textWidth(152) }}>
          <View className="flex-1 py-1">
            <Label variant="strong" colour="onHero" testID="moment-date">
              {format.date(moment.clock.epochDay, "full")}
            </Label>
            <Label variant="caption" colour="onHero" testID="place">
              {dotted(...place)}
            </Label>
            {remarks.length > 0 && (
              <Label variant="captionStrong" colour="onHero" testID="moment-remark">
                {remarks.join("\n")}
              </Label>
            )}
          </View>
          <Glyph icon={CalendarDays} colour="onHero" />
        </View>
      </Pressable>
      <View className="flex-row flex-wrap items-center gap-x-2 pb-0.5">
        <PillarName of="day" pillar={day} />
        <PillarName of="hour" pillar={hour} />
        <View className="flex-1 items-end" style={{ minWidth: textWidth(104) }}>
          <TimeModeChip
            mode={mode}
            solarTime={moment.solar ? effectiveTime : undefined}
            testID="time-mode"
            onSwitch={(timeMode) => changeSettings({ timeMode })}
          />
        </View>
      </View>
      <TimeSteppers isNow={isNow} />
    </Spotlight>
  );
}
