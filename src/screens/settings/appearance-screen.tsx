import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { ScrollScreen } from "@/components/ui/screen";
import { ListSection } from "@/components/ui/section";
import {
  setDisplayPreferences,
  textScales,
  useDisplayPreferences,
} from "@/state/display-preferences";

const appearances = ["system", "light", "dark"] as const;
const textSizeNames = { 1: "default", 1.3: "large", 1.6: "larger", 2: "largest" } as const;

export function AppearanceScreen() {
  const { t } = useTranslation();
  const preferences = useDisplayPreferences();

  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t("settings.appearance.title") }} />
      <ListSection title={t("settings.appearance.theme")}>
        {appearances.map((appearance) => (
          <ListRow
            key={appearance}
            title={t(`settings.appearance.${appearance}`)}
            isSelected={appearance === preferences.appearance}
            onPress={() => setDisplayPreferences({ appearance })}
          />
        ))}
      </ListSection>
      <ListSection
        title={t("settings.appearance.textSize")}
        footer={t("settings.appearance.textSizeHint")}
      >
        {textScales.map((textScale) => (
          <ListRow
            key={textScale}
            title={t(`settings.appearance.textSizes.${textSizeNames[textScale]}`)}
            isSelected={textScale === preferences.textScale}
            onPress={() => setDisplayPreferences({ textScale })}
          />
        ))}
      </ListSection>
    </ScrollScreen>
  );
}
