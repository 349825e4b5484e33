import { router } from "expo-router";
import Search from "lucide-react-native/icons/search";
import Table from "lucide-react-native/icons/table";
import { memo, useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { ReorderableGroups } from "@/components/reorder/ReorderableGroups";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { Button } from "@/components/ui/Button";
import { openPoints } from "@/lib/core/methods/openPoints";
import { useClockText } from "@/lib/hooks/useClockText";
import { useLaggingWhileHidden } from "@/lib/hooks/useLaggingWhileHidden";
import { useT } from "@/lib/hooks/useT";
import { useMoment, type ShownMoment } from "@/lib/moment/useMoment";
import { DAILY_GROUP_IDS, DAILY_GROUPS } from "./groups";
import { MethodGroup } from "./MethodGroup";
import { MomentBanner } from "./MomentBanner";
import { MomentNotices } from "./MomentNotices";
import { NotNowBar } from "./NotNowBar";
import { useLinkedMoment } from "./useLinkedMoment";

const Cards = memo(function Cards({ moment, isNow }: ShownMoment): ReactElement {
  const t = useT();
  const clock = useClockText(moment);
  const results = useMemo(() => openPoints(moment), [moment]);
  const groups = DAILY_GROUP_IDS.map((id) => ({
    id,
    title: t(`daily.methods.${DAILY_GROUPS[id].method}`),
    content: <MethodGroup id={id} results={results} clock={clock} basis={moment.basis} />,
  }));
  const header = (
    <View className="gap-3">
      <MomentBanner moment={moment} isNow={isNow} hourEnds={clock.time(results.naZi.window.endMs)} />
      <MomentNotices moment={moment} />
    </View>
  );
  return (
    <>
      <ReorderableGroups screen="daily" header={header} groups={groups} />
      {!isNow && <NotNowBar clock={moment.clock} />}
    </>
  );
});

function CurrentCards(): ReactElement {
  const shown = useMoment();
  useLinkedMoment(shown.moment.basis);
  return <Cards {...useLaggingWhileHidden(shown)} />;
}

export function DailyScreen(): ReactElement {
  const t = useT();
  const actions = (
    <>
      <Button
        variant="outline"
        icon={Table}
        iconOnly
        label={t("daily.table.title")}
        testID="open-day-table"
        onPress={() => router.navigate("/day-table")}
      />
      <Button
        variant="outline"
        icon={Search}
        label={t("daily.find")}
        testID="open-finder"
        onPress={() => router.navigate("/finder")}
      />
    </>
  );
  return (
    <ScreenFrame scroll={false} title={t("common.tabs.daily")} actions={actions}>
      <CurrentCards />
    </ScreenFrame>
  );
}
