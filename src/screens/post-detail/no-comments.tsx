import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";

/** Smaller than an `EmptyState`, so that it fits between a post's photo and the input. */
export function NoComments() {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Text variant="headline" align="center">
        {t("comments.emptyTitle")}
      </Text>
      <Text color="textSecondary" align="center">
        {t("comments.emptyMessage")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs, padding: spacing.xl } });
