import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { BlankSlate } from "@/components/ui/BlankSlate";
import { Button } from "@/components/ui/Button";
import { useT } from "@/lib/hooks/useT";
import { ScreenFrame } from "./ScreenFrame";

/** For a link to a screen, channel or record that does not exist. */
export function NotFound(): ReactElement {
  const t = useT();
  return (
    <ScreenFrame stacked title={t("common.appName")}>
      <BlankSlate icon={SearchX} title={t("common.notFound.title")} text={t("common.notFound.text")}>
        <Button label={t("common.notFound.home")} onPress={() => router.dismissTo("/")} />
      </BlankSlate>
    </ScreenFrame>
  );
}
