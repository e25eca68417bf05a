import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { spacing } from "@/constants/theme";

type StoryFallbackProps = { onClose: () => void; children?: ReactNode };

/** The viewer without a story to play. Without `children`, it says that the story has ended. */
export function StoryFallback({ onClose, children }: StoryFallbackProps) {
  const { t } = useTranslation();

  return (
    <SafeAreaView style={styles.screen}>
      <IconButton
        icon="close"
        label={t("common.close")}
        onPress={() => onClose()}
        style={styles.close}
      />
      {children ?? (
        <EmptyState
          icon="clock"
          title={t("stories.endedTitle")}
          message={t("stories.endedMessage")}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  close: { alignSelf: "flex-end", margin: spacing.xs },
});
