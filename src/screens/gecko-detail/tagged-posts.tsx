import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PostGrid } from "@/components/posts/post-grid";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { ListSection, Section } from "@/components/ui/section";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { radii, spacing } from "@/constants/theme";
import { useGeckoPosts } from "@/hooks/posts/use-post-lists";

type Posts = ReturnType<typeof useGeckoPosts>;

/** Smaller than the screen-wide states, because the rest of the gecko is readable without posts. */
function PostsFallback({ posts: { isPaused, error, retry } }: { posts: Posts }) {
  const { t } = useTranslation();
  if (isPaused) return <Notice icon="offline" message={t("geckos.detail.postsOffline")} />;
  if (error) {
    return (
      <Notice
        tone="warning"
        message={t("geckos.detail.postsFailed")}
        action={{ label: t("common.retry"), onPress: retry }}
      />
    );
  }
  return (
    <SkeletonGroup style={styles.skeleton}>
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.skeletonCell}>
          <Skeleton aspectRatio={1} radius={radii.small} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function TaggedPosts({ geckoId, canTag }: { geckoId: string; canTag: boolean }) {
  const { t } = useTranslation();
  const posts = useGeckoPosts(geckoId);
  const title = t("geckos.detail.posts");

  if (!posts.firstPage) {
    return (
      <Section title={title}>
        <PostsFallback posts={posts} />
      </Section>
    );
  }
  if (posts.items.length === 0) {
    const openComposer = () => router.push(`/compose?geckoId=${geckoId}`);
    return (
      canTag && (
        <ListSection title={title}>
          <ListRow icon="compose" title={t("geckos.actions.post")} onPress={openComposer} />
        </ListSection>
      )
    );
  }
  return (
    <Section title={title}>
      <PostGrid posts={posts.items} />
      {posts.hasNextPage && (
        <Button
          variant="plain"
          label={t(posts.isFetchNextPageError ? "common.retry" : "geckos.detail.morePosts")}
          isLoading={posts.isFetchingNextPage}
          onPress={posts.isFetchNextPageError ? posts.retry : posts.loadMore}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: "row", gap: spacing.xs },
  skeletonCell: { flex: 1 },
});
