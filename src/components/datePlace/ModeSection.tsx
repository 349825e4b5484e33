import type { ReactElement } from "react";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Segments } from "@/components/ui/Segments";
import { TIME_MODES } from "@/constants/choices";
import { useT } from "@/lib/hooks/useT";
import type { Moment, TimeMode } from "@/types/calendar";
import { SolarPreview } from "./SolarPreview";

interface ModeSectionProps {
  mode: TimeMode;
  moment: Moment | null;
  onChange: (mode: TimeMode) => void;
}

/** Clock or solar time, and the sum that leads from one to the other. */
export function ModeSection({ mode, moment, onChange }: ModeSectionProps): ReactElement {
  const t = useT();
  const options = TIME_MODES.map((value) => ({
    value,
    label: t(`terms.timeMode.${value}`),
    testID: `mode-${value}`,
  }));
  return (
    <>
      <GroupHeading minor title={t("datePlace.mode")} />
      <Segments label={t("datePlace.mode")} options={options} selected={mode} onSelect={onChange} />
      {moment && <SolarPreview moment={moment} />}
    </>
  );
}
