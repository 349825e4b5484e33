import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import { Tag } from "@/components/ui/Tag";
import { agreeingMethods, type Fit } from "@/lib/core/booking/fits";
import { visitIn } from "@/lib/core/booking/visit";
import { covers, holds } from "@/lib/core/calendar/spans";
import { MS_PER_MINUTE } from "@/lib/core/calendar/units";
import type { VisitSearch } from "@/lib/core/methods/finder";
import { useT } from "@/lib/hooks/useT";
import { useClock } from "@/lib/moment/clock.store";
import { openSending } from "./send/outbox.store";
import { showOnDaily } from "./showOnDaily";
import type { FinderWords } from "./useFinderWords";

interface OpeningRowProps {
  fit: Fit;
  search: VisitSearch;
  words: FinderWords;
}

/** A visit's possible starts beside the points' own window. The row shows it on Daily; its button books it. */
export function OpeningRow({ fit, search: { visitMinutes, basis }, words }: OpeningRowProps): ReactElement {
  const t = useT();
  const { room, window } = fit;
  const isOpenNow = useClock(({ nowMs }) => holds(window, nowMs) && holds(room, nowMs));
  const agreeing = agreeingMethods(fit);
  const lastStartMs = room.endMs - (visitMinutes ?? 0) * MS_PER_MINUTE;
  const times =
    lastStartMs === room.startMs ? words.time(lastStartMs) : words.span({ ...room, endMs: lastStartMs });
  return (
    <View className="flex-row items-center border-t border-divider pr-2.5">
      <Pressable
        role="button"
        accessibilityHint={t("booking.showOnDaily")}
        testID="opening"
        className="min-h-14 flex-1 justify-center py-2 pl-3.5 pr-2 active:opacity-70"
        onPress={() => showOnDaily(fit, room, basis)}
      >
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Label variant="heading" className="shrink">
            {visitMinutes === null ? times : t("finder.starts", { times })}
          </Label>
          {(visitMinutes !== null || !covers(room, window)) && (
            <Footnote className="shrink">{words.window(fit)}</Footnote>
          )}
          {isOpenNow && <Tag colour="good" label={t("common.now")} />}
          {agreeing > 1 && <Tag colour="note" label={t("finder.shared", { count: agreeing })} />}
        </View>
        <Footnote>{words.sources(fit)}</Footnote>
      </Pressable>
      <Button
        variant="outline"
        icon={CalendarPlus}
        iconOnly
        label={`${t("booking.send.visit")}, ${words.date(room.startMs, "short")} ${times}`}
        testID="send-opening"
        onPress={() => openSending([visitIn(fit, visitMinutes)])}
      />
    </View>
  );
}
