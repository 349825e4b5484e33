import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useKindNames } from "@/lib/hooks/useKindNames";
import { useStorageTroubles } from "@/lib/hooks/useStorageTroubles";
import { useT } from "@/lib/hooks/useT";
import { guardSecondTap } from "@/lib/navigation/tapGuard";
import { STORED_STORES } from "@/lib/stores/userData";

/** Tells the user what could not be read or saved, the worst trouble first, until they close it. */
export function StorageNotices(): ReactElement | null {
  const t = useT();
  const namesOf = useKindNames();
  const troubles = useStorageTroubles();
  if (troubles.length === 0) return null;
  const { trouble: worst, kinds } = troubles[0];

  function close(): void {
    guardSecondTap();
    kinds.forEach((kind) => STORED_STORES[kind].acknowledge());
  }

  return (
    <View className="px-3.5 pt-3.5">
      <Notice colour="alarm" testID="storage-notice" title={namesOf(kinds)} text={t(`storage.${worst}`)}>
        <View className="max-w-full flex-row flex-wrap gap-2">
          <Button variant="outline" label={t("common.close")} onPress={close} />
          {worst === "damaged" && (
            <Button
              variant="outline"
              testID="show-copies"
              label={t("storage.copies.show")}
              onPress={() => {
                close();
                router.navigate("/unreadable");
              }}
            />
          )}
        </View>
      </Notice>
    </View>
  );
}
