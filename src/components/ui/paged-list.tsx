import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import type { PagedQuery } from "@/hooks/use-paged-query";
import { useScrollBottomPadding } from "@/hooks/use-scroll-bottom-padding";

import { Button } from "./button";
import { QueryFallback } from "./query-state";
import { SkeletonRows } from "./skeleton";
import { Spinner } from "./spinner";
import { Text } from "./text";

/** A shorter list visibly ends by itself. */
const MIN_ITEM_COUNT_FOR_END_MARKER = 10;

/** The result of `usePagedQuery`. A list without pages supplies only the required fields. */
export type ListQuery = Pick<PagedQuery<unknown>, "isPending" | "error" | "retry"> &
  Partial<Omit<PagedQuery<unknown>, "items">>;

type PageFooterProps = { query: ListQuery; endText?: string | null };

/** The next page's spinner, its error with Retry, or `endText` after the last page. */
export function PageFooter({ query, endText }: PageFooterProps) {
  const { t } = useTranslation();

  if (query.isFetchNextPageError && !query.isFetchingNextPage) {
    return (
      <View style={styles.footer}>
        <Text variant="caption" color="textSecondary" align="center">
          {t("ui.nextPageError")}
        </Text>
        <Button variant="tonal" size="small" label={t("common.retry")} onPress={query.retry} />
      </View>
    );
  }
  if (query.hasNextPage) {
    return <View style={styles.footer}>{query.isFetchingNextPage && <Spinner />}</View>;
  }
  if (!endText) return null;
  return (
    <View style={styles.footer}>
      <Text variant="caption" color="textSecondary" align="center">
        {endText}
      </Text>
    </View>
  );
}

export type PagedListProps<Item> = Omit<FlashListProps<Item>, "ListEmptyComponent"> & {
  ref?: Ref<FlashListRef<Item>>;
  query: ListQuery;
  /** The rows: `query.items`, or those with pending operations applied. */
  data: readonly Item[];
  empty: ReactElement | null;
  skeleton?: ReactElement;
  /** Replaces the default end-of-list text; null removes it. */
  endText?: string | null;
};

/** A FlashList with pull to refresh, paging, and the loading, empty, error and offline states. */
export function PagedList<Item>({
  query,
  empty,
  skeleton,
  endText,
  contentContainerStyle,
  ...props
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const paddingBottom = useScrollBottomPadding();
  const itemCount = props.data.length;
  const defaultEndText = itemCount >= MIN_ITEM_COUNT_FOR_END_MARKER ? t("ui.endOfList") : null;

  const placeholder =
    query.isPending || query.error ? (
      <QueryFallback
        error={query.error}
        isPaused={query.isPaused}
        onRetry={query.retry}
        skeleton={skeleton ?? <SkeletonRows />}
      />
    ) : (
      empty
    );

  return (
    <FlashList
      contentInsetAdjustmentBehavior="automatic"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={query.loadMore}
      onEndReachedThreshold={1.5}
      onRefresh={query.refreshList}
      refreshing={query.isRefreshing ?? false}
      ListEmptyComponent={placeholder}
      ListFooterComponent={
        itemCount > 0 ? (
          <PageFooter query={query} endText={endText === undefined ? defaultEndText : endText} />
        ) : null
      }
      {...props}
      contentContainerStyle={[{ paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: 60,
    padding: spacing.lg,
  },
});
