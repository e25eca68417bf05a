import { Stack } from "expo-router/stack";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { HeaderAction } from "@/components/ui/header-buttons";
import { OfflineBar } from "@/components/ui/offline-bar";
import { PagedList } from "@/components/ui/paged-list";
import { SectionTitle } from "@/components/ui/section";
import { screenPadding, spacing } from "@/constants/theme";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useAllQueueItems } from "@/hooks/offline-queue/use-queue-items";
import { hideToast } from "@/state/toast";

import { OutboxItemCard } from "./outbox-item-card";

const SECTIONS = ["failed", "rejected", "pending"] as const;
const LOCAL_QUERY = { isPending: false, error: null, retry: () => undefined };

export function OutboxScreen() {
  const { t } = useTranslation();
  const { retryItem } = useOfflineQueue();
  const items = useAllQueueItems();
  const failedItems = items.filter(({ status }) => status === "failed");
  const rows = SECTIONS.flatMap((section) => {
    const sectionItems = items.filter(({ status }) => status === section);
    return sectionItems.length > 0 ? [section, ...sectionItems] : [];
  });

  // The toast of a refusal would cover the row that gives the same reason.
  const rejectedCount = items.filter(({ status }) => status === "rejected").length;
  useEffect(() => {
    if (rejectedCount > 0) hideToast();
  }, [rejectedCount]);

  return (
    <>
      <PagedList
        query={LOCAL_QUERY}
        data={rows}
        keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item: row }) =>
          typeof row === "string" ? (
            <SectionTitle style={styles.sectionTitle}>{t(`queue.sections.${row}`)}</SectionTitle>
          ) : (
            <OutboxItemCard item={row} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<OfflineBar />}
        empty={
          <EmptyState
            icon="checkCircle"
            title={t("queue.emptyTitle")}
            message={t("queue.emptyMessage")}
          />
        }
        endText={null}
      />
      <Stack.Screen
        options={{
          title: t("queue.title"),
          headerRight: () =>
            failedItems.length > 1 && (
              <HeaderAction
                label={t("queue.retryAll")}
                onPress={() => failedItems.forEach(({ id }) => retryItem(id))}
              />
            ),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sectionTitle: {
    marginHorizontal: screenPadding,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
