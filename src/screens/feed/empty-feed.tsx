import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SuggestedKeepers } from "@/components/keepers/suggested-keepers";
import { EmptyState } from "@/components/ui/empty-state";
import { spacing } from "@/constants/theme";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";

export function EmptyFeed() {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();

  return (
    <>
      <EmptyState
        title={t("feed.emptyTitle")}
        action={
          isReadOnly
            ? undefined
            : {
                label: t("feed.emptyAction"),
                icon: "camera",
                onPress: () => router.push("/compose"),
              }
        }
        style={styles.state}
      />
      <SuggestedKeepers />
    </>
  );
}

const styles = StyleSheet.create({ state: { paddingTop: spacing.sm, paddingBottom: spacing.xl } });
