import { useRef, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { ReorderableGroups, type GroupsHandle } from "@/components/reorder/ReorderableGroups";
import { SPACED_COLUMN } from "@/components/shell/ScreenFrame";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { useT } from "@/lib/hooks/useT";
import { useTwoPanes } from "@/lib/hooks/useTwoPanes";
import { useSetting } from "@/lib/stores/settings.store";
import { DAILY_GROUP_IDS, DAILY_GROUPS, isGroupLocked } from "./cards/registry";
import { OpenNow } from "./glance/OpenNow";
import { MomentBanner } from "./header/MomentBanner";
import { MomentNotices } from "./header/MomentNotices";
import { FOLDED_HEIGHT, MethodCard } from "./MethodCard";
import { DayTable } from "./table/DayTable";

/** One scroller on a phone. On a tablet, "Open now" and the day table stand beside the cards. */
export function DailyPanes(): ReactElement {
  const t = useT();
  const isWide = useTwoPanes();
  const folded = useSetting("foldedGroups");
  const cards = useRef<GroupsHandle>(null);
  const side = useRef<ScrollView>(null);

  function showLine(line: View | null): void {
    if (side.current) side.current.scrollTo({ y: 0, animated: false });
    else cards.current?.scrollToHeader(line);
  }

  const groups = DAILY_GROUP_IDS.map((id) => ({
    id,
    title: t(`daily.methods.${DAILY_GROUPS[id].method}`),
    content: <MethodCard id={id} />,
    estimatedHeight: isGroupLocked(id) || folded.includes(id) ? FOLDED_HEIGHT : DAILY_GROUPS[id].height,
  }));
  const header = (
    <>
      <MomentBanner />
      <MomentNotices />
      <OpenNow onPicked={showLine} onShowCard={(id) => cards.current?.scrollTo(id)} />
    </>
  );
  if (!isWide) return <ReorderableGroups ref={cards} screen="daily" header={header} groups={groups} />;
  return (
    <View className="w-full max-w-[1200px] flex-1 flex-row self-center">
      <View className="flex-1">
        <ScrollView
          ref={side}
          testID="daily-side"
          contentContainerStyle={[SPACED_COLUMN, { paddingRight: 0 }]}
        >
          {header}
          <GroupHeading minor title={t("daily.table.title")} />
          <DayTable />
        </ScrollView>
      </View>
      <View className="flex-1">
        <ReorderableGroups ref={cards} screen="daily" groups={groups} />
      </View>
    </View>
  );
}
