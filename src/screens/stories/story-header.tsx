import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { useSafetyActions } from "@/components/safety/use-safety-actions";
import { ActionSheet, type ActionSheetItem } from "@/components/ui/action-sheet";
import { Avatar } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/icon-button";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { minTouchTarget, spacing } from "@/constants/theme";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useDeleteStory } from "@/hooks/stories/use-story-actions";
import { useFormatters } from "@/hooks/use-formatters";
import { createStyles } from "@/hooks/use-theme";

type StoryHeaderProps = {
  author: Schemas["UserSummary"];
  story: Schemas["Story"];
  /** The author has no other story, so deleting this one closes the viewer. */
  isOnlyStory: boolean;
  isPaused: boolean;
  onPausedChange: (isPaused: boolean) => void;
  onClose: () => void;
};

export function StoryHeader({
  author,
  story,
  isOnlyStory,
  isPaused,
  onPausedChange,
  onClose,
}: StoryHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeTime } = useFormatters();
  const { userId } = useUserSession();
  const isReadOnly = useIsReadOnly();
  const deleteStory = useDeleteStory();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const safetyItems = useSafetyActions({
    targetType: "post",
    targetId: story.id,
    owner: author,
    onBlocked: onClose,
  });
  const deleteItem: ActionSheetItem = {
    label: t("stories.delete"),
    icon: "delete",
    isDestructive: true,
    isDisabled: isReadOnly,
    onPress: () => void deleteAndContinue(),
  };

  async function deleteAndContinue() {
    const isDeleted = await deleteStory(story.id);
    if (isDeleted && isOnlyStory) onClose();
    else onPausedChange(false);
  }

  // A selected item leaves the story paused, because it opens a dialog or another sheet.
  function openMenu() {
    onPausedChange(true);
    setIsMenuOpen(true);
  }

  return (
    <View style={styles.row}>
      <Pressable
        accessibilityHint={t("stories.openProfile", { handle: author.handle })}
        onPress={() => router.push(`/keepers/${author.id}`)}
        style={styles.author}
      >
        <Avatar user={author} size={32} />
        <View style={styles.names}>
          <Text variant="headline" color="onPhoto" numberOfLines={1}>
            {author.handle}
          </Text>
          <Text variant="caption" color="onPhoto">
            {formatRelativeTime(story.createdAt)}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon={isPaused ? "play" : "pause"}
        color="onPhoto"
        label={t(isPaused ? "stories.play" : "stories.pause")}
        onPress={() => onPausedChange(!isPaused)}
      />
      <IconButton icon="more" color="onPhoto" label={t("common.more")} onPress={openMenu} />
      <IconButton
        icon="close"
        color="onPhoto"
        label={t("common.close")}
        onPress={() => onClose()}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onCancel={() => onPausedChange(false)}
        items={author.id === userId ? [deleteItem] : safetyItems}
      />
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: {
    flexDirection: "row",
    // With large text the author takes a line of its own, below the buttons.
    flexWrap: "wrap-reverse",
    justifyContent: "flex-end",
    alignItems: "center",
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  author: {
    flexGrow: 1,
    flexBasis: isLargeText ? "100%" : 0,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: minTouchTarget,
  },
  names: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
}));
