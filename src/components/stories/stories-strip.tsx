import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { radii, spacing } from "@/constants/theme";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useStoryGroups } from "@/hooks/stories/use-story-groups";
import { isGroupSeen, sortUnseenFirst, type StoryGroup } from "@/state/story-groups";

import { OwnStoryBubble } from "./own-story-bubble";
import { BUBBLE_SIZE, StoryBubble } from "./story-bubble";

const SKELETON_COUNT = 5;

function KeeperStoryBubble({ group }: { group: StoryGroup }) {
  const { t } = useTranslation();
  const { author } = group;
  const isSeen = isGroupSeen(group);

  return (
    <StoryBubble
      user={author}
      ring={isSeen ? "seen" : "unseen"}
      caption={author.handle}
      label={t(isSeen ? "stories.seenLabel" : "stories.unseenLabel", { handle: author.handle })}
      onPress={() => router.push(`/stories/${author.id}`)}
    />
  );
}

function StripSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <Skeleton key={index} width={BUBBLE_SIZE} height={BUBBLE_SIZE} radius={radii.pill} />
      ))}
    </SkeletonGroup>
  );
}

export function StoriesStrip() {
  const { userId } = useUserSession();
  const { data: groups = [], isLoading } = useStoryGroups();

  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      data={sortUnseenFirst(groups.filter(({ author }) => author.id !== userId))}
      keyExtractor={({ author }) => author.id}
      renderItem={({ item }) => <KeeperStoryBubble group={item} />}
      ListHeaderComponent={
        <OwnStoryBubble group={groups.find(({ author }) => author.id === userId)} />
      }
      ListEmptyComponent={isLoading ? <StripSkeleton /> : undefined}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  skeleton: { flexDirection: "row", gap: spacing.sm },
});
