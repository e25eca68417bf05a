import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { ActionSheetItem } from "@/components/ui/action-sheet";
import { useBlockUser } from "@/hooks/safety/use-block-user";
import type { ReportTarget } from "@/hooks/safety/use-send-report";
import { useUserSession } from "@/hooks/session/use-user-session";
import type { UserReference } from "@/state/offline-queue/operations/safety";

type SafetyActionOptions = ReportTarget & {
  /** The target's author. Undefined while it loads. */
  owner: UserReference | undefined;
  /** For a screen that shows only this user's content and should close. */
  onBlocked?: () => void;
};

/** The Report and Block items of an `ActionSheet`; none for the user's own content. */
export function useSafetyActions(options: SafetyActionOptions): ActionSheetItem[] {
  const { targetType, targetId, owner, onBlocked } = options;
  const { t } = useTranslation();
  const { userId } = useUserSession();
  const blockUser = useBlockUser();
  if (!owner || owner.id === userId) return [];

  const params = { targetType, targetId, ownerId: owner.id, ownerHandle: owner.handle };
  return [
    {
      label: t("safety.report.action"),
      icon: "flag",
      isDestructive: true,
      onPress: () => router.push({ pathname: "/report", params }),
    },
    {
      label: t("safety.block.action", { handle: owner.handle }),
      icon: "block",
      isDestructive: true,
      onPress: async () => {
        if (await blockUser(owner)) onBlocked?.();
      },
    },
  ];
}
