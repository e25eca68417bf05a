import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { usePendingOperations } from "@/hooks/offline-queue/use-queue-items";
import { useCurrentUser } from "@/hooks/session/use-current-user";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useIsOnline } from "@/hooks/use-is-online";
import { createStyles } from "@/hooks/use-theme";
import { isGroupSeen, type StoryGroup } from "@/state/story-groups";

import { BUBBLE_SIZE, StoryBubble } from "./story-bubble";

const ADD_BUTTON_SIZE = 26;

function openStoryComposer() {
  router.push({ pathname: "/compose", params: { kind: "story" } });
}

export function OwnStoryBubble({ group }: { group: StoryGroup | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useCurrentUser();
  const isReadOnly = useIsReadOnly();
  const pendingStatus = t(useIsOnline() ? "stories.sending" : "stories.waiting");
  const unsentStories = usePendingOperations("createPost").filter(
    ({ operation }) => operation.payload.kind === "story",
  );

  function getBubbleProps() {
    const caption = t("stories.yourStory");
    if (unsentStories.length > 0) {
      const hasFailed = unsentStories.some(({ status }) => status === "failed");
      const status = hasFailed ? t("common.notSent") : pendingStatus;
      return {
        ring: hasFailed ? "failed" : "pending",
        caption: status,
        label: `${caption}, ${status}`,
        onPress: () => router.push("/outbox"),
      } as const;
    }
    if (!group) return { ring: "none", caption, onPress: openStoryComposer } as const;
    return {
      ring: isGroupSeen(group) ? "seen" : "unseen",
      caption,
      onPress: () => router.push(`/stories/${user.id}`),
    } as const;
  }

  if (isReadOnly && !group) return null;
  return (
    <View>
      <StoryBubble user={user} {...getBubbleProps()} />
      {!isReadOnly && (
        <IconButton
          variant="primary"
          icon="add"
          label={t("stories.add")}
          size={ADD_BUTTON_SIZE}
          onPress={openStoryComposer}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  addButton: {
    position: "absolute",
    top: BUBBLE_SIZE - ADD_BUTTON_SIZE,
    left: "50%",
    marginLeft: BUBBLE_SIZE / 2 - ADD_BUTTON_SIZE,
    borderWidth: 2,
    borderColor: colors.background,
  },
}));
