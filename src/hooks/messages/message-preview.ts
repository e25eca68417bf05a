import type { TFunction } from "i18next";

import type { Schemas } from "@/api/types";

type PreviewContent = { text: string; subject?: Schemas["MessageSubject"] | null };

/** One line that stands for a message, in the conversation list and in notifications. */
export function getMessagePreview(t: TFunction, message: PreviewContent, isOwn: boolean): string {
  const text = message.text.replace(/\s+/g, " ") || t("messages.preview.photo");
  if (isOwn) return t("messages.preview.own", { text });
  return message.subject?.type === "story" ? t("messages.preview.storyReply", { text }) : text;
}
