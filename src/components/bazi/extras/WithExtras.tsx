import ChartBar from "lucide-react-native/icons/chart-bar";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Milestone from "lucide-react-native/icons/milestone";
import Spline from "lucide-react-native/icons/spline";
import Waypoints from "lucide-react-native/icons/waypoints";
import { useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from "react-native";
import { LockedRow } from "@/components/paywall/LockedRow";
import { SPACED_COLUMN } from "@/components/shell/ScreenFrame";
import { Card } from "@/components/ui/Card";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { CARD_GAP } from "@/constants/scales";
import { isLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { LuckChart } from "../luck/LuckChart";
import { BalanceChart } from "./BalanceChart";
import { ChannelChart } from "./ChannelChart";
import type { ExtraProps } from "./parts";
import { RelationChart } from "./RelationChart";
import { SeasonalQiChart } from "./SeasonalQiChart";

const EXTRAS = [
  { id: "balance", icon: ChartBar, Chart: BalanceChart },
  { id: "relations", icon: Waypoints, Chart: RelationChart },
  { id: "luck", icon: Milestone, Chart: LuckChart },
  { id: "channels", icon: Spline, Chart: ChannelChart },
  { id: "qi", icon: CloudSun, Chart: SeasonalQiChart },
] as const;

/** Of a part of the page, until it has been measured. */
const LIKELY_HEIGHT = 1000;
/** The scroll position is followed in steps of this. */
const SCROLL_STEP = 300;

function LockedExtras(): ReactElement[] {
  const t = useT();
  return EXTRAS.map(({ id, icon }) => (
    <LockedRow
      key={id}
      testID={`locked-${id}`}
      feature="baziExtras"
      icon={icon}
      title={t(`bazi.${id}.title`)}
    />
  ));
}

/**
 * Scrolls the charts with the paid ones, or their locks, below. A paid chart far out of view is only its
 * heading and its height, so that a step redraws what can be seen and leaves nothing old anywhere.
 */
export function WithExtras({ filled, children }: ExtraProps & { children: ReactNode }): ReactElement {
  const t = useT();
  const windowHeight = useWindowDimensions().height;
  const [scrolled, setScrolled] = useState(0);
  // The children's, then each card's. A browser reports no change of place, so places are summed from these.
  const [heights, setHeights] = useState<readonly number[]>(() =>
    Array(EXTRAS.length + 1).fill(LIKELY_HEIGHT),
  );
  const isOpen = !isLocked("baziExtras");

  function measure(part: number, { nativeEvent }: LayoutChangeEvent): void {
    const { height } = nativeEvent.layout;
    // A hidden tab measures nothing.
    if (height > 0) setHeights((known) => known.map((old, at) => (at === part ? height : old)));
  }

  function isNear(part: number): boolean {
    const top = heights.slice(0, part).reduce((sum, height) => sum + height + CARD_GAP, 0);
    return top < scrolled + windowHeight && top + heights[part] > scrolled - 2 * SCROLL_STEP;
  }

  return (
    <ScrollView
      testID="bazi-page"
      tabIndex={0}
      contentContainerStyle={SPACED_COLUMN}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        setScrolled(Math.ceil(nativeEvent.contentOffset.y / SCROLL_STEP) * SCROLL_STEP)
      }
    >
      <View className="gap-3" onLayout={(event) => measure(0, event)}>
        {children}
        <GroupHeading title={t("bazi.extras.title")} />
      </View>
      {!isOpen && <LockedExtras />}
      {isOpen && filled.length === 0 && <Label colour="inkSoft">{t("bazi.extras.waiting")}</Label>}
      {isOpen &&
        filled.length > 0 &&
        EXTRAS.map(({ id, Chart }, index) => (
          <View
            key={id}
            style={isNear(index + 1) ? undefined : { height: heights[index + 1] }}
            onLayout={(event) => measure(index + 1, event)}
          >
            <ExtraCard id={id}>{isNear(index + 1) && <Chart filled={filled} />}</ExtraCard>
          </View>
        ))}
    </ScrollView>
  );
}

function ExtraCard({
  id,
  children,
}: {
  id: (typeof EXTRAS)[number]["id"];
  children: ReactNode;
}): ReactElement {
  const t = useT();
  return (
    <Card testID={`extra-${id}`} className="grow">
      <Label variant="title" level={3}>
        {t(`bazi.${id}.title`)}
      </Label>
      {children}
    </Card>
  );
}
