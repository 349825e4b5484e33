import type { ReactElement } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import type { ColourName } from "@/constants/palette";
import type { Phase } from "@/lib/core/methods/phases";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import { useT } from "@/lib/hooks/useT";
import type { CardProps } from "./cardProps";
import { OpenPointCard } from "./OpenPointCard";

const COLUMNS = ["peak", "tonify", "lowest"] as const;
const COLOUR_NAMES: Partial<Record<Phase, ColourName>> = { peak: "alarm", tonify: "good", lowest: "note" };
const TIME_CELL = "w-[19%] text-right";

export function PhasesCard({ results: { phases }, clock }: CardProps): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  return (
    <OpenPointCard
      group="phases"
      until={clock.at(phases.window.endMs)}
      working={t("daily.rules.channelClock")}
    >
      <View>
        <View aria-hidden className="flex-row justify-end pb-1">
          {COLUMNS.map((column) => (
            <Footnote key={column} className={TIME_CELL} maxFontSizeMultiplier={1.2}>
              {t(`daily.phaseColumns.${column}`)}
            </Footnote>
          ))}
        </View>
        {phases.rule.channels.map(({ channel, phase, hours }) => {
          const state = `${labels.name(channel)} · ${t(`daily.phases.${phase}`)}`;
          const times = COLUMNS.map((column) => (hours[column] ? clock.time(hours[column].startMs) : "–"));
          const spoken = [
            state,
            ...COLUMNS.map((column, index) => `${t(`daily.phases.${column}`)} ${times[index]}`),
          ];
          const colour = COLOUR_NAMES[phase];
          return (
            <View
              key={channel}
              accessible
              role="group"
              aria-label={spoken.join(", ")}
              className="flex-row items-center border-t border-divider py-1"
            >
              <Label variant={colour ? "captionStrong" : "caption"} colour={colour} className="flex-1">
                {state}
              </Label>
              {COLUMNS.map((column, index) => (
                <Label
                  key={column}
                  variant={column === phase ? "captionStrong" : "caption"}
                  colour={column === phase ? colour : "inkSoft"}
                  className={TIME_CELL}
                  maxFontSizeMultiplier={1.2}
                >
                  {times[index]}
                </Label>
              ))}
            </View>
          );
        })}
      </View>
    </OpenPointCard>
  );
}
