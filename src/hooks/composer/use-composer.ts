import { onlineManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";

import { LIMITS } from "@/api/limits";
import { useOwnGeckos } from "@/hooks/geckos/use-own-geckos";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useRejectedOperation } from "@/hooks/offline-queue/use-queue-items";
import { useDraft } from "@/hooks/use-draft";
import type { PostContent } from "@/state/offline-queue/operations/posts";
import { playHaptic } from "@/utils/haptics";
import { isTooLong } from "@/utils/posts/text-limit";
import { containsHashtag } from "@/utils/rich-text";

export type ComposerParams = {
  kind?: PostContent["kind"];
  geckoId?: string;
  hashtag?: string;
  /** The queue item of a refused post to correct. */
  draftId?: string;
};

const EMPTY_CONTENT: PostContent = { kind: "post", text: "", photos: [], geckoIds: [] };

/** Adds what the opening screen asked for to the stored draft, and removes nothing. */
function applyParams(
  content: PostContent,
  { kind, geckoId, hashtag }: ComposerParams,
): PostContent {
  const needsHashtag = hashtag && !containsHashtag(content.text, hashtag);
  return {
    ...content,
    kind: kind ?? content.kind,
    text: needsHashtag ? `${content.text} #${hashtag} `.trimStart() : content.text,
    geckoIds: geckoId ? [...new Set([...content.geckoIds, geckoId])] : content.geckoIds,
  };
}

const hasInput = ({ text, photos }: PostContent) => text.trim() !== "" || photos.length > 0;

function findPhotoProblem({ photos }: PostContent): "photoRequired" | "descriptionTooLong" | null {
  if (photos.length === 0) return "photoRequired";
  const hasLongDescription = photos.some(({ description }) =>
    isTooLong(description, LIMITS.photoDescriptionMaxLength),
  );
  return hasLongDescription ? "descriptionTooLong" : null;
}

export function useComposer(params: ComposerParams) {
  const { enqueueOperation, discardItem, photoUploader } = useOfflineQueue();
  const collection = useOwnGeckos();
  const rejectedItem = useRejectedOperation(params.draftId, "createPost");
  const draftKey = params.draftId ?? "post";
  const { draft, setDraft, clearDraft } = useDraft<PostContent | null>(draftKey, null);
  const [content, setContent] = useState(() =>
    applyParams(draft ?? rejectedItem?.operation.payload ?? EMPTY_CONTENT, params),
  );
  const [postId] = useState(() => randomUUID());
  const [hasTriedSharing, setHasTriedSharing] = useState(false);
  const photoProblem = findPhotoProblem(content);

  // Uploading during typing makes Share quick. The queue repeats any upload that fails here.
  useEffect(() => {
    if (!onlineManager.isOnline()) return;
    for (const { local } of content.photos) photoUploader.uploadPhoto(local).catch(() => undefined);
  }, [content.photos, photoUploader]);

  function updateContent(changes: Partial<PostContent>) {
    const nextContent = { ...content, ...changes };
    setContent(nextContent);
    if (hasInput(nextContent)) setDraft(nextContent);
    else clearDraft();
  }

  function discardContent() {
    clearDraft();
    if (params.draftId) discardItem(params.draftId);
  }

  /** Queues the post and returns true, or shows what is missing and returns false. */
  function sharePost() {
    setHasTriedSharing(true);
    if (photoProblem || isTooLong(content.text, LIMITS.postTextMaxLength)) {
      playHaptic("error");
      return false;
    }
    // A gecko can leave the collection while a draft tags it.
    const isCollectionKnown = !collection.isPending && !collection.error;
    const geckoIds = content.geckoIds.filter(
      (geckoId) => !isCollectionKnown || collection.geckos.some(({ id }) => id === geckoId),
    );
    enqueueOperation({
      type: "createPost",
      payload: { ...content, id: postId, text: content.text.trim(), geckoIds },
    });
    discardContent();
    playHaptic("success");
    return true;
  }

  return {
    draftKey,
    content,
    updateContent,
    discardContent,
    sharePost,
    hasDraft: draft !== null,
    photoProblem: hasTriedSharing ? photoProblem : null,
    rejectionReason: rejectedItem?.rejectionReason,
  };
}
