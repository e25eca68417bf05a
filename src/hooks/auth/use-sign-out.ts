import { useTranslation } from "react-i18next";

import { useUnsentItemCount } from "@/hooks/offline-queue/use-queue-items";
import { useSessionState } from "@/hooks/session/use-session-state";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useConfirm } from "@/hooks/use-confirm";

export function useSignOut() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const session = useUserSession();
  const endSession = useSessionState((state) => state.endSession);
  const unsentItemCount = useUnsentItemCount();

  const signOut = () => endSession(session, "signedOut");

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t("settings.signOut.title"),
      message:
        unsentItemCount > 0
          ? t("settings.signOut.unsent", { count: unsentItemCount })
          : t("settings.signOut.message"),
      confirmLabel: t("settings.signOut.action"),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return { signOut, confirmSignOut };
}
