import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/section";
import { useOwnership } from "@/hooks/lineage/use-lineage-queries";
import { useFormatters } from "@/hooks/use-formatters";

import { RelativePhoto } from "./relative-photo";

/** Renders nothing for a gecko that has had one keeper. */
export function OwnershipHistory({ geckoId }: { geckoId: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data } = useOwnership(geckoId);
  if (!data || data.periods.length < 2) return null;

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

  return <ListSection title={t("lineage.ownership.title")}>{rows.reverse()}</ListSection>;
}
