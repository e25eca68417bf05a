import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { minTouchTarget, spacing } from "@/constants/theme";
import { usePostActions } from "@/hooks/posts/use-post-actions";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useFormatters } from "@/hooks/use-formatters";

type PostActionBarProps = { post: Schemas["Post"]; onComment: () => void };

export function PostActionBar({ post, onComment }: PostActionBarProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const isReadOnly = useIsReadOnly();
  const { setLiked, setSaved, sharePost } = usePostActions(post);
  const { isLiked, isSaved, likeCount, commentCount } = post;

  return (
    <View style={styles.bar}>
      <IconButton
        icon={isLiked ? "heartFilled" : "heart"}
        iconSize={24}
        color={isLiked ? "highlight" : "text"}
        label={t(isLiked ? "posts.unlike" : "posts.like")}
        isDisabled={isReadOnly}
        onPress={() => setLiked(!isLiked)}
      />
      {likeCount > 0 && (
        <Pressable
          aria-label={t("posts.likeCount", { count: likeCount })}
          accessibilityHint={t("posts.showLikers")}
          hitSlop={{ right: 10 }}
          style={styles.likeCount}
          onPress={() => router.push(`/posts/${post.id}/likes`)}
        >
          <Text variant="label" weight="semibold" color={isLiked ? "highlightText" : "text"}>
            {formatCount(likeCount)}
          </Text>
        </Pressable>
      )}
      <Pressable
        aria-label={t("posts.commentCount", { count: commentCount })}
        style={styles.commentButton}
        onPress={onComment}
      >
        <Icon name="comment" />
        {commentCount > 0 && (
          <Text variant="label" weight="semibold">
            {formatCount(commentCount)}
          </Text>
        )}
      </Pressable>
      <IconButton icon="send" label={t("posts.share")} onPress={sharePost} />
      <IconButton
        icon={isSaved ? "bookmarkFilled" : "bookmark"}
        iconSize={24}
        color={isSaved ? "accent" : "text"}
        label={t(isSaved ? "posts.unsave" : "posts.save")}
        isDisabled={isReadOnly}
        style={styles.saveButton}
        onPress={() => setSaved(!isSaved)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The icons, not their touch targets, line up with the text.
  bar: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", marginHorizontal: -11 },
  likeCount: {
    justifyContent: "center",
    minWidth: 34,
    minHeight: minTouchTarget,
    marginLeft: -spacing.xs,
    paddingRight: spacing.sm,
  },
  commentButton: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 7,
    minWidth: minTouchTarget,
    minHeight: minTouchTarget,
    paddingHorizontal: spacing.sm,
  },
  saveButton: { marginLeft: "auto" },
});
