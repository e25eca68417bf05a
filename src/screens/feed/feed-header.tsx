import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StoriesStrip } from "@/components/stories/stories-strip";
import { Card } from "@/components/ui/card";
import { HeaderButton, HeaderButtons } from "@/components/ui/header-buttons";
import { ListRow } from "@/components/ui/list-row";
import { OfflineBar } from "@/components/ui/offline-bar";
import { ReadOnlyNotice } from "@/components/ui/read-only-notice";
import { spacing } from "@/constants/theme";
import { useUnreadActivityCount } from "@/hooks/activity/use-unread-activity-count";
import { useStalledItemCount } from "@/hooks/offline-queue/use-queue-items";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";

export function FeedHeaderButtons() {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const unreadCount = useUnreadActivityCount();

  return (
    <HeaderButtons>
      {!isReadOnly && (
        <HeaderButton
          icon="add"
          label={t("feed.newPost")}
          onPress={() => router.push("/compose")}
        />
      )}
      <HeaderButton
        icon="bell"
        hasBadge={unreadCount > 0}
        label={
          unreadCount > 0 ? t("feed.unreadActivity", { count: unreadCount }) : t("feed.activity")
        }
        onPress={() => router.push("/activity")}
      />
    </HeaderButtons>
  );
}

export function FeedListHeader() {
  const { t } = useTranslation();
  const stalledItemCount = useStalledItemCount();

  return (
    <View style={styles.header}>
      <OfflineBar />
      <ReadOnlyNotice style={styles.inset} />
      <StoriesStrip />
      {stalledItemCount > 0 && (
        <Card isPadded={false} style={styles.inset}>
          <ListRow
            icon="outbox"
            isDestructive
            hasChevron
            title={t("queue.attentionCount", { count: stalledItemCount })}
            onPress={() => router.push("/outbox")}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  inset: { marginHorizontal: spacing.md },
});
