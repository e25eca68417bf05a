import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Notice } from "@/components/ui/notice";
import { useTransferActions } from "@/hooks/lineage/use-transfer-actions";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";

type PendingTransferNoticeProps = {
  transfer: NonNullable<Schemas["Ownership"]["pendingTransfer"]>;
  geckoName: string;
};

export function PendingTransferNotice({ transfer, geckoName }: PendingTransferNoticeProps) {
  const { t } = useTranslation();
  const { cancelTransfer, isPending } = useTransferActions();
  const isReadOnly = useIsReadOnly();
  const { id, recipient } = transfer;
  const keeper = recipient ? `@${recipient.handle}` : t("lineage.ownership.hiddenKeeper");

  return (
    <Notice
      tone="warning"
      icon="transfer"
      title={t("lineage.transfer.pendingTitle", { keeper })}
      message={t("lineage.transfer.pendingMessage", { name: geckoName })}
      action={{
        label: t("lineage.transferActions.cancel.label"),
        isDisabled: isReadOnly,
        isLoading: isPending,
        onPress: () => void cancelTransfer(id, geckoName),
      }}
    />
  );
}
