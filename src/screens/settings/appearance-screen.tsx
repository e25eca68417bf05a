import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { ScrollScreen } from "@/components/ui/screen";
import { ListSection, Section } from "@/components/ui/section";
import {
  setDisplayPreferences,
  TEXT_SCALES,
  useDisplayPreferences,
} from "@/state/display-preferences";

import { ThemePicker } from "./theme-picker";

const TEXT_SIZE_NAMES = { 1: "default", 1.3: "large", 1.6: "larger", 2: "largest" } as const;

export function AppearanceScreen() {
  const { t } = useTranslation();
  const preferences = useDisplayPreferences();

  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t("settings.appearance.title") }} />
      <Section title={t("settings.appearance.theme")}>
        <ThemePicker
          value={preferences.appearance}
          onChange={(appearance) => setDisplayPreferences({ appearance })}
        />
      </Section>
      <ListSection
        title={t("settings.appearance.textSize")}
        footer={t("settings.appearance.textSizeHint")}
      >
        {TEXT_SCALES.map((textScale) => (
          <ListRow
            key={textScale}
            title={t(`settings.appearance.textSizes.${TEXT_SIZE_NAMES[textScale]}`)}
            isSelected={textScale === preferences.textScale}
            onPress={() => setDisplayPreferences({ textScale })}
          />
        ))}
      </ListSection>
    </ScrollScreen>
  );
}
