import { router } from "expo-router";
import Info from "lucide-react-native/icons/info";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { Tag } from "@/components/ui/Tag";
import { channelOf } from "@/lib/core/channels/channels";
import { pointOf } from "@/lib/core/channels/points";
import { useT } from "@/lib/hooks/useT";
import type { PointCode } from "@/types/channel";
import { DAILY_GROUPS, type DailyGroupId } from "./groups";

interface OpenPointCardProps {
  group: DailyGroupId;
  /** Colours the rail with its element. */
  mainPoint?: PointCode;
  /** When the result ends, by the clock. Null marks the method as closed. */
  until: string | null;
  /** The rule that gave the result, filled in. */
  working: string;
  next?: string;
  children?: ReactNode;
}

/** The frame of every card on Daily. Its heading and its working open the method's explanation. */
export function OpenPointCard({
  group,
  mainPoint,
  until,
  working,
  next,
  children,
}: OpenPointCardProps): ReactElement {
  const t = useT();
  const explain = (): void => router.navigate({ pathname: "/method", params: { id: group } });
  const point = mainPoint && pointOf(mainPoint);
  const rail = point ? (point.element ?? channelOf(point.channelId).element) : until ? "brand" : "inkSoft";
  return (
    <Card flush rail={rail} className="gap-1.5 px-3.5 pb-3 pt-1">
      <Pressable
        role="button"
        accessibilityHint={t("daily.explainHint")}
        className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2 active:opacity-70"
        onPress={explain}
      >
        <View className="max-w-full flex-row items-center gap-1.5">
          <Label variant="heading" level={2} className="shrink">
            {t(`daily.methods.${DAILY_GROUPS[group].method}`)}
          </Label>
          <Glyph icon={Info} colour="inkSoft" size="small" />
        </View>
        {until ? (
          <Tag colour="good" label={t("daily.until", { time: until })} />
        ) : (
          <Tag colour="inkSoft" label={t("daily.closed")} />
        )}
      </Pressable>
      {children}
      <Pressable
        role="button"
        className="min-h-11 justify-center gap-1 rounded-small bg-canvas px-2.5 py-2 active:opacity-70"
        onPress={explain}
      >
        <Footnote testID={`rule-${group}`}>{working}</Footnote>
        {next !== undefined && (
          <Label variant="captionStrong" colour="brand" testID={`next-${group}`}>
            {next}
          </Label>
        )}
      </Pressable>
    </Card>
  );
}
