import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { LockedRow } from "@/components/paywall/LockedRow";
import { Button } from "@/components/ui/Button";
import { flash } from "@/components/ui/FlashMessage";
import { MenuRow } from "@/components/ui/MenuRow";
import { Notice } from "@/components/ui/Notice";
import { openSystemSettings } from "@/lib/device/position";
import { isLocked } from "@/lib/edition";
import { usePalette } from "@/lib/hooks/usePalette";
import { useT } from "@/lib/hooks/useT";
import type { LocateStatus } from "./usePlaceChoices";

interface LocateButtonProps {
  status: LocateStatus;
  onPress: () => void;
}

/** "Use my location", with the note that follows a refusal or a timeout. */
export function LocateButton({ status, onPress }: LocateButtonProps): ReactElement {
  const t = useT();
  const { brand } = usePalette();
  const title = t("datePlace.locate.action");
  if (isLocked("places"))
    return <LockedRow feature="places" testID="use-location" icon={LocateFixed} title={title} />;

  const isBusy = status === "locating";
  return (
    <>
      <MenuRow
        testID="use-location"
        icon={LocateFixed}
        title={title}
        disabled={isBusy}
        trailing={isBusy ? <ActivityIndicator color={brand} aria-label={t("datePlace.locate.busy")} /> : null}
        onPress={onPress}
      />
      {(status === "denied" || status === "unavailable") && (
        <Notice colour="caution" text={t(`datePlace.locate.${status}`)}>
          <Button
            variant="outline"
            label={t("datePlace.locate.settings")}
            onPress={() => openSystemSettings().catch(() => flash(t("datePlace.locate.noSettings"), "alarm"))}
          />
        </Notice>
      )}
    </>
  );
}
