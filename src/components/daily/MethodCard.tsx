import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { LockedRow } from "@/components/paywall/LockedRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import type { ColourName } from "@/constants/palette";
import { channelOf } from "@/lib/core/channels/channels";
import { pointOf } from "@/lib/core/channels/points";
import { useChosenSchool } from "@/lib/hooks/useSchool";
import { useT } from "@/lib/hooks/useT";
import { changeSettings, useSetting } from "@/lib/stores/settings.store";
import { codeTestID, type Summary } from "./cards/group";
import { DAILY_GROUPS, isGroupLocked, type DailyGroupId } from "./cards/registry";
import { choiceText, departures } from "./choices";
import { PointMention } from "./PointMention";
import { useReckoning } from "./Reckoning";

export const FOLDED_HEIGHT = 56;

/** A held heading lifts its card. Without a handler, the release would also count as a tap. */
const leaveToDrag = (): void => undefined;

function railOf({ points = [], endMs }: Summary): ColourName {
  if (points.length === 0) return endMs === null ? "inkSoft" : "brand";
  const { element, channelId } = pointOf(points[0].code);
  return element ?? channelOf(channelId).element;
}

function UnlockedCard({ id }: { id: DailyGroupId }): ReactElement {
  const reckoning = useReckoning();
  const { t, clock } = reckoning;
  const school = useChosenSchool();
  const folded = useSetting("foldedGroups");
  const isFolded = folded.includes(id);
  const { method, choices, summarise, working, Body } = DAILY_GROUPS[id];
  const title = t(`daily.methods.${method}`);
  const summary = summarise(reckoning);
  const { points = [], text, figure, endMs, next } = summary;
  const ownChoices = departures(choices, school, reckoning.moment);
  const explain = (): void => router.navigate({ pathname: "/method", params: { id } });
  const toggle = (): void =>
    changeSettings({ foldedGroups: isFolded ? folded.filter((other) => other !== id) : [...folded, id] });
  return (
    <Card flush rail={railOf(summary)}>
      <View className="flex-row items-center">
        <Pressable
          role="button"
          aria-expanded={!isFolded}
          testID={`fold-${id}`}
          className="min-h-13.5 flex-1 flex-row items-center gap-1.5 py-1 pl-2.5 active:opacity-70"
          onPress={toggle}
          onLongPress={leaveToDrag}
        >
          <Glyph icon={isFolded ? ChevronRight : ChevronDown} colour="inkSoft" />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <View className={figure ? "flex-1" : "max-w-full"}>
              <Label variant={isFolded ? "strong" : "heading"} level={2}>
                {title}
              </Label>
              <Label
                variant="captionStrong"
                colour={endMs === null ? "inkSoft" : "good"}
                testID={`until-${id}`}
              >
                {endMs === null ? t("daily.closed") : t("daily.until", { time: clock.at(endMs) })}
              </Label>
            </View>
            {isFolded && (
              <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
                {figure}
                {text !== undefined && <Label variant="strong">{text}</Label>}
                {points.map((point, index) => (
                  <PointMention
                    key={index}
                    point={point}
                    large
                    codeTestID={index === 0 ? codeTestID(method, point) : undefined}
                  />
                ))}
              </View>
            )}
          </View>
        </Pressable>
        <Button
          variant="bare"
          icon={Info}
          iconOnly
          label={t("daily.about", { name: title })}
          testID={`explain-${id}`}
          onPress={explain}
        />
      </View>
      {!isFolded && (
        <View className="gap-1.5 px-3.5 pb-3">
          <Body {...reckoning} />
          <Pressable
            role="button"
            accessibilityHint={t("daily.explainHint")}
            className="min-h-11 justify-center gap-1 rounded-small bg-canvas px-2.5 py-2 active:opacity-70"
            onPress={explain}
          >
            <Footnote testID={`rule-${id}`}>{working(reckoning)}</Footnote>
            {ownChoices.length > 0 && (
              <Label variant="captionStrong" colour="note" testID={`school-of-${id}`}>
                {ownChoices.map((choice) => choiceText(t, choice, school)).join("\n")}
              </Label>
            )}
            {next !== undefined && (
              <Label variant="captionStrong" colour="brand" testID={`next-${id}`}>
                {next}
              </Label>
            )}
          </Pressable>
        </View>
      )}
    </Card>
  );
}

/** A group's card, which folds to its heading, or the lock that stands in for it. */
export function MethodCard({ id }: { id: DailyGroupId }): ReactElement {
  const t = useT();
  if (!isGroupLocked(id)) return <UnlockedCard id={id} />;
  return (
    <LockedRow
      feature="methods"
      title={t(`daily.methods.${DAILY_GROUPS[id].method}`)}
      testID={`locked-${id}`}
    />
  );
}
