import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";

/** Replaces what needs the server, for a gecko that is still in the offline queue. */
export function GeckoUnsent() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="clock"
      title={t("geckos.unsent.title")}
      message={t("geckos.unsent.message")}
    />
  );
}
