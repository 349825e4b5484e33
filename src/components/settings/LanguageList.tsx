import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceRow } from "@/components/ui/ChoiceRow";
import { Label } from "@/components/ui/Label";
import { LANGUAGES } from "@/constants/choices";
import { changeSettings, useSetting } from "@/lib/stores/settings.store";
import { ClashNotice } from "./ClashNotice";

/** Each language is named in itself, so that it can be found from any other. */
export function LanguageList(): ReactElement {
  const { t } = useTranslation();
  const current = useSetting("language");
  return (
    <>
      <ClashNotice />
      <View role="radiogroup" aria-label={t("more.language.title")} className="gap-2">
        {LANGUAGES.map((language) => (
          <ChoiceRow
            key={language}
            testID={`language-${language}`}
            title={t(`more.language.own.${language}`)}
            selected={language === current}
            onPress={() => changeSettings({ language })}
          />
        ))}
      </View>
      <Label variant="caption" tone="inkSoft">
        {t("more.about.translations")}
      </Label>
    </>
  );
}
