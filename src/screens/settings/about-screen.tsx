import Constants from "expo-constants";
import { router } from "expo-router";
import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppLogo } from "@/components/app-logo";
import { LegalPageRow } from "@/components/legal-page-row";
import { ListRow } from "@/components/ui/list-row";
import { ScrollScreen } from "@/components/ui/screen";
import { ListSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";

export function AboutScreen() {
  const { t } = useTranslation();

  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t("settings.about.title") }} />
      <View style={styles.brand}>
        <AppLogo />
        <Text color="textSecondary" align="center">
          {t("settings.about.description")}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {t("settings.version", { version: Constants.expoConfig?.version ?? "" })}
        </Text>
      </View>
      <ListSection>
        <LegalPageRow page="terms" />
        <LegalPageRow page="privacy" />
        <ListRow
          icon="info"
          title={t("settings.licenses.title")}
          onPress={() => router.push("/settings/licenses")}
        />
      </ListSection>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: spacing.sm, padding: spacing.lg },
});
