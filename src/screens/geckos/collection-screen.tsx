import { router, Stack } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { GECKO_CARD_ASPECT_RATIO, GeckoCard } from "@/components/geckos/gecko-card";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { HeaderButton, HeaderButtons } from "@/components/ui/header-buttons";
import { Notice } from "@/components/ui/notice";
import { OfflineBar } from "@/components/ui/offline-bar";
import { PagedList } from "@/components/ui/paged-list";
import { ReadOnlyNotice } from "@/components/ui/read-only-notice";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { radii, screenPadding, spacing } from "@/constants/theme";
import { useFilteredCollection } from "@/hooks/geckos/use-filtered-collection";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useIsOnline } from "@/hooks/use-is-online";
import { useTabListScroll } from "@/hooks/use-tab-list-scroll";
import { useTheme } from "@/hooks/use-theme";
import type { OwnGecko } from "@/state/collection/own-gecko";
import { DEFAULT_COLLECTION_FILTER } from "@/utils/geckos/collection-filter";

import { CollectionFilters } from "./collection-filters";

const CELL_PADDING = 5;
const GRID_PADDING = screenPadding - CELL_PADDING;
const MIN_CARD_WIDTH = 180;
const SINGLE_COLUMN_ASPECT_RATIO = 1.1;

const openEditor = () => router.push("/gecko-editor");
const openImport = () => router.push("/import");

function GridSkeleton({ columnCount, aspectRatio }: { columnCount: number; aspectRatio: number }) {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: 6 }, (_, index) => (
        <View key={index} style={{ width: `${100 / columnCount}%`, padding: CELL_PADDING }}>
          <Skeleton aspectRatio={aspectRatio} radius={radii.card} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function CollectionScreen() {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const isOnline = useIsOnline();
  const { isLargeText } = useTheme();
  const { width } = useWindowDimensions();
  const [filter, setFilter] = useState(DEFAULT_COLLECTION_FILTER);
  const [isSearching, setIsSearching] = useState(false);
  const { collection, searchResults, shownGeckos } = useFilteredCollection(filter);
  const { listRef, scrollToTop } = useTabListScroll<OwnGecko>();
  const hasGeckos = collection.geckos.length > 0;
  const columnCount = isLargeText ? 1 : Math.max(2, Math.floor(width / MIN_CARD_WIDTH));
  const aspectRatio = isLargeText ? SINGLE_COLUMN_ASPECT_RATIO : GECKO_CARD_ASPECT_RATIO;

  function toggleSearch() {
    setFilter({ ...filter, query: "" });
    setIsSearching(!isSearching);
    scrollToTop();
  }

  const renderHeaderButtons = () => (
    <HeaderButtons>
      {hasGeckos && (
        <>
          <HeaderButton
            icon="pairing"
            label={t("geckos.actions.pairingCheck")}
            onPress={() => router.push("/pairing")}
          />
          <HeaderButton
            icon={isSearching ? "close" : "search"}
            label={t(isSearching ? "geckos.list.closeSearch" : "common.search")}
            onPress={toggleSearch}
          />
        </>
      )}
      {!isReadOnly && (
        <HeaderButton icon="add" label={t("geckos.editor.newTitle")} onPress={openEditor} />
      )}
    </HeaderButtons>
  );

  const emptyState = hasGeckos ? (
    <EmptyState
      icon="search"
      title={t("geckos.list.noMatchTitle")}
      message={t("geckos.list.noMatchMessage")}
      action={{
        label: t("geckos.list.showAll"),
        onPress: () => setFilter({ ...DEFAULT_COLLECTION_FILTER, sort: filter.sort }),
      }}
    />
  ) : (
    <EmptyState
      title={t("geckos.list.emptyTitle")}
      message={t("geckos.list.emptyMessage")}
      style={!isLargeText && styles.firstGecko}
      {...(!isReadOnly && {
        action: { label: t("geckos.actions.add"), icon: "add", onPress: openEditor },
        secondaryAction: { label: t("geckos.actions.import"), onPress: openImport },
      })}
    />
  );

  return (
    <>
      <PagedList
        ref={listRef}
        query={collection}
        data={shownGeckos}
        numColumns={columnCount}
        keyExtractor={(gecko) => gecko.id}
        renderItem={({ item }) => (
          <GeckoCard gecko={item} aspectRatio={aspectRatio} style={styles.cell} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.grid}
        skeleton={<GridSkeleton columnCount={columnCount} aspectRatio={aspectRatio} />}
        empty={emptyState}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBar style={styles.offlineBar} />
            <ReadOnlyNotice style={styles.notice} />
            {collection.hasSyncFailed && isOnline && (
              <Notice
                tone="warning"
                message={t("geckos.list.syncFailed")}
                action={{ label: t("common.retry"), onPress: collection.retry }}
                style={styles.notice}
              />
            )}
            {hasGeckos && (
              <CollectionFilters
                filter={filter}
                onChange={setFilter}
                searchResults={searchResults}
                isSearching={isSearching}
                canWeigh={!isReadOnly && shownGeckos.length > 0}
              />
            )}
          </View>
        }
        ListFooterComponent={
          shownGeckos.length > 0 ? (
            <View style={styles.footer}>
              <Text variant="caption" color="textSecondary">
                {t("geckos.list.count", { count: shownGeckos.length })}
              </Text>
              {!isReadOnly && (
                <Button variant="plain" label={t("geckos.actions.import")} onPress={openImport} />
              )}
            </View>
          ) : null
        }
      />
      <Stack.Screen options={{ headerRight: renderHeaderButtons }} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: GRID_PADDING },
  cell: { margin: CELL_PADDING },
  header: { marginHorizontal: -GRID_PADDING },
  offlineBar: { marginBottom: spacing.xs },
  notice: { marginHorizontal: screenPadding, marginBottom: spacing.sm },
  firstGecko: { paddingTop: 96 },
  footer: { alignItems: "center", paddingTop: spacing.lg },
  skeleton: { flexDirection: "row", flexWrap: "wrap" },
});
