import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { TimeModeChip } from "@/components/shell/TimeModeChip";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { Spotlight } from "@/components/ui/Spotlight";
import { clockTimeOf } from "@/lib/core/calendar/civil";
import { fourPillars, pillarHanzi, pillarPinyin } from "@/lib/core/calendar/sexagenary";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import { changeSettings, useSetting } from "@/lib/stores/settings.store";
import type { Moment } from "@/types/calendar";
import { TimeSteppers } from "./TimeSteppers";

interface MomentBannerProps {
  moment: Moment;
  isNow: boolean;
  /** The clock time at which this double hour ends. */
  hourEnds: string;
}

const TILE = "grow flex-row items-center gap-2 rounded-card bg-onHero/10 px-2.5 py-1.5";

/** Daily's hero: the moment, how it is reckoned, its two pillars, and the way to other times. */
export function MomentBanner({ moment, isNow, hourEnds }: MomentBannerProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const placeName = useSetting("placeName");
  const chosenZone = useSetting("timeZone");
  const { mode, longitude } = moment.basis;
  const pillars = fourPillars(moment);
  const place = [
    placeName,
    chosenZone && format.zone(chosenZone),
    longitude === null ? t("daily.noLongitude") : format.longitude(longitude),
  ];
  return (
    <Spotlight>
      <View className="flex-row flex-wrap items-start gap-x-2">
        <Pressable
          role="button"
          accessibilityHint={t("daily.dateAndPlace")}
          testID="open-date-place"
          className="min-w-[9rem] flex-1 active:opacity-70"
          onPress={() => router.navigate("/date-place")}
        >
          <View className="flex-row items-center gap-2">
            <Label variant="hero" colour="onHero" testID="moment-time" maxFontSizeMultiplier={1.2}>
              {clockTimeOf(moment.clock.msOfDay)}
            </Label>
            <Glyph icon={CalendarDays} colour="onHero" size="large" />
          </View>
          <Label variant="strong" colour="onHero" testID="moment-date">
            {format.date(moment.clock.epochDay, "full")}
          </Label>
          <Label variant="caption" colour="onHero" testID="place">
            {place.filter(Boolean).join(" · ")}
          </Label>
        </Pressable>
        <View className="items-end">
          <TimeModeChip
            mode={mode}
            testID="time-mode"
            onSwitch={(timeMode) => changeSettings({ timeMode })}
          />
          {moment.solar && (
            <Label variant="figure" colour="onHero" testID="solar-time" className="pr-1">
              {clockTimeOf(moment.effective.msOfDay)}
            </Label>
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {(["day", "hour"] as const).map((pillar) => (
          <View key={pillar} accessible className={TILE}>
            <Label variant="figure" hanzi colour="onHero">
              {pillarHanzi(pillars[pillar])}
            </Label>
            <View>
              <Label variant="captionStrong" colour="onHero" testID={`${pillar}-pillar`}>
                {pillarPinyin(pillars[pillar])}
              </Label>
              <Label variant="caption" colour="onHero" testID={`${pillar}-caption`}>
                {pillar === "day" ? t("terms.pillar.day") : t("daily.hourUntil", { time: hourEnds })}
              </Label>
            </View>
          </View>
        ))}
      </View>
      <TimeSteppers moment={moment} isNow={isNow} />
    </Spotlight>
  );
}
