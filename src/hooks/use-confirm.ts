import { useTranslation } from "react-i18next";

import { usePlatformServices } from "@/platform/platform-context";
import type { Confirmation } from "@/platform/platform-services";

type ConfirmOptions = Omit<Confirmation, "cancelLabel"> & { cancelLabel?: string | null };

/** Returns a function that shows the system dialog and resolves to true when the user confirms. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { showConfirmation } = usePlatformServices();
  const { t } = useTranslation();
  return ({ cancelLabel = t("common.cancel"), ...options }) =>
    showConfirmation({ ...options, cancelLabel });
}
