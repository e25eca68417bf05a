import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/api/client";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useConfirm } from "@/hooks/use-confirm";
import { useErrorMessage } from "@/hooks/use-error-message";
import { updateCachedStories } from "@/state/posts/story-cache";
import { isFrameSeen, markFrameSeen, removeStories, type StoryFrame } from "@/state/story-groups";
import { showToast } from "@/state/toast";

export function useRecordFrameView(): (frame: StoryFrame) => void {
  const { api, queryClient } = useUserSession();
  const { mutate } = useMutation({
    // A view made offline is sent on reconnect. A lost one only shows the ring again.
    networkMode: "online",
    mutationFn: ({ story, photoIndex }: StoryFrame) =>
      unwrapResponse(
        api.PUT("/stories/{id}/view", {
          params: { path: { id: story.id } },
          body: { seenPhotoCount: photoIndex + 1 },
        }),
      ),
  });

  return (frame) => {
    if (isFrameSeen(frame)) return;
    updateCachedStories(queryClient, (groups) => markFrameSeen(groups, frame));
    mutate(frame);
  };
}

/** The returned function resolves to true once the story is deleted, and never rejects. */
export function useDeleteStory(): (storyId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { api, queryClient } = useUserSession();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();

  return async (storyId) => {
    const isConfirmed = await confirm({
      title: t("stories.deleteTitle"),
      message: t("stories.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    return unwrapResponse(api.DELETE("/posts/{id}", { params: { path: { id: storyId } } })).then(
      () => {
        updateCachedStories(queryClient, (groups) =>
          removeStories(groups, ({ id }) => id === storyId),
        );
        return true;
      },
      (error: unknown) => {
        showToast(getErrorMessage(error), { tone: "error" });
        return false;
      },
    );
  };
}
