import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { PendingTransferNotice } from "@/components/lineage/pending-transfer-notice";
import { Notice } from "@/components/ui/notice";
import { ReadOnlyNotice } from "@/components/ui/read-only-notice";
import type { DisplayedGecko } from "@/hooks/geckos/use-gecko";
import { useOwnership } from "@/hooks/lineage/use-lineage-queries";
import { useIsOnline } from "@/hooks/use-is-online";

function TransferNotice({ gecko }: { gecko: DisplayedGecko }) {
  const transfer = useOwnership(gecko.id).data?.pendingTransfer;
  return transfer && <PendingTransferNotice transfer={transfer} geckoName={gecko.name} />;
}

export function GeckoNotices({ gecko, isOwn }: { gecko: DisplayedGecko; isOwn: boolean }) {
  const { t } = useTranslation();
  // Online, a change is pending only for a moment, and a notice would make the page jump.
  const isWaitingForConnection = !useIsOnline() && gecko.syncStatus === "pending";
  return (
    <>
      {isOwn && <ReadOnlyNotice />}
      {isOwn && !gecko.isUnsent && <TransferNotice gecko={gecko} />}
      {isWaitingForConnection && (
        <Notice tone="warning" icon="offline" message={t("geckos.detail.pending")} />
      )}
      {gecko.syncStatus === "failed" && (
        <Notice
          tone="danger"
          message={t("geckos.detail.notSent")}
          action={{ label: t("geckos.detail.openOutbox"), onPress: () => router.push("/outbox") }}
        />
      )}
    </>
  );
}
