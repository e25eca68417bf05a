import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { GeckoUnsent } from "@/components/geckos/gecko-unsent";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { QueryFallback } from "@/components/ui/query-state";
import { SectionTitle } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { spacing } from "@/constants/theme";
import { useOffspring } from "@/hooks/lineage/use-lineage-queries";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useUserSession } from "@/hooks/session/use-user-session";

type OffspringTabProps = {
  gecko: Pick<Schemas["Gecko"], "id" | "name" | "sex" | "ownerId">;
};

/** The tab's states and heading. Its rows are `OffspringCell`s of the screen's own list. */
export function OffspringTab({ gecko }: OffspringTabProps) {
  const { t } = useTranslation();
  const isOwn = useUserSession().userId === gecko.ownerId;
  const canAdd = !useIsReadOnly() && isOwn && gecko.sex !== "unsexed";
  const query = useOffspring(gecko.id);
  const params = gecko.sex === "male" ? { sireId: gecko.id } : { damId: gecko.id };
  const addHatchling = {
    label: t("geckos.actions.addHatchling"),
    onPress: () => router.push({ pathname: "/gecko-editor", params }),
  };

  if (!query.firstPage) {
    return (
      <QueryFallback
        error={query.error}
        isPaused={query.isPaused}
        onRetry={query.retry}
        skeleton={<SkeletonRows count={3} />}
        notFound={<GeckoUnsent />}
      />
    );
  }
  if (query.items.length === 0) {
    const ownMessageKey = gecko.sex === "unsexed" ? "unsexedEmptyMessage" : "ownEmptyMessage";
    const messageKey = isOwn ? ownMessageKey : "emptyMessage";
    return (
      <EmptyState
        icon="lineage"
        title={t("lineage.offspring.emptyTitle")}
        message={t(`lineage.offspring.${messageKey}`, { name: gecko.name })}
        action={canAdd ? addHatchling : undefined}
        style={styles.empty}
      />
    );
  }
  const countKey = query.hasNextPage ? "partialCount" : "count";
  return (
    <>
      <View style={styles.heading}>
        <SectionTitle>
          {t(`lineage.offspring.${countKey}`, { count: query.items.length })}
        </SectionTitle>
        {canAdd && <Button {...addHatchling} size="small" variant="tonal" icon="add" />}
      </View>
      {query.isFetchNextPageError && (
        <Notice
          tone="warning"
          message={t("ui.nextPageError")}
          action={{
            label: t("common.retry"),
            isLoading: query.isFetchingNextPage,
            onPress: query.retry,
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: spacing.xl },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
