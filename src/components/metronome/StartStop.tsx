import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useT } from "@/lib/hooks/useT";
import { startMetronome, stopMetronome, useMetronome } from "@/lib/stores/tempo.store";

export function StartStop(): ReactElement {
  const t = useT();
  const { run, failed } = useMetronome();
  return (
    <>
      {failed && <Notice colour="alarm" text={t("metronome.failed")} />}
      <Button
        testID="metronome-toggle"
        variant={run ? "danger" : "primary"}
        icon={run ? Square : Play}
        label={t(run ? "metronome.stop" : "metronome.start")}
        onPress={() => (run ? stopMetronome() : startMetronome(t("metronome.title")))}
      />
    </>
  );
}
