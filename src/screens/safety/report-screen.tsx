import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";

import { ReasonFields } from "@/components/safety/reason-fields";
import { EmptyState } from "@/components/ui/empty-state";
import { HeaderAction } from "@/components/ui/header-buttons";
import { Notice } from "@/components/ui/notice";
import { FormScreen, ScrollScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useBlockUser } from "@/hooks/safety/use-block-user";
import { useReasonForm } from "@/hooks/safety/use-reason-form";
import { useSendReport, type ReportTarget } from "@/hooks/safety/use-send-report";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import { useErrorMessage } from "@/hooks/use-error-message";
import type { UserReference } from "@/state/offline-queue/operations/safety";

type ReportScreenProps = { target: ReportTarget; owner: UserReference };

type ReportOutcomeProps = { status: "sent" | "pending"; owner: UserReference; onClose: () => void };

function ReportOutcome({ status, owner, onClose }: ReportOutcomeProps) {
  const { t } = useTranslation();
  const blockUser = useBlockUser();
  return (
    <ScrollScreen>
      <EmptyState
        icon={status === "sent" ? "checkCircle" : "clock"}
        title={t(`safety.report.${status}Title`)}
        message={t(`safety.report.${status}Message`, { handle: owner.handle })}
        action={{ label: t("common.done"), onPress: onClose }}
        secondaryAction={{
          label: t("safety.block.action", { handle: owner.handle }),
          onPress: async () => {
            if (await blockUser(owner)) onClose();
          },
        }}
      />
    </ScrollScreen>
  );
}

export function ReportScreen({ target, owner }: ReportScreenProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const form = useReasonForm();
  const report = useSendReport(target, owner);
  const hasUnsentText = form.text.field.value.trim() !== "" && !report.isSuccess;
  const { closeScreen } = useDiscardConfirmation(hasUnsentText);

  // In the header, the button stays visible above the keyboard.
  const sendButton = report.isSuccess ? null : (
    <HeaderAction
      label={t("common.send")}
      isLoading={report.isPending}
      onPress={() => form.submitReason(report.mutate)}
    />
  );

  return (
    <>
      <Stack.Screen options={{ title: t("safety.report.action"), headerRight: () => sendButton }} />
      {report.isSuccess ? (
        <ReportOutcome status={report.data} owner={owner} onClose={closeScreen} />
      ) : (
        <FormScreen stickyHeaderIndices={report.error ? [0] : undefined}>
          {report.error && (
            <Notice tone="danger" icon="error" message={getErrorMessage(report.error)} />
          )}
          <ReasonFields
            hasDescriptions
            form={form}
            reasonLabel={t("safety.report.reasonLabel")}
            textLabel={t("safety.report.detailLabel")}
          />
          <Text variant="caption" color="textSecondary">
            {t(
              target.targetType === "message"
                ? "safety.report.messagePrivacy"
                : "safety.report.privacy",
              { handle: owner.handle },
            )}
          </Text>
        </FormScreen>
      )}
    </>
  );
}
