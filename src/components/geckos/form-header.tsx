import { Stack } from "expo-router";
import { useTranslation } from "react-i18next";

import { HeaderAction } from "@/components/ui/header-buttons";
import { Notice } from "@/components/ui/notice";
import { ReadOnlyNotice } from "@/components/ui/read-only-notice";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useErrorMessage } from "@/hooks/use-error-message";
import type { RejectionReason } from "@/state/offline-queue/queue-item";

type FormHeaderProps = {
  isSubmitting: boolean;
  isDisabled?: boolean;
  onSave: () => void;
  /** Why the server refused the draft that the form was opened with. */
  rejectionReason?: RejectionReason;
};

/** The header's Save button, and the notices above the fields of a gecko or weight form. */
export function FormHeader(props: FormHeaderProps) {
  const { isSubmitting, isDisabled = false, onSave, rejectionReason } = props;
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const getErrorMessage = useErrorMessage();
  const renderSaveButton = () => (
    <HeaderAction
      label={t("common.save")}
      isLoading={isSubmitting}
      isDisabled={isDisabled || isReadOnly}
      onPress={onSave}
    />
  );

  return (
    <>
      <Stack.Screen options={{ headerRight: renderSaveButton }} />
      <ReadOnlyNotice />
      {rejectionReason && (
        <Notice
          tone="danger"
          title={t("common.notSent")}
          message={getErrorMessage(rejectionReason)}
        />
      )}
    </>
  );
}
