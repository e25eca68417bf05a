import { Stack } from "expo-router/stack";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SuggestedKeepers } from "@/components/keepers/suggested-keepers";
import { PendingRequests } from "@/components/lineage/pending-requests";
import { EmptyState } from "@/components/ui/empty-state";
import { OfflineBar } from "@/components/ui/offline-bar";
import { PagedList } from "@/components/ui/paged-list";
import { SectionTitle } from "@/components/ui/section";
import { screenPadding, spacing } from "@/constants/theme";
import { useActivityList } from "@/hooks/activity/use-activity-list";
import { insertPeriodHeadings } from "@/utils/activity/activity-periods";

import { ActivityRow } from "./activity-row";

function ActivityHeader() {
  return (
    <View style={styles.requests}>
      <PendingRequests />
    </View>
  );
}

function EmptyActivity() {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="bell"
        title={t("activity.emptyTitle")}
        message={t("activity.emptyMessage")}
      />
      <SuggestedKeepers />
    </>
  );
}

export function ActivityScreen() {
  const { t } = useTranslation();
  const query = useActivityList();
  const [openedAt] = useState(() => new Date());

  return (
    <>
      <Stack.Screen options={{ title: t("activity.title") }} />
      <OfflineBar />
      <PagedList
        query={query}
        data={insertPeriodHeadings(query.items, openedAt)}
        keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item: row }) =>
          typeof row === "string" ? (
            <SectionTitle style={styles.period}>{t(`activity.periods.${row}`)}</SectionTitle>
          ) : (
            <ActivityRow item={row} />
          )
        }
        ListHeaderComponent={ActivityHeader}
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: 80 }}
        endText={query.items.length >= 10 ? t("activity.endOfList") : null}
        empty={<EmptyActivity />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  requests: { paddingHorizontal: screenPadding, paddingTop: spacing.xs },
  period: { marginHorizontal: screenPadding, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
