import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { LIMITS } from "@/api/limits";
import type { Schemas } from "@/api/types";
import { InputBar } from "@/components/ui/input-bar";
import { useSendMessage } from "@/hooks/messages/use-send-message";
import { useDraft } from "@/hooks/use-draft";
import { useTheme } from "@/hooks/use-theme";
import type { StoryFrame } from "@/state/story-groups";
import { showToast } from "@/state/toast";

type StoryReplyProps = {
  author: Schemas["UserSummary"];
  frame: StoryFrame;
  /** True while the input has the focus. */
  onReplyingChange: (isReplying: boolean) => void;
};

export function StoryReply({ author, frame: { story, photo }, onReplyingChange }: StoryReplyProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const sendMessage = useSendMessage();
  // The viewer moves on and closes by itself, so unsent text is kept as a draft.
  const { draft: text, setDraft, clearDraft } = useDraft(`story-reply.${author.id}`, "");
  const label = t("stories.replyTo", { handle: author.handle });

  function sendReply() {
    sendMessage({
      recipient: author,
      text: text.trim(),
      subject: { type: "story", preview: { id: story.id, title: story.text, photo } },
    });
    clearDraft();
    Keyboard.dismiss();
    onReplyingChange(false);
    showToast(t("stories.replyQueued", { handle: author.handle }));
  }

  return (
    <InputBar
      value={text}
      onChangeText={(nextText) => (nextText ? setDraft(nextText) : clearDraft())}
      onFocus={() => onReplyingChange(true)}
      onBlur={() => onReplyingChange(false)}
      placeholder={isLargeText ? t("stories.reply") : label}
      aria-label={label}
      maxCharacters={LIMITS.messageTextMaxLength}
      onSend={sendReply}
    />
  );
}
