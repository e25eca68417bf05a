import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/section";
import { useOwnership } from "@/hooks/lineage/use-lineage-queries";
import { useFormatters } from "@/hooks/use-formatters";

import { PendingTransferNotice } from "./pending-transfer-notice";
import { RelativePhoto } from "./relative-photo";

/** Renders nothing for a gecko that has had one keeper and has no pending transfer. */
export function OwnershipHistory({ gecko }: { gecko: Pick<Schemas["Gecko"], "id" | "name"> }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data } = useOwnership(gecko.id);
  if (!data) return null;

  const rows = data.periods.map(({ owner, startedAt }, index) => {
    const event = index === 0 ? "registered" : "received";
    return (
      <ListRow
        key={startedAt}
        leading={owner ? <Avatar user={owner} /> : <RelativePhoto relative={null} />}
        title={owner?.displayName ?? t("lineage.ownership.hiddenKeeper")}
        subtitle={t(`lineage.ownership.${event}`, { date: formatDate(startedAt) })}
        onPress={owner ? () => router.push(`/keepers/${owner.id}`) : undefined}
      />
    );
  });

  return (
    <>
      {data.pendingTransfer && (
        <PendingTransferNotice transfer={data.pendingTransfer} geckoName={gecko.name} />
      )}
      {rows.length > 1 && (
        <ListSection title={t("lineage.ownership.title")}>{rows.reverse()}</ListSection>
      )}
    </>
  );
}
