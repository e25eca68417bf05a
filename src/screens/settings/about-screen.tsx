import Constants from "expo-constants";
import { Stack } from "expo-router/stack";
import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "@/components/app-icon";
import { ListRow } from "@/components/ui/list-row";
import { ScrollScreen } from "@/components/ui/screen";
import { ListSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { OPEN_SOURCE_PROJECTS } from "@/constants/open-source-projects";
import { spacing } from "@/constants/theme";

export function AboutScreen() {
  const { t } = useTranslation();

  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t("settings.about.title") }} />
      <View style={styles.brand}>
        <AppIcon />
        <Text role="heading" variant="title">
          {t("auth.appName")}
        </Text>
        <Text color="textSecondary" align="center">
          {t("settings.about.description")}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {t("settings.version", { version: Constants.expoConfig?.version ?? "" })}
        </Text>
      </View>
      <ListSection title={t("settings.about.licences")} footer={t("settings.about.licencesHint")}>
        {OPEN_SOURCE_PROJECTS.map(({ name, licence, url }) => (
          <ListRow
            key={name}
            role="link"
            title={name}
            placeholder={licence}
            onPress={() => openBrowserAsync(url)}
          />
        ))}
      </ListSection>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: spacing.sm, padding: spacing.lg },
});
