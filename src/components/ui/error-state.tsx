import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/hooks/use-error-message";

import { EmptyState, type EmptyStateProps } from "./empty-state";

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon="error"
      title={t("ui.errorTitle")}
      message={getErrorMessage(error)}
      action={{ label: t("common.retry"), icon: "retry", onPress: () => onRetry() }}
    />
  );
}

export function NotFoundState(props: Partial<EmptyStateProps>) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t("ui.notFoundTitle")}
      message={t("ui.notFoundMessage")}
      {...props}
    />
  );
}

/** For content that is not cached and waits for a connection. */
export function OfflineState() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="offline" title={t("ui.offlineTitle")} message={t("ui.offlineMessage")} />
  );
}
