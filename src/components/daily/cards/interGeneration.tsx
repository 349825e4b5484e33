import type { ReactElement } from "react";
import { channelOfStem } from "@/lib/core/channels/channels";
import type { Reckoning } from "../Reckoning";
import { hourly, type HourlyGroup } from "./group";
import { shuTable, stemRows } from "./lookUps";
import { OpeningStrip, type StripCell } from "./OpeningStrip";
import { PointRows } from "./PointRows";

function InterGenerationBody({ results: { interGeneration }, clock }: Reckoning): ReactElement {
  const cells = interGeneration.hour.map(({ points, window }): StripCell => ({
    points,
    when: clock.time(window.startMs),
    mark: window.startMs === interGeneration.window.startMs ? "now" : undefined,
  }));
  return (
    <>
      <PointRows method="interGeneration" points={interGeneration.points} />
      <OpeningStrip cells={cells} />
    </>
  );
}

export const INTER_GENERATION: HourlyGroup = {
  ...hourly("interGeneration"),
  column: null,
  Body: InterGenerationBody,
  height: 254,
  choices: ["summerTime"],
  sources: ["zhenjing", "wendui"],
  working({ t, format, results }) {
    const { id, hourStem, step } = results.interGeneration.rule;
    return t(`daily.rules.${id}`, { stem: format.stem(hourStem), step: step + 1 });
  },
  lookUps(wording) {
    const { t, labels } = wording;
    const stems = {
      title: t("daily.lookUps.stemChannels"),
      note: t("daily.lookUps.slotsNote", { SJ: labels.name("SJ"), PC: labels.name("PC") }),
      rows: stemRows(wording, (stem) => labels.name(channelOfStem(stem))),
    };
    return [stems, shuTable(wording)];
  },
};
