import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { PaidLock } from "@/components/paywall/PaidLock";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { agreements, type Agreement } from "@/lib/core/methods/glance";
import { SLOT_METHOD_IDS } from "@/lib/core/methods/slotMethods";
import { isLocked, isMethodLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { withPurpose } from "@/lib/i18n/purpose";
import { openPoint } from "@/lib/navigation/openPoint";
import { openUpgrade } from "@/lib/navigation/openUpgrade";
import type { DailyGroupId } from "../cards/registry";
import { padded, POINT_MARKS } from "../PointMention";
import { useReckoning } from "../Reckoning";
import { GlanceLine, LINE } from "./GlanceLine";
import { useLines } from "./useLines";
import { usePickedLine } from "./usePickedLine";

function VisitLink(): ReactElement {
  const t = useT();
  return (
    <Pressable
      role="button"
      testID="open-visit"
      className="min-h-11 max-w-[55%] flex-row items-center gap-0.5 active:opacity-70"
      onPress={() => router.navigate("/visit")}
    >
      <Label variant="captionStrong" colour="brand" className="shrink text-right">
        {t("booking.during.title")}
      </Label>
      <Glyph icon={ChevronRight} size="small" />
    </Pressable>
  );
}

function LockedLine(): ReactElement {
  const t = useT();
  const name = SLOT_METHOD_IDS.filter(isMethodLocked)
    .map((method) => t(`daily.methods.${method}`))
    .join(" · ");
  return (
    <Pressable
      role="button"
      aria-label={t("common.lockedItem", { name })}
      testID="locked-glance"
      className={LINE}
      onPress={() => openUpgrade("methods")}
    >
      <Footnote className="flex-1 py-1">{name}</Footnote>
      <PaidLock />
    </Pressable>
  );
}

function SharedPoint({ code, votes }: Agreement): ReactElement {
  const { t, labels } = useReckoning();
  const methods = votes.map(({ method, point }) => withPurpose(t, t(`daily.methods.${method}`), point));
  return (
    <Footnote testID={`shared-${code}`}>
      <Label variant="captionStrong" {...POINT_MARKS.shared}>
        {padded(labels.point(code))}
      </Label>
      {` ${t("daily.glance.shared", { methods: methods.join(" · ") })}`}
    </Footnote>
  );
}

interface OpenNowProps {
  /** Gets the first line with a point that was picked in the finder. */
  onPicked: (line: View | null) => void;
  onShowCard: (id: DailyGroupId) => void;
}

/** What is open, by every hourly method at once, and where they agree. */
export function OpenNow({ onPicked, onShowCard }: OpenNowProps): ReactElement {
  const { t, clock, moment, isNow } = useReckoning();
  const lines = useLines();
  const pickedLine = usePickedLine(onPicked);
  const firstPicked = lines.find(({ booked }) => booked.length > 0);
  const agreed = agreements(lines);
  const shared = agreed.map(({ code }) => code);
  return (
    <Card flush testID="open-now">
      <View className="flex-row items-center gap-2 pl-3 pr-2.5">
        <Label variant="heading" level={2} className="flex-1" maxFontSizeMultiplier={1.3}>
          {isNow ? t("daily.glance.now") : t("daily.glance.at", { time: clock.time(moment.instantMs) })}
        </Label>
        <VisitLink />
      </View>
      {lines.map((line) => (
        <GlanceLine
          key={line.id}
          ref={line === firstPicked ? pickedLine : undefined}
          line={line}
          shared={shared}
          onPress={() => (line.hasCard ? onShowCard(line.id) : openPoint(line.booked[0]))}
        />
      ))}
      {lines.length === 0 && <Footnote className="px-3 pb-3">{t("daily.glance.allHidden")}</Footnote>}
      {agreed.length > 0 && (
        <View className="gap-1 border-t border-divider px-3 py-2">
          {agreed.map((agreement, index) => (
            <SharedPoint key={index} {...agreement} />
          ))}
        </View>
      )}
      {isLocked("methods") && <LockedLine />}
    </Card>
  );
}
