import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { isNotFoundError } from "@/api/api-error";
import type { Schemas } from "@/api/types";
import { PostThumbnail } from "@/components/posts/post-grid";
import { NotFoundState } from "@/components/ui/error-state";
import { OfflineBar } from "@/components/ui/offline-bar";
import { PagedList } from "@/components/ui/paged-list";
import { QueryFallback } from "@/components/ui/query-state";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { screenPadding, spacing } from "@/constants/theme";
import { useProfile } from "@/hooks/keepers/use-profile";
import { usePublicGeckos } from "@/hooks/keepers/use-public-geckos";
import { useUserPosts } from "@/hooks/posts/use-post-lists";

import { GeckoGridCell, GeckoGridSkeleton, useGeckoColumnCount } from "./gecko-grid-cell";
import { ProfileEmptyState, type ProfileTab } from "./profile-empty-state";
import { ProfileHeader, ProfileHeaderSkeleton } from "./profile-header";

const POST_COLUMN_COUNT = 3;

type KeeperProfileProps = {
  /** A user id, or "@" and a handle. */
  reference: string;
  /** Shown between the profile's buttons and its tabs, with the screen's side padding. */
  header?: ReactNode;
  /** The height of a cover that extends under a transparent navigation bar. */
  coverHeight?: number;
  onScroll?: ScrollViewProps["onScroll"];
};

export function KeeperProfile({ reference, header, coverHeight, onScroll }: KeeperProfileProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const geckoColumnCount = useGeckoColumnCount();
  const [tab, setTab] = useState<ProfileTab>("geckos");
  const profileQuery = useProfile(reference);
  const profile = isNotFoundError(profileQuery.error) ? undefined : profileQuery.data;
  // With an id in hand, the geckos load beside the profile and not after it.
  const userId = profile?.id ?? reference;
  const hasUserId = !userId.startsWith("@");
  const geckoQuery = usePublicGeckos(userId, { enabled: hasUserId });
  const postQuery = useUserPosts(userId, { enabled: hasUserId && tab === "posts" });
  const query = tab === "geckos" ? geckoQuery : postQuery;

  const fallback = (
    <View style={profileQuery.isLoading ? null : { paddingTop: coverHeight }}>
      <QueryFallback
        error={profileQuery.error}
        isPaused={profileQuery.isPaused}
        onRetry={profileQuery.refetch}
        skeleton={<ProfileHeaderSkeleton coverHeight={coverHeight} />}
        notFound={
          <NotFoundState
            title={t("keepers.profile.notFoundTitle")}
            message={t("keepers.profile.notFoundMessage")}
          />
        }
      />
    </View>
  );

  const listHeader = (
    <>
      {profile ? (
        <ProfileHeader
          profile={profile}
          coverHeight={coverHeight}
          onShowGeckos={() => setTab("geckos")}
        />
      ) : (
        fallback
      )}
      {profile && <OfflineBar style={styles.offlineBar} />}
      <View style={styles.controls}>
        {header}
        {profile && (
          <SegmentedControl<ProfileTab>
            label={t("keepers.profile.tabs")}
            options={[
              { value: "geckos", label: t("keepers.profile.geckosTab") },
              { value: "posts", label: t("keepers.profile.postsTab") },
            ]}
            value={tab}
            onChange={setTab}
          />
        )}
      </View>
    </>
  );

  return (
    <PagedList<Schemas["GeckoSummary"] | Schemas["Post"]>
      query={profile ? query : { isPending: false, error: null, retry: query.retry }}
      data={profile ? query.items : []}
      numColumns={tab === "geckos" ? geckoColumnCount : POST_COLUMN_COUNT}
      keyExtractor={(item) => item.id}
      getItemType={() => tab}
      renderItem={({ item, index }) =>
        "idCode" in item ? (
          <GeckoGridCell gecko={item} index={index} />
        ) : (
          <PostThumbnail post={item} style={getPostCellOffset(index)} />
        )
      }
      ListHeaderComponent={listHeader}
      empty={profile ? <ProfileEmptyState profile={profile} tab={tab} /> : null}
      skeleton={<GeckoGridSkeleton />}
      maintainVisibleContentPosition={{ disabled: true }}
      onRefresh={() => {
        void profileQuery.refetch();
        if (profile) void query.refreshList();
      }}
      onScroll={onScroll}
      {...(coverHeight !== undefined && {
        contentInsetAdjustmentBehavior: "never",
        contentContainerStyle: { paddingBottom: bottom + spacing.xl },
      })}
    />
  );
}

/** Shifts three equal columns so that together they leave the screen's side padding. */
function getPostCellOffset(index: number) {
  const inset = screenPadding - 2;
  const column = index % POST_COLUMN_COUNT;
  return {
    marginLeft: (inset * (POST_COLUMN_COUNT - 2 * column)) / POST_COLUMN_COUNT,
    marginRight: (inset * (2 * column + 2 - POST_COLUMN_COUNT)) / POST_COLUMN_COUNT,
  };
}

const styles = StyleSheet.create({
  offlineBar: { marginTop: spacing.md },
  controls: { gap: spacing.lg, paddingHorizontal: screenPadding, paddingVertical: 14 },
});
