import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { LIMITS } from "@/api/limits";
import type { Schemas } from "@/api/types";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useRejectedOperation } from "@/hooks/offline-queue/use-queue-items";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import { useSingleFlight } from "@/hooks/use-single-flight";
import { playHaptic } from "@/utils/haptics";
import { pickChangedFields } from "@/utils/pick-changed-fields";
import { isTooLong } from "@/utils/posts/text-limit";

/** `draftId` names the queue item of a refused edit to correct. */
export function usePostEditForm(post: Schemas["Post"], draftId: string | undefined) {
  const { enqueueAndWait, discardItem } = useOfflineQueue();
  const rejectedItem = useRejectedOperation(draftId, "updatePost");
  const [savedValues] = useState({
    text: post.text,
    photoDescriptions: post.photos.map(({ description }) => description),
  });
  const { control, setValue, formState } = useForm({
    defaultValues: { ...savedValues, ...rejectedItem?.operation.payload.changes },
  });
  const [text, photoDescriptions] = useWatch({ control, name: ["text", "photoDescriptions"] });
  const { closeScreen } = useDiscardConfirmation(formState.isDirty);
  const [isSaving, setIsSaving] = useState(false);
  const [rejectionReason, setRejectionReason] = useState(rejectedItem?.rejectionReason);

  const savePost = useSingleFlight(async () => {
    const changes = pickChangedFields(savedValues, { text: text.trim(), photoDescriptions });
    if (Object.keys(changes).length > 0) {
      setIsSaving(true);
      const payload = { postId: post.id, changes };
      const outcome = await enqueueAndWait({ type: "updatePost", payload });
      setIsSaving(false);
      if (outcome.status === "rejected") return setRejectionReason(outcome.error);
      playHaptic("success");
    }
    if (rejectedItem) discardItem(rejectedItem.id);
    closeScreen();
  });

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
    isSaving,
    rejectionReason,
    savePost,
  };
}
