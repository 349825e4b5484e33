import Constants from "expo-constants";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import { Spotlight } from "@/components/ui/Spotlight";
import { ZONE_DATA_VERSION } from "@/lib/core/calendar/zones";
import { currentEdition } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";

const CREDITS = ["classics", "places", "zones", "sun", "lunar", "fonts"] as const;

export function AboutCards(): ReactElement {
  const t = useT();
  return (
    <>
      <Spotlight>
        <View>
          <Label variant="figure" colour="onHero" level={2}>
            {t("common.appName")}
          </Label>
          <Label variant="captionStrong" colour="onHero">
            {t(`more.about.version.${currentEdition()}`, { version: Constants.expoConfig?.version })}
          </Label>
        </View>
        <Label colour="onHero">{t("more.about.purpose")}</Label>
      </Spotlight>
      <Card>
        <GroupHeading title={t("more.about.privacyTitle")} />
        <Label>{t("more.about.privacy")}</Label>
      </Card>
      <Card>
        <GroupHeading title={t("more.about.checksTitle")} />
        <Label>{t("more.about.tables")}</Label>
        <Label>{t("more.about.translations")}</Label>
      </Card>
      <Card>
        <GroupHeading title={t("more.about.creditsTitle")} />
        {CREDITS.map((credit) => (
          <View key={credit}>
            <Label variant="strong" level={3}>
              {t(`more.about.credits.${credit}.title`)}
            </Label>
            <Label colour="inkSoft" selectable>
              {t(`more.about.credits.${credit}.text`, { version: ZONE_DATA_VERSION })}
            </Label>
          </View>
        ))}
      </Card>
    </>
  );
}
