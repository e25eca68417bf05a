import { LIMITS } from "@/api/limits";
import type { Schemas } from "@/api/types";
import { usePhotoPicker } from "@/hooks/photos/use-photo-picker";
import { useDraft } from "@/hooks/use-draft";
import type { LocalPhoto } from "@/state/photos/local-photo";

import { useSendMessage } from "./use-send-message";

const NO_PHOTOS: LocalPhoto[] = [];

/** The text and photos being written to `recipient`, kept as drafts until they are queued. */
export function useChatComposer(recipient: Schemas["UserSummary"]) {
  const sendMessage = useSendMessage();
  const text = useDraft(`chat-text:${recipient.id}`, "");
  const photos = useDraft(`chat-photos:${recipient.id}`, NO_PHOTOS);
  const photoPicker = usePhotoPicker({
    maxCount: LIMITS.photoMaxCount - photos.draft.length,
    onPick: (pickedPhotos) => photos.setDraft([...photos.draft, ...pickedPhotos]),
  });

  /** Each photo is a message of its own, and the text follows them. The first quotes `subject`. */
  function sendDraft(subject?: Schemas["MessageSubject"]) {
    const contents = [
      ...photos.draft.map((photo) => ({ text: "", photo })),
      ...(text.draft.trim() === "" ? [] : [{ text: text.draft }]),
    ];
    contents.forEach((content, index) =>
      sendMessage({ ...content, recipient, subject: index === 0 ? subject : undefined }),
    );
    text.clearDraft();
    photos.clearDraft();
  }

  return {
    text: text.draft,
    setText: text.setDraft,
    photos: photos.draft,
    removePhoto: (photoId: string) =>
      photos.setDraft(photos.draft.filter(({ id }) => id !== photoId)),
    photoPicker,
    canAddPhoto: photos.draft.length < LIMITS.photoMaxCount && photoPicker.importingCount === 0,
    sendDraft,
  };
}
