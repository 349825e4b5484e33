import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { create } from "zustand";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useStorageTroubles } from "@/lib/hooks/useStorageTroubles";
import { useT } from "@/lib/hooks/useT";

const useDismissed = create<{ signature: string }>(() => ({ signature: "" }));

/** Tells the user what could not be read or saved, until it is dismissed or the trouble changes. */
export const StorageNotices = memo(function StorageNotices(): ReactElement | null {
  const t = useT();
  const troubles = useStorageTroubles();
  const signature = JSON.stringify(troubles);
  const dismissed = useDismissed((state) => state.signature === signature);
  if (troubles.length === 0 || dismissed) return null;
  const worst = troubles.find(({ trouble }) => trouble !== "damaged") ?? troubles[0];
  const kinds = troubles.map(({ kind }) => t(`storage.kind.${kind}`));
  return (
    <View className="px-3.5 pt-3.5">
      <Notice
        colour="alarm"
        testID="storage-notice"
        title={kinds.join(" · ")}
        text={t(`storage.${worst.trouble}`)}
      >
        <Button
          variant="outline"
          label={t("common.close")}
          onPress={() => useDismissed.setState({ signature })}
        />
      </Notice>
    </View>
  );
});
