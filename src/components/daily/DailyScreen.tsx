import { router } from "expo-router";
import Search from "lucide-react-native/icons/search";
import Table from "lucide-react-native/icons/table";
import { memo, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ReorderableGroups } from "@/components/shell/ReorderableGroups";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { Button } from "@/components/ui/Button";
import { openPoints } from "@/lib/core/methods/openPoints";
import { useClockText } from "@/lib/hooks/useClockText";
import { useMoment } from "@/lib/hooks/useMoment";
import { DAILY_GROUP_IDS, DAILY_GROUPS } from "./groups";
import { MethodGroup } from "./MethodGroup";
import { MomentBanner } from "./MomentBanner";
import { MomentNotices } from "./MomentNotices";
import { NotNowBar } from "./NotNowBar";
import { useLinkedMoment } from "./useLinkedMoment";

const ShownMoment = memo(function ShownMoment(): ReactElement {
  const { t } = useTranslation();
  const { moment, isNow } = useMoment();
  const clock = useClockText(moment);
  const results = useMemo(() => openPoints(moment), [moment]);
  useLinkedMoment(moment.basis);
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

export function DailyScreen(): ReactElement {
  const { t } = useTranslation();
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
      <ShownMoment />
    </ScreenFrame>
  );
}
