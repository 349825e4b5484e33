import ChartBar from "lucide-react-native/icons/chart-bar";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Milestone from "lucide-react-native/icons/milestone";
import Spline from "lucide-react-native/icons/spline";
import Waypoints from "lucide-react-native/icons/waypoints";
import { useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { LockedRow } from "@/components/paywall/LockedRow";
import { useViewport } from "@/components/reorder/useViewport";
import type { Viewport } from "@/components/reorder/viewport";
import { SPACED_COLUMN } from "@/components/shell/ScreenFrame";
import { Card } from "@/components/ui/Card";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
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

/** Of a card, until it has been drawn. */
const LIKELY_HEIGHT = 800;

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

interface ExtraCardProps {
  id: (typeof EXTRAS)[number]["id"];
  viewport: Viewport;
  lastHeight?: number;
  /** False far out of view. */
  children: ReactElement | false;
}

function ExtraCard({ id, viewport, lastHeight = LIKELY_HEIGHT, children }: ExtraCardProps): ReactElement {
  const t = useT();
  return (
    <View
      ref={(view) => viewport.attachGroup(id, view)}
      testID={`extra-${id}`}
      style={{ height: children ? undefined : lastHeight }}
    >
      <Card className="grow">
        <Label variant="title" level={3}>
          {t(`bazi.${id}.title`)}
        </Label>
        {children}
      </Card>
    </View>
  );
}

/**
 * Scrolls the charts with the paid ones, or their locks, below. A paid chart far out of view is only its
 * heading and its height, so that a step redraws what can be seen and leaves nothing old anywhere.
 */
export function WithExtras({ filled, children }: ExtraProps & { children: ReactNode }): ReactElement {
  const t = useT();
  const scroller = useRef<ScrollView>(null);
  const { viewport, isDrawn, heights } = useViewport(scroller);
  const isOpen = !isLocked("baziExtras");

  return (
    <ScrollView
      ref={scroller}
      testID="bazi-page"
      tabIndex={0}
      contentContainerStyle={SPACED_COLUMN}
      scrollEventThrottle={16}
      maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
      onScroll={({ nativeEvent }) => viewport.scrolled(nativeEvent.contentOffset.y)}
      onLayout={viewport.review}
      onContentSizeChange={viewport.review}
    >
      {children}
      <GroupHeading title={t("bazi.extras.title")} />
      {!isOpen && <LockedExtras />}
      {isOpen && filled.length === 0 && <Label colour="inkSoft">{t("bazi.extras.waiting")}</Label>}
      {isOpen &&
        filled.length > 0 &&
        EXTRAS.map(({ id, Chart }) => (
          <ExtraCard key={id} id={id} viewport={viewport} lastHeight={heights[id]}>
            {isDrawn(id) && <Chart filled={filled} />}
          </ExtraCard>
        ))}
    </ScrollView>
  );
}
