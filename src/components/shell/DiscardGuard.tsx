import { useFocusEffect, useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useCallback, useState, type ReactElement } from "react";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { catchBrowserBack } from "@/lib/device/browserBack";
import { useT } from "@/lib/hooks/useT";
import { goBack } from "@/lib/navigation/goBack";

/** While active, asks before its screen is left by the back button, a swipe or Android's back key. */
export function DiscardGuard({ active }: { active: boolean }): ReactElement | null {
  const t = useT();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setLeaving(data.action));
  useFocusEffect(useCallback(() => (active ? catchBrowserBack(goBack) : undefined), [active]));
  if (!leaving) return null;
  return (
    <ConfirmDialog
      title={t("records.discard.title")}
      text={t("records.discard.text")}
      confirmLabel={t("records.discard.confirm")}
      cancelLabel={t("records.discard.cancel")}
      onConfirm={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
      onCancel={() => setLeaving(null)}
    />
  );
}
