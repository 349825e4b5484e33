import Clock from "lucide-react-native/icons/clock";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { Label } from "@/components/ui/Label";
import { useT } from "@/lib/hooks/useT";
import type { TimeMode } from "@/types/calendar";

const MODE_ICONS = { clock: Clock, solar: Sun };

interface TimeModeChipProps {
  mode: TimeMode;
  onSwitch: (mode: TimeMode) => void;
  /** Spoken first, where a screen has more than one. */
  owner?: string;
  /** What the sundial shows. It stands in the chip, so that the two never part. */
  solarTime?: string;
  testID: string;
}

/** Shows Clock or Solar, and switches to the other. */
export function TimeModeChip({ mode, onSwitch, owner, solarTime, testID }: TimeModeChipProps): ReactElement {
  const t = useT();
  const other = mode === "clock" ? "solar" : "clock";
  const label = t(`terms.timeMode.${mode}`);
  const spoken = t("daily.switchMode", {
    mode: solarTime ? `${label} ${solarTime}` : label,
    other: t(`terms.timeMode.${other}`),
  });
  return (
    <Chip
      role="button"
      icon={MODE_ICONS[mode]}
      label={label}
      spoken={owner ? `${owner}. ${spoken}` : spoken}
      testID={testID}
      onPress={() => onSwitch(other)}
    >
      {solarTime && " "}
      {solarTime && (
        <Label variant="captionStrong" colour="brand" testID="solar-time">
          {solarTime}
        </Label>
      )}
    </Chip>
  );
}
