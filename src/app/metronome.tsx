import type { ReactElement } from "react";
import { StartStop } from "@/components/metronome/StartStop";
import { TempoControls } from "@/components/metronome/TempoControls";
import { TempoPresets } from "@/components/metronome/TempoPresets";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { useT } from "@/lib/hooks/useT";

export default function MetronomeRoute(): ReactElement {
  const t = useT();
  return (
    <ScreenFrame stacked metronomeBar={false} title={t("metronome.title")} footer={<StartStop />}>
      <TempoControls />

      <TempoPresets />
    </ScreenFrame>
  );
}
