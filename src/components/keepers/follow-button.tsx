import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { useFollowToggle } from "@/hooks/keepers/use-follow-toggle";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useUserSession } from "@/hooks/session/use-user-session";

type FollowButtonProps = {
  /** Must come from a cached query, which a sent follow updates in place. */
  keeper: {
    id: string;
    handle: string;
    displayName: string;
    isFollowing: boolean;
    followsViewer?: boolean;
  };
  /** `medium` is a screen's primary action; `small` fits in a row. */
  size?: "small" | "medium";
};

/** Renders nothing for the signed-in user. */
export function FollowButton({ keeper, size = "small" }: FollowButtonProps) {
  const { t } = useTranslation();
  const { userId } = useUserSession();
  const isReadOnly = useIsReadOnly();
  const { isFollowing, toggleFollow } = useFollowToggle(keeper);
  if (keeper.id === userId) return null;

  const followLabel = keeper.followsViewer ? t("keepers.followBack") : t("keepers.follow");
  const label = isFollowing ? t("keepers.following") : followLabel;
  const followVariant = size === "small" ? "tonal" : "primary";

  return (
    <Button
      size={size}
      variant={isFollowing ? "secondary" : followVariant}
      label={label}
      aria-label={t("keepers.actionOnName", { action: label, name: keeper.displayName })}
      isDisabled={isReadOnly}
      onPress={toggleFollow}
    />
  );
}
