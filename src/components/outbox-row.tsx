import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useUnsentItemCount } from "@/hooks/offline-queue/use-queue-items";

import { CountBadge } from "./ui/badge";
import { ListRow } from "./ui/list-row";

export function OutboxRow() {
  const { t } = useTranslation();
  const unsentItemCount = useUnsentItemCount();
  return (
    <ListRow
      icon="outbox"
      title={t("settings.outbox")}
      trailing={unsentItemCount > 0 && <CountBadge count={unsentItemCount} />}
      onPress={() => router.push("/outbox")}
    />
  );
}
