import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { useOwnGeckos } from "@/hooks/geckos/use-own-geckos";
import { useLineage } from "@/hooks/lineage/use-lineage-queries";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useConfirm } from "@/hooks/use-confirm";
import { isNamedRelative } from "@/utils/lineage/relatives";

function useOwnPrivateAncestors(geckoId: string) {
  const nodes = useLineage(geckoId).data?.nodes ?? [];
  const ancestorIds = new Set(
    nodes.flatMap(({ slot, relative }) =>
      slot > 1 && isNamedRelative(relative) ? relative.id : [],
    ),
  );
  return useOwnGeckos().geckos.filter(
    ({ id, visibility }) => visibility === "private" && ancestorIds.has(id),
  );
}

/** Names the keeper's own ancestors of a gecko that a buyer would not see, and publishes them. */
export function PrivateAncestorsNotice({ geckoId }: { geckoId: string }) {
  const { t } = useTranslation();
  const { enqueueOperation } = useOfflineQueue();
  const confirm = useConfirm();
  const isReadOnly = useIsReadOnly();
  const ancestors = useOwnPrivateAncestors(geckoId);
  if (ancestors.length === 0 || isReadOnly) return null;
  const values = { count: ancestors.length, names: ancestors.map(({ name }) => name).join(", ") };

  async function publishAncestors() {
    const isConfirmed = await confirm({
      title: t("lineage.privateAncestors.confirmTitle", values),
      message: t("lineage.privateAncestors.confirmMessage", values),
      confirmLabel: t("geckos.editor.makePublic"),
      cancelLabel: t("geckos.editor.keepPrivate"),
    });
    if (!isConfirmed) return;
    for (const { id, name } of ancestors) {
      const changes = { visibility: "public" } as const;
      enqueueOperation({ type: "updateGecko", payload: { geckoId: id, name, changes } });
    }
  }

  return (
    <Notice
      tone="warning"
      icon="lock"
      title={t("lineage.privateAncestors.title", values)}
      message={t("lineage.privateAncestors.message", values)}
      action={{ label: t("lineage.privateAncestors.action", values), onPress: publishAncestors }}
    />
  );
}
