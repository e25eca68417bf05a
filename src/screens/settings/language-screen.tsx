import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { ScrollScreen } from "@/components/ui/screen";
import { ListSection } from "@/components/ui/section";
import { languageNames, languages } from "@/i18n/languages";
import { setDisplayPreferences, useDisplayPreferences } from "@/state/display-preferences";

const LANGUAGE_OPTIONS = ["system", ...languages] as const;

export function LanguageScreen() {
  const { t } = useTranslation();
  const selectedLanguage = useDisplayPreferences((preferences) => preferences.language);

  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t("settings.language.title") }} />
      <ListSection footer={t("settings.language.hint")}>
        {LANGUAGE_OPTIONS.map((language) => (
          <ListRow
            key={language}
            title={language === "system" ? t("settings.language.system") : languageNames[language]}
            isSelected={language === selectedLanguage}
            onPress={() => setDisplayPreferences({ language })}
          />
        ))}
      </ListSection>
    </ScrollScreen>
  );
}
