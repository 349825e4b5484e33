import Lock from "lucide-react-native/icons/lock";
import { memo, type ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { CHANNELS } from "@/constants/tradition";
import { isChannelLocked } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { openUpgrade } from "@/lib/navigation/openUpgrade";
import { useChannelLabel } from "@/lib/hooks/useChannelLabel";
import type { ChannelId } from "@/types/channel";

interface ChannelPickerProps {
  selected: ChannelId;
  onSelect: (channel: ChannelId) => void;
}

export const ChannelPicker = memo(function ChannelPicker({
  selected,
  onSelect,
}: ChannelPickerProps): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  return (
    <ChipGroup label={t("common.tabs.channels")}>
      {CHANNELS.map((channel) => {
        const locked = isChannelLocked("yiJing", channel);
        const name = labels.name(channel);
        return (
          <Chip
            key={channel}
            testID={`yijing-channel-${channel}`}
            label={labels.abbr(channel)}
            spoken={locked ? t("common.lockedItem", { name }) : name}
            icon={locked ? Lock : undefined}
            selected={channel === selected}
            onPress={() => (locked ? openUpgrade("yiJing") : onSelect(channel))}
          />
        );
      })}
    </ChipGroup>
  );
});
