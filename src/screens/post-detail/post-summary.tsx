import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { FollowButton } from "@/components/keepers/follow-button";
import { PostActionBar } from "@/components/posts/post-action-bar";
import { PostAuthor } from "@/components/posts/post-author";
import { PostEditStatus } from "@/components/posts/post-edit-status";
import { PostPhotos } from "@/components/posts/post-photos";
import { PostTags } from "@/components/posts/post-tags";
import { RichText } from "@/components/posts/rich-text";
import { ModerationBadge } from "@/components/safety/moderation-badge";
import { radii, screenPadding, spacing } from "@/constants/theme";
import { usePostWithChanges } from "@/hooks/posts/use-pending-changes";
import { useFormatters } from "@/hooks/use-formatters";
import { useRelativeTime } from "@/hooks/use-relative-time";
import { createStyles } from "@/hooks/use-theme";

type PostSummaryProps = { post: Schemas["Post"]; onComment: () => void };

/** The post above its comments. */
export function PostSummary({ post: cachedPost, onComment }: PostSummaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const post = usePostWithChanges(cachedPost);
  const { formatCountry } = useFormatters();
  const time = useRelativeTime(post.createdAt);
  const { author } = post;
  // The button stays after a tap on Follow, so that the tap can be undone.
  const [wasFollowing] = useState(author.isFollowing);

  return (
    <View style={styles.summary}>
      <PostAuthor
        author={author}
        details={[
          author.country && formatCountry(author.country),
          time,
          post.editedAt && t("posts.edited"),
        ]}
        trailing={!(wasFollowing && author.isFollowing) && <FollowButton keeper={author} />}
      />
      <PostPhotos post={post} style={styles.photos} />
      <ModerationBadge state={post} />
      {post.text !== "" && <RichText text={post.text} mentions={post.mentions} />}
      <PostTags geckos={post.geckos} />
      <PostEditStatus postId={post.id} />
      <View style={styles.actions}>
        <PostActionBar post={post} onComment={onComment} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: {
    gap: 10,
    marginBottom: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: screenPadding,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  photos: { borderRadius: radii.card },
  actions: { marginTop: -spacing.sm },
}));
