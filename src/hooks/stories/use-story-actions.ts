import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/api/client";
import { storyKeys } from "@/api/query-keys/stories";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useConfirm } from "@/hooks/use-confirm";
import { useErrorMessage } from "@/hooks/use-error-message";
import {
  isFrameSeen,
  markFrameSeen,
  removeStories,
  type StoryFrame,
  type StoryGroup,
} from "@/state/story-groups";
import { showToast } from "@/state/toast";

function useUpdateStoryGroups() {
  const { queryClient } = useUserSession();
  return (update: (groups: StoryGroup[]) => StoryGroup[]) => {
    queryClient.setQueryData<StoryGroup[]>(storyKeys.all, (groups) => groups && update(groups));
  };
}

export function useRecordFrameView(): (frame: StoryFrame) => void {
  const { api } = useUserSession();
  const updateStoryGroups = useUpdateStoryGroups();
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
    updateStoryGroups((groups) => markFrameSeen(groups, frame));
    mutate(frame);
  };
}

export function useDeleteStory(onDeleted: () => void): (storyId: string) => Promise<void> {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const updateStoryGroups = useUpdateStoryGroups();
  const { mutate } = useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(api.DELETE("/posts/{id}", { params: { path: { id } } })),
    onSuccess(_result, id) {
      updateStoryGroups((groups) => removeStories(groups, (story) => story.id === id));
      onDeleted();
    },
    onError: (error) => showToast(getErrorMessage(error), { tone: "error" }),
  });

  return async (storyId) => {
    const isConfirmed = await confirm({
      title: t("stories.deleteTitle"),
      message: t("stories.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) mutate(storyId);
  };
}
