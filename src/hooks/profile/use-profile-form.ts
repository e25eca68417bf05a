import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useForm, useFormState } from "react-hook-form";

import { ApiError } from "@/api/api-error";
import { unwrapResponse } from "@/api/client";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useCurrentUser } from "@/hooks/session/use-current-user";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useErrorMessage } from "@/hooks/use-error-message";
import { storeOwnProfile } from "@/state/profile-cache";
import { showToast } from "@/state/toast";
import { playHaptic } from "@/utils/haptics";

import {
  createProfileFormValues,
  getProfileChanges,
  normalizeHandle,
  type AvatarValue,
  type ProfileFormValues,
} from "./profile-form-values";

const TEXT_FIELDS = ["displayName", "handle", "bio"] as const;

/** The form behind Profile setup and Edit profile. */
export function useProfileForm() {
  const { api, queryClient } = useUserSession();
  const { photoUploader } = useOfflineQueue();
  const getErrorMessage = useErrorMessage();
  const [originalUser] = useState(useCurrentUser());
  const { control, handleSubmit, setError } = useForm<ProfileFormValues>({
    defaultValues: createProfileFormValues(originalUser),
    mode: "onChange",
  });
  const { isDirty, isSubmitting } = useFormState({ control });

  async function getAvatarKey(avatar: AvatarValue) {
    if (!avatar) return null;
    return "remote" in avatar ? avatar.remote.key : photoUploader.uploadPhoto(avatar.local);
  }

  async function sendProfile(values: ProfileFormValues) {
    const changes = getProfileChanges(originalUser, values, await getAvatarKey(values.avatar));
    if (originalUser.hasCompletedSetup) return unwrapResponse(api.PATCH("/me", { body: changes }));
    const names = { handle: normalizeHandle(values.handle), displayName: values.displayName };
    return unwrapResponse(
      api.POST("/me/setup", { body: { ...changes, ...names, hasAcceptedTerms: true } }),
    );
  }

  function showError(error: Error) {
    const fieldError = error instanceof ApiError ? error.fieldErrors[0] : undefined;
    const field = TEXT_FIELDS.find((name) => name === fieldError?.field);
    if (field) setError(field, { message: getErrorMessage(fieldError) }, { shouldFocus: true });
    else showToast(getErrorMessage(error), { tone: "error" });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: sendProfile,
    onError: showError,
    onSuccess(user) {
      playHaptic("success");
      storeOwnProfile(queryClient, originalUser, user);
    },
  });

  return {
    control,
    isDirty,
    isSaving: isSubmitting || isPending,
    saveProfile: (onSuccess?: () => void) =>
      handleSubmit((values) => mutate(values, { onSuccess }))(),
  };
}
