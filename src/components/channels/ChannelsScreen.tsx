import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { useT } from "@/lib/hooks/useT";
import { useTwoPanes } from "@/lib/hooks/useTwoPanes";
import { openChannel } from "@/lib/navigation/openChannel";
import { guardSecondTap } from "@/lib/navigation/tapGuard";
import type { ChannelId } from "@/types/channel";
import { ChannelPane } from "./ChannelDetail";
import { ChannelList } from "./ChannelList";

/** On a tablet, the chosen channel's page stands beside the list. */
export function ChannelsScreen(): ReactElement {
  const t = useT();
  const twoPanes = useTwoPanes();
  const [chosen, setChosen] = useState<ChannelId>("LU");

  function showPartner(partner: ChannelId): void {
    guardSecondTap();
    setChosen(partner);
  }

  return (
    <ScreenFrame scroll={false} title={t("common.tabs.channels")} subtitle={t("reference.inFlowOrder")}>
      <View className="flex-1 flex-row">
        <View className={twoPanes ? "w-[330px] border-r border-divider" : "flex-1"}>
          <ChannelList current={twoPanes ? chosen : null} onOpen={twoPanes ? setChosen : openChannel} />
        </View>
        {twoPanes && <ChannelPane key={chosen} channel={chosen} onOpen={showPartner} />}
      </View>
    </ScreenFrame>
  );
}
