import ExternalLink from "lucide-react-native/icons/external-link";
import type { ComponentProps, ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { flash } from "@/components/ui/FlashMessage";
import { openStorePage } from "@/lib/device/storePage";
import { useT } from "@/lib/hooks/useT";

/** Opens the paid edition's store page. */
export function StoreButton({ variant }: Pick<ComponentProps<typeof Button>, "variant">): ReactElement {
  const t = useT();
  const open = (): void => void openStorePage().catch(() => flash(t("upgrade.failed"), "alarm"));
  return <Button variant={variant} icon={ExternalLink} label={t("upgrade.open")} onPress={open} />;
}
