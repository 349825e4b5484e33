import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import type { Stage } from "@/lib/core/booking/during";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import { openPoint } from "@/lib/navigation/openPoint";
import type { FinderWords } from "../useFinderWords";

interface StageCardProps {
  stage: Stage;
  minutesIn: number;
  words: FinderWords;
}

/** One instant of a visit: for each method, what opens and until when, and what closes. */
export function StageCard({ stage: { atMs, turns }, minutesIn, words }: StageCardProps): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  return (
    <Card flush testID="visit-stage">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 bg-wash px-3.5 py-2">
        <Label variant="heading" colour="brand" level={2}>
          {words.time(atMs)}
        </Label>
        <Footnote>
          {minutesIn === 0 ? t("booking.during.atStart") : t("booking.during.after", { minutes: minutesIn })}
        </Footnote>
      </View>
      {turns.length === 0 && <Footnote className="p-3.5">{t("booking.cause.closed")}</Footnote>}
      {turns.map(({ method, points, window, closing }) => (
        <View
          key={method}
          testID={`turn-${method}`}
          className="min-h-13 flex-row flex-wrap items-center justify-between gap-x-2 border-t border-divider px-3.5 py-1"
        >
          <View className="shrink py-1">
            <Label variant="strong">{t(`daily.methods.${method}`)}</Label>
            {closing.length > 0 && (
              <Footnote>
                {t("booking.during.closes", {
                  points: closing.map(labels.point).join(", "),
                })}
              </Footnote>
            )}
            {points.length > 0 && (
              <Label variant="caption" colour="good">
                {t(minutesIn === 0 ? "daily.until" : "booking.during.opens", {
                  time: words.time(window.endMs),
                })}
              </Label>
            )}
          </View>
          <View className="max-w-full flex-row flex-wrap gap-x-1.5">
            {points.map((point, place) => (
              <Chip
                key={place}
                role="button"
                label={words.point(point)}
                onPress={() => openPoint(point.code)}
              />
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}
