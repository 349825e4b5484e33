import type { ReactElement } from "react";
import { View } from "react-native";
import { ChannelRow } from "@/components/points/ChannelRow";
import { BelowFold } from "@/components/shell/BelowFold";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { pointOf } from "@/lib/core/channels/points";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useTwoPanes } from "@/lib/hooks/useTwoPanes";
import { openChannel } from "@/lib/navigation/openChannel";
import type { PointCode } from "@/types/channel";
import { LocationCard } from "./LocationCard";
import { NextOpenings } from "./NextOpenings";
import { PointBanner } from "./PointBanner";
import { usePointTimes } from "./usePointTimes";

/** In one pane, the bars, the banner and the location fill about this in their shortest form. */
const OPENINGS_TOP = 850;

/** What a point is, where it lies and when it is open. */
export function PointPage({ code }: { code: PointCode }): ReactElement {
  const labels = useChannelLabel();
  const times = usePointTimes(code);
  const twoPanes = useTwoPanes() && times.everOpens;
  const { channelId } = pointOf(code);
  const pane = twoPanes ? "flex-1 gap-3" : "gap-3";
  return (
    <ScreenFrame stacked title={labels.words(code).both} subtitle={labels.name(channelId)}>
      <PointBanner code={code} times={times} />
      <View className={twoPanes ? "flex-row gap-3" : "gap-3"}>
        <View className={pane}>
          <LocationCard code={code} />
        </View>
        <View className={pane}>
          <BelowFold top={twoPanes ? 0 : OPENINGS_TOP}>
            {times.everOpens && <NextOpenings code={code} times={times} />}
            <ChannelRow channel={channelId} testID="point-channel" onPress={openChannel} />
          </BelowFold>
        </View>
      </View>
    </ScreenFrame>
  );
}
