import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { EmptyState } from "@/components/ui/empty-state";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useUserSession } from "@/hooks/session/use-user-session";

export type ProfileTab = "geckos" | "posts";

type ProfileEmptyStateProps = { profile: Schemas["Profile"]; tab: ProfileTab };

export function ProfileEmptyState({ profile, tab }: ProfileEmptyStateProps) {
  const { t } = useTranslation();
  const isOwnProfile = profile.id === useUserSession().userId;
  const isReadOnly = useIsReadOnly();
  const action = {
    label: t(`keepers.profile.empty.${tab}.action`),
    onPress: () => router.navigate(tab === "geckos" ? "/geckos" : "/compose"),
  };

  return (
    <EmptyState
      icon={tab === "geckos" ? "grid" : "gallery"}
      title={t(`keepers.profile.empty.${tab}.title`)}
      message={
        isOwnProfile
          ? t(`keepers.profile.empty.${tab}.ownMessage`)
          : t(`keepers.profile.empty.${tab}.message`, { name: profile.displayName })
      }
      action={isOwnProfile && !isReadOnly ? action : undefined}
    />
  );
}
