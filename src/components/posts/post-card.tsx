import { router } from "expo-router";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { ModerationBadge } from "@/components/safety/moderation-badge";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { radii, spacing } from "@/constants/theme";
import { usePostWithChanges } from "@/hooks/posts/use-pending-changes";
import { useRelativeTime } from "@/hooks/use-relative-time";

import { PostActionBar } from "./post-action-bar";
import { PostAuthor } from "./post-author";
import { PostEditStatus } from "./post-edit-status";
import { PostMenu } from "./post-menu";
import { PostPhotos } from "./post-photos";
import { PostTags } from "./post-tags";
import { RichText } from "./rich-text";

type PostCardProps = { post: Schemas["Post"] & { isNearby?: boolean } };

/** A list row with its own outer margins. It renders again only when its own post changes. */
export const PostCard = memo(function PostCard({ post: cachedPost }: PostCardProps) {
  const { t } = useTranslation();
  const post = usePostWithChanges(cachedPost);
  const time = useRelativeTime(post.createdAt);
  // Undefined until the first opening, so that rows in a long list mount no menu.
  const [isMenuOpen, setIsMenuOpen] = useState<boolean>();
  const hasCaption = post.text !== "" || post.geckos.length > 0 || post.hidden;

  return (
    <Card role="article" isPadded={false} style={postCardStyles.card}>
      <PostAuthor
        author={post.author}
        details={[
          post.isNearby && !post.author.isFollowing && t("posts.nearby"),
          time,
          post.editedAt && t("posts.edited"),
        ]}
        trailing={
          <IconButton
            icon="more"
            label={t("posts.options", { name: post.author.displayName })}
            onPress={() => setIsMenuOpen(true)}
          />
        }
        style={postCardStyles.header}
      />
      <PostPhotos post={post} />
      <View style={postCardStyles.actions}>
        <PostActionBar
          post={post}
          onComment={() => router.push(`/posts/${post.id}?section=comments`)}
        />
      </View>
      {hasCaption && (
        <View style={postCardStyles.caption}>
          <ModerationBadge state={post} />
          {post.text !== "" && (
            <RichText
              isFoldable
              suppressHighlighting
              text={post.text}
              mentions={post.mentions}
              onPress={() => router.push(`/posts/${post.id}`)}
            />
          )}
          <PostTags geckos={post.geckos} />
        </View>
      )}
      <PostEditStatus postId={post.id} style={postCardStyles.caption} />
      {isMenuOpen !== undefined && (
        <PostMenu post={post} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      )}
    </Card>
  );
});

export function PostCardSkeleton() {
  return (
    <SkeletonGroup>
      {[0, 1].map((index) => (
        <Card key={index} isPadded={false} style={postCardStyles.card}>
          <View style={styles.skeletonHeader}>
            <Skeleton width={38} height={38} radius={radii.pill} />
            <View style={styles.skeletonLines}>
              <Skeleton width="45%" />
              <Skeleton width="30%" height={10} />
            </View>
          </View>
          <Skeleton aspectRatio={1.15} radius={0} />
          <View style={styles.skeletonCaption}>
            <Skeleton width="90%" />
            <Skeleton width="55%" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export const postCardStyles = StyleSheet.create({
  card: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  header: { paddingLeft: spacing.md, paddingRight: spacing.xs, paddingVertical: 7 },
  actions: { paddingHorizontal: 14 },
  caption: { gap: spacing.sm, paddingHorizontal: 14, paddingBottom: 14 },
});

const styles = StyleSheet.create({
  skeletonHeader: { flexDirection: "row", alignItems: "center", gap: 10, padding: 10 },
  skeletonLines: { flex: 1, gap: spacing.sm },
  skeletonCaption: { gap: 10, padding: spacing.lg },
});
