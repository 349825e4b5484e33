import type { ReactElement } from "react";
import { View } from "react-native";
import { ChoiceRow } from "@/components/ui/ChoiceRow";
import { Footnote } from "@/components/ui/Footnote";
import { LANGUAGES } from "@/constants/choices";
import { useT } from "@/lib/hooks/useT";
import { changeSettings, useSetting } from "@/lib/stores/settings.store";
import { ClashNotice } from "./ClashNotice";

/** Each language is named in itself, so that it can be found from any other. */
export function LanguageList(): ReactElement {
  const t = useT();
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
      <Footnote>{t("more.about.translations")}</Footnote>
    </>
  );
}
