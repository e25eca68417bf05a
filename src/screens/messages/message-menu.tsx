import { useTranslation } from "react-i18next";

import type { PhotoSource } from "@/api/photo-source";
import type { Schemas } from "@/api/types";
import { useSafetyActions } from "@/components/safety/use-safety-actions";
import { ActionSheet, type ActionSheetItem } from "@/components/ui/action-sheet";
import { useCopyText } from "@/hooks/use-copy-text";
import { useFormatters } from "@/hooks/use-formatters";
import { joinLabels } from "@/utils/join-labels";

import type { MessageContent } from "./message-row";

type MessageMenuProps = {
  content: MessageContent;
  peer: Schemas["UserSummary"];
  isOpen: boolean;
  onClose: () => void;
  onOpenPhoto: (photo: PhotoSource) => void;
  onBlocked: () => void;
};

export function MessageMenu({ content, peer, onOpenPhoto, onBlocked, ...props }: MessageMenuProps) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const copyText = useCopyText();
  const { id, text, photo, sentAt, isOwn } = content;
  const safetyItems = useSafetyActions({
    targetType: "message",
    targetId: id,
    owner: peer,
    onBlocked,
  });

  const items: ActionSheetItem[] = [];
  if (text !== "")
    items.push({ label: t("messages.chat.copyText"), icon: "copy", onPress: () => copyText(text) });
  if (photo) {
    items.push({
      label: t("messages.chat.viewPhoto"),
      icon: "gallery",
      onPress: () => onOpenPhoto(photo),
    });
  }
  if (!isOwn) items.push(...safetyItems);

  return (
    <ActionSheet
      {...props}
      title={joinLabels([formatDay(sentAt), formatTime(sentAt)])}
      items={items}
    />
  );
}
