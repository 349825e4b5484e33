import ChartBar from "lucide-react-native/icons/chart-bar";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Spline from "lucide-react-native/icons/spline";
import Waypoints from "lucide-react-native/icons/waypoints";
import { memo, useDeferredValue, type ReactElement } from "react";
import { LockedRow } from "@/components/paywall/LockedRow";
import { Card } from "@/components/ui/Card";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { isLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import type { FilledSide } from "@/components/bazi/useFilledSide";
import { BalanceChart } from "./BalanceChart";
import { ChannelChart } from "./ChannelChart";
import type { ExtraProps } from "./parts";
import { RelationChart } from "./RelationChart";
import { SeasonalQiChart } from "./SeasonalQiChart";

const EXTRAS = [
  { id: "balance", icon: ChartBar, Chart: BalanceChart },
  { id: "relations", icon: Waypoints, Chart: RelationChart },
  { id: "channels", icon: Spline, Chart: ChannelChart },
  { id: "qi", icon: CloudSun, Chart: SeasonalQiChart },
] as const;

const NONE: readonly FilledSide[] = [];

const ExtraCards = memo(function ExtraCards({ filled }: ExtraProps): ReactElement[] {
  const t = useT();
  return EXTRAS.map(({ id, Chart }) => (
    <Card key={id} testID={`extra-${id}`}>
      <Label variant="title" level={3}>
        {t(`bazi.${id}.title`)}
      </Label>
      <Chart filled={filled} />
    </Card>
  ));
});

const LockedExtras = memo(function LockedExtras(): ReactElement[] {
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
});

function OpenExtras({ filled }: ExtraProps): ReactElement {
  const t = useT();
  // They lie below the fold, so the pillars are painted first.
  const deferred = useDeferredValue(filled, NONE);
  return deferred.length > 0 ? (
    <ExtraCards filled={deferred} />
  ) : (
    <Label colour="inkSoft">{t("bazi.extras.waiting")}</Label>
  );
}

/** The paid charts, or their locks. */
export function Extras({ filled }: ExtraProps): ReactElement {
  const t = useT();
  return (
    <>
      <GroupHeading title={t("bazi.extras.title")} />
      {isLocked("baziExtras") ? <LockedExtras /> : <OpenExtras filled={filled} />}
    </>
  );
}
