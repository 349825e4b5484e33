import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Label } from "@/components/ui/Label";
import { Spotlight } from "@/components/ui/Spotlight";
import { clockTimeOf } from "@/lib/core/calendar/civil";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { ShownMoment } from "@/lib/moment/useMoment";
import { showNow } from "@/lib/moment/selection.store";
import type { ChannelId } from "@/types/channel";

/** Which channel and date the screen is for. */
export function ChannelBanner({
  channel,
  moment,
  isNow,
}: { channel: ChannelId } & ShownMoment): ReactElement {
  const t = useT();
  const format = useFormat();
  const labels = useChannelLabel();
  const { epochDay, msOfDay } = moment.clock;
  const date = `${format.date(epochDay, "full")} · ${isNow ? t("common.now") : clockTimeOf(msOfDay)}`;
  return (
    <Spotlight>
      <View className="flex-row flex-wrap items-center gap-2">
        <Label variant="figure" colour="onHero" level={2} className="max-w-full grow">
          {labels.name(channel)}
        </Label>
        <Button
          variant="onHero"
          icon={CalendarDays}
          label={date}
          spoken={t("yijing.changeDate", { date })}
          className="shrink"
          testID="yijing-date"
          onPress={() => router.navigate("/date-place")}
        />
        {!isNow && <Button variant="onHero" label={t("common.now")} onPress={showNow} />}
      </View>
    </Spotlight>
  );
}
