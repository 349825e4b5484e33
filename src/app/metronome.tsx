import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StartStop } from "@/components/metronome/StartStop";
import { TempoControls } from "@/components/metronome/TempoControls";
import { TempoPresets } from "@/components/metronome/TempoPresets";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { SecondPass } from "@/components/ui/SecondPass";

export default function MetronomeRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame stacked metronomeBar={false} title={t("metronome.title")} footer={<StartStop />}>
      <TempoControls />
      <SecondPass>
        <TempoPresets />
      </SecondPass>
    </ScreenFrame>
  );
}
