import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useForm, useFormState } from "react-hook-form";

import { ApiError } from "@/api/api-error";
import { unwrapResponse } from "@/api/client";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useRejectedOperation } from "@/hooks/offline-queue/use-queue-items";
import { useCurrentUser } from "@/hooks/session/use-current-user";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useErrorMessage } from "@/hooks/use-error-message";
import { storeOwnProfile } from "@/state/profile-cache";
import { showToast } from "@/state/toast";
import { playHaptic } from "@/utils/haptics";

import {
  createProfileFormValues,
  getProfileEdit,
  normalizeHandle,
  type ProfileFormValues,
} from "./profile-form-values";
import { usePendingProfileEdit } from "./use-pending-profile-edit";

const TEXT_FIELDS = ["displayName", "handle", "bio"] as const;

/** The form behind Profile setup and Edit profile. `draftId` names a refused edit in the Outbox. */
export function useProfileForm(draftId?: string) {
  const { api, queryClient } = useUserSession();
  const { photoUploader, enqueueAndWait, discardItem } = useOfflineQueue();
  const getErrorMessage = useErrorMessage();
  const user = useCurrentUser();
  const pendingEdit = usePendingProfileEdit();
  const draft = useRejectedOperation(draftId, "updateProfile");
  const [originalValues] = useState({ ...createProfileFormValues(user), ...pendingEdit });
  const { control, handleSubmit, setError } = useForm<ProfileFormValues>({
    defaultValues: { ...originalValues, ...draft?.operation.payload },
    mode: "onChange",
  });
  const { isDirty, isSubmitting } = useFormState({ control });

  /** Not queued: the rest of the app opens only once the server has accepted the handle. */
  async function completeSetup(values: ProfileFormValues) {
    const { avatar, ...changes } = getProfileEdit(originalValues, values);
    const body = {
      ...changes,
      handle: normalizeHandle(values.handle),
      displayName: values.displayName,
      avatarKey: avatar && (await photoUploader.uploadPhoto(avatar)),
      hasAcceptedTerms: true as const,
    };
    storeOwnProfile(queryClient, await unwrapResponse(api.POST("/me/setup", { body })));
  }

  async function enqueueEdit(values: ProfileFormValues) {
    const payload = getProfileEdit(originalValues, values);
    if (Object.keys(payload).length > 0) {
      const outcome = await enqueueAndWait({ type: "updateProfile", payload });
      if (outcome.status === "rejected") throw outcome.error;
    }
    if (draft) discardItem(draft.id);
  }

  function showError(error: Error) {
    const fieldError = error instanceof ApiError ? error.fieldErrors[0] : undefined;
    const field = TEXT_FIELDS.find((name) => name === fieldError?.field);
    if (field) setError(field, { message: getErrorMessage(fieldError) }, { shouldFocus: true });
    else showToast(getErrorMessage(error), { tone: "error" });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: user.hasCompletedSetup ? enqueueEdit : completeSetup,
    onError: showError,
    onSuccess: () => playHaptic("success"),
  });

  return {
    control,
    isDirty,
    isSaving: isSubmitting || isPending,
    saveProfile: (onSuccess?: () => void) =>
      handleSubmit((values) => mutate(values, { onSuccess }))(),
  };
}
