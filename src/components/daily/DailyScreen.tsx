import { router } from "expo-router";
import Search from "lucide-react-native/icons/search";
import Table from "lucide-react-native/icons/table";
import type { ReactElement } from "react";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { Button } from "@/components/ui/Button";
import { useT } from "@/lib/hooks/useT";
import { openFinder } from "@/lib/navigation/openFinder";
import { DailyPanes } from "./DailyPanes";
import { NotNowBar } from "./NotNowBar";
import { ReckoningProvider } from "./Reckoning";
import { useLinkedMoment } from "./useLinkedMoment";

export function DailyScreen(): ReactElement {
  const t = useT();
  const link = useLinkedMoment();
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
        onPress={() => openFinder()}
      />
    </>
  );
  return (
    <ScreenFrame scroll={false} title={t("common.tabs.daily")} actions={actions}>
      {!link.isPending && (
        <ReckoningProvider>
          <DailyPanes />
          <NotNowBar />
        </ReckoningProvider>
      )}
    </ScreenFrame>
  );
}
