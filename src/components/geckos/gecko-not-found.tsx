import { useTranslation } from "react-i18next";

import { NotFoundState } from "@/components/ui/error-state";

export function GeckoNotFound() {
  const { t } = useTranslation();
  return (
    <NotFoundState
      title={t("geckos.detail.notFoundTitle")}
      message={t("geckos.detail.notFoundMessage")}
    />
  );
}
