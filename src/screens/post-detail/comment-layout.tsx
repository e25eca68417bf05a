import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { minTouchTarget, screenPadding, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

const AVATAR_SIZE = 34;
const REPLY_AVATAR_SIZE = 26;
const AVATAR_GAP = 10;
const BYLINE_HEIGHT = 18;

/** Where a reply's text starts. */
export const REPLY_TEXT_INSET = screenPadding + AVATAR_SIZE + REPLY_AVATAR_SIZE + 2 * AVATAR_GAP;

type CommentLayoutProps = {
  author: Schemas["UserSummary"];
  isByPostAuthor: boolean;
  isReply: boolean;
  isHighlighted?: boolean;
  /** The time, after the handle. */
  detail: string;
  trailing?: ReactNode;
  children: ReactNode;
};

export function CommentLayout(props: CommentLayoutProps) {
  const { author, isByPostAuthor, isReply, isHighlighted, detail, trailing, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const avatarSize = isReply ? REPLY_AVATAR_SIZE : AVATAR_SIZE;
  const openProfile = () => router.push(`/keepers/${author.id}`);

  return (
    <View
      role="article"
      style={[styles.row, isReply && styles.reply, isHighlighted && styles.highlighted]}
    >
      {/* Screen readers get the same action from the byline. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        hitSlop={(minTouchTarget - avatarSize) / 2}
        onPress={openProfile}
      >
        <Avatar user={author} size={avatarSize} />
      </Pressable>
      <View style={styles.body}>
        <Pressable
          accessibilityHint={t("keepers.openProfile")}
          hitSlop={(minTouchTarget - BYLINE_HEIGHT) / 2}
          style={styles.byline}
          onPress={openProfile}
        >
          <Text variant="label" weight="semibold" style={styles.handle}>
            {author.handle}
          </Text>
          {isByPostAuthor && <Badge label={t("comments.author")} />}
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </Pressable>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingLeft: screenPadding,
    paddingRight: isLargeText ? spacing.md : spacing.xs,
    paddingTop: spacing.sm,
  },
  reply: { paddingLeft: screenPadding + (isLargeText ? AVATAR_SIZE : AVATAR_SIZE + AVATAR_GAP) },
  highlighted: { backgroundColor: colors.highlightSurface },
  body: { flex: 1, gap: 2, marginLeft: AVATAR_GAP },
  byline: {
    alignSelf: "flex-start",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    minHeight: BYLINE_HEIGHT,
  },
  handle: { flexShrink: 1 },
}));
