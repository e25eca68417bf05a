import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { createShareUrl } from "@/api/share-url";
import type { Schemas } from "@/api/types";
import { useSafetyActions } from "@/components/safety/use-safety-actions";
import { ActionSheet, type ActionSheetItem } from "@/components/ui/action-sheet";
import { useFollowToggle } from "@/hooks/keepers/use-follow-toggle";
import { usePostActions } from "@/hooks/posts/use-post-actions";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useCopyText } from "@/hooks/use-copy-text";

type PostMenuProps = {
  post: Schemas["Post"];
  isOpen: boolean;
  onClose: () => void;
  /** The post was deleted or its author blocked. */
  onRemoved?: () => void;
};

export function PostMenu({ post, isOpen, onClose, onRemoved }: PostMenuProps) {
  const { t } = useTranslation();
  const { id, author, text } = post;
  const isOwn = useUserSession().userId === author.id;
  const canWrite = !useIsReadOnly();
  const { isFollowing, toggleFollow } = useFollowToggle(author);
  const copyText = useCopyText();
  const { deletePost } = usePostActions(post);
  const safetyItems = useSafetyActions({
    targetType: "post",
    targetId: id,
    owner: author,
    onBlocked: onRemoved,
  });

  const items: (ActionSheetItem | false)[] = [
    canWrite &&
      isOwn && {
        label: t("posts.edit"),
        icon: "edit",
        onPress: () => router.push(`/posts/${id}/edit`),
      },
    {
      label: t("posts.copyLink"),
      icon: "link",
      onPress: () => copyText(createShareUrl(`/posts/${id}`)),
    },
    text !== "" && {
      label: t("queue.copyText"),
      icon: "copy",
      onPress: () => copyText(text),
    },
    canWrite &&
      !isOwn && {
        label: t(isFollowing ? "posts.unfollow" : "posts.follow", { handle: author.handle }),
        icon: isFollowing ? "personRemove" : "personAdd",
        onPress: toggleFollow,
      },
    canWrite &&
      isOwn && {
        label: t("posts.delete"),
        icon: "delete",
        isDestructive: true,
        onPress: () => deletePost(onRemoved),
      },
    ...safetyItems,
  ];

  return (
    <ActionSheet isOpen={isOpen} items={items.filter((item) => item !== false)} onClose={onClose} />
  );
}
