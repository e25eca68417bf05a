import { useTranslation } from "react-i18next";

import { ApiError } from "@/api/api-error";
import { EmptyState } from "@/components/ui/empty-state";
import { ScrollScreen } from "@/components/ui/screen";
import { useErrorMessage } from "@/hooks/use-error-message";

type FileRefusalProps = {
  fileName: string;
  error: unknown;
  onPickFile: () => void;
  onRetry?: () => void;
  /** Returns to the file's first preview, when one of the keeper's answers caused the refusal. */
  onReset?: () => void;
};

export function FileRefusal({ fileName, error, onPickFile, onRetry, onReset }: FileRefusalProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const canRetry = error instanceof ApiError && (error.isTransient || error.status === 429);
  const pickAction = { label: t("imports.chooseAnotherFile"), onPress: onPickFile };
  const resetAction = onReset && { label: t("common.back"), onPress: onReset };

  return (
    <ScrollScreen>
      <EmptyState
        icon="warning"
        title={t("imports.refusalTitle", { fileName })}
        message={getErrorMessage(error)}
        action={
          canRetry ? { label: t("common.retry"), icon: "retry", onPress: onRetry } : pickAction
        }
        secondaryAction={canRetry ? pickAction : resetAction}
      />
    </ScrollScreen>
  );
}
