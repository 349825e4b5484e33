import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
import { Tag } from "@/components/ui/Tag";
import type { Opening } from "@/lib/core/methods/finder";
import { useT } from "@/lib/hooks/useT";
import { showWindow } from "@/lib/moment/showWindow";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import type { ClockText } from "@/lib/i18n/clockText";
import { useClock } from "@/lib/moment/clock.store";
import type { TimeBasis } from "@/types/calendar";

interface OpeningRowProps {
  opening: Opening;
  basis: TimeBasis;
  clock: ClockText;
}

/** One window by the clock. Tapping it shows that time on Daily. */
export function OpeningRow({
  opening: { method, points, window },
  basis,
  clock,
}: OpeningRowProps): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  const isOpenNow = useClock(({ nowMs }) => nowMs >= window.startMs && nowMs < window.endMs);
  const named = points.map(({ code, use }) =>
    use === "open" ? labels.point(code) : `${labels.point(code)} (${t(`daily.use.${use}`)})`,
  );
  return (
    <Pressable
      role="button"
      testID="opening"
      className="min-h-14 flex-row items-center gap-2 border-t border-divider px-3.5 py-2 active:opacity-70"
      onPress={() => showWindow(window, basis) && router.dismissTo("/")}
    >
      <View className="flex-1">
        <Label variant="heading">{clock.span(window)}</Label>
        <Footnote>{`${t(`daily.methods.${method}`)} · ${named.join(", ")}`}</Footnote>
      </View>
      {isOpenNow && <Tag colour="good" label={t("common.now")} />}
      <Glyph icon={ChevronRight} colour="inkSoft" />
    </Pressable>
  );
}
