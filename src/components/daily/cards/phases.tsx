import type { ReactElement } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Label } from "@/components/ui/Label";
import type { ColourName } from "@/constants/palette";
import { channelOfBranch } from "@/lib/core/channels/channels";
import type { Phase } from "@/lib/core/methods/phases";
import type { Reckoning } from "../Reckoning";
import type { DailyGroup } from "./group";
import { hourRows } from "./lookUps";

const COLUMNS = ["peak", "tonify", "lowest"] as const;
const PHASE_COLOURS: Partial<Record<Phase, ColourName>> = { peak: "reduce", tonify: "good", lowest: "note" };
const TIME_CELL = "w-[19%] text-right";

function PhasesBody({ t, labels, clock, results: { phases } }: Reckoning): ReactElement {
  return (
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
        const colour = PHASE_COLOURS[phase];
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
  );
}

export const CHANNEL_PHASES: DailyGroup = {
  method: "phases",
  Body: PhasesBody,
  height: 460,
  choices: ["summerTime"],
  sources: ["dacheng"],
  summarise: ({ t, labels, results: { naZi, phases } }) => ({
    text: `${labels.name(naZi.rule.channel)} · ${t("daily.phases.peak")}`,
    endMs: phases.window.endMs,
  }),
  working: ({ t }) => t("daily.rules.channelClock"),
  lookUps: (wording) => [
    {
      title: wording.t("daily.lookUps.peaks"),
      rows: hourRows(wording, (branch) => wording.labels.name(channelOfBranch(branch))),
    },
  ],
};
