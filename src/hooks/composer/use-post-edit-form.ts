import { useMutation } from "@tanstack/react-query";
import { useForm, useWatch } from "react-hook-form";

import { unwrapResponse } from "@/api/client";
import { LIMITS } from "@/api/limits";
import type { Schemas } from "@/api/types";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import { storePost } from "@/state/posts/post-cache";
import { playHaptic } from "@/utils/haptics";
import { isTooLong } from "@/utils/posts/text-limit";

export function usePostEditForm(post: Schemas["Post"]) {
  const { api, queryClient } = useUserSession();
  const { control, setValue, formState } = useForm({
    defaultValues: {
      text: post.text,
      photoDescriptions: post.photos.map(({ description }) => description),
    },
  });
  const [text, photoDescriptions] = useWatch({ control, name: ["text", "photoDescriptions"] });
  const { closeScreen } = useDiscardConfirmation(formState.isDirty);

  const mutation = useMutation({
    mutationFn: (body: Schemas["UpdatePost"]) =>
      unwrapResponse(api.PATCH("/posts/{id}", { params: { path: { id: post.id } }, body })),
    onSuccess: (updatedPost) => storePost(queryClient, updatedPost),
  });

  function savePost() {
    if (!formState.isDirty) return closeScreen();
    const { dirtyFields } = formState;
    const changes = {
      text: dirtyFields.text ? text : undefined,
      photoDescriptions: dirtyFields.photoDescriptions ? photoDescriptions : undefined,
    };
    mutation.mutate(changes, {
      onSuccess() {
        playHaptic("success");
        closeScreen();
      },
    });
  }

  return {
    text,
    photoDescriptions,
    setText: (value: string) => setValue("text", value, { shouldDirty: true }),
    setDescription: (index: number, value: string) =>
      setValue(`photoDescriptions.${index}`, value, { shouldDirty: true }),
    isValid:
      !isTooLong(text, LIMITS.postTextMaxLength) &&
      !photoDescriptions.some((description) =>
        isTooLong(description, LIMITS.photoDescriptionMaxLength),
      ),
    isSaving: mutation.isPending,
    saveError: mutation.error,
    savePost,
  };
}
