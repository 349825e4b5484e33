import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Glyph } from "@/components/ui/Glyph";
import { Label } from "@/components/ui/Label";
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

interface ChannelKeyProps extends Pick<ChannelPickerProps, "onSelect"> {
  channel: ChannelId;
  isSelected: boolean;
}

function ChannelKey({ channel, isSelected, onSelect }: ChannelKeyProps): ReactElement {
  const t = useT();
  const labels = useChannelLabel();
  const locked = isChannelLocked("yiJing", channel);
  const name = labels.name(channel);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={locked ? t("common.lockedItem", { name }) : name}
      testID={`yijing-channel-${channel}`}
      className="min-h-11 min-w-[16%] grow px-0.5 py-1 active:opacity-70"
      onPress={() => (locked ? openUpgrade("yiJing") : onSelect(channel))}
    >
      <View
        className={`grow flex-row items-center justify-center gap-0.5 rounded-full border ${isSelected ? "border-brand bg-brand" : "border-divider bg-panel"}`}
      >
        {locked && <Glyph icon={Lock} colour="inkSoft" size="small" />}
        <Label variant="captionStrong" colour={isSelected ? "onBrand" : "ink"}>
          {labels.abbr(channel)}
        </Label>
      </View>
    </Pressable>
  );
}

/** Twelve pills whose size and place do not depend on which is chosen. */
export function ChannelPicker({ selected, onSelect }: ChannelPickerProps): ReactElement {
  const t = useT();
  return (
    <View role="radiogroup" aria-label={t("common.tabs.channels")} className="-my-1.5 flex-row flex-wrap">
      {CHANNELS.map((channel) => (
        <ChannelKey key={channel} channel={channel} isSelected={channel === selected} onSelect={onSelect} />
      ))}
    </View>
  );
}
