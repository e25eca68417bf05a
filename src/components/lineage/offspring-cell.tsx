import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { CardRow } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";
import type { MateGroup, OffspringListRow } from "@/utils/lineage/offspring-rows";
import { isNamedRelative } from "@/utils/lineage/relatives";

import { OffspringRow } from "./offspring-row";
import { RelativePhoto } from "./relative-photo";
import { useOpenRelative } from "./use-open-relative";

function MateRow({ group: { mate, isMatePending, items } }: { group: MateGroup }) {
  const { t } = useTranslation();
  const openRelative = useOpenRelative();
  const isNamed = mate !== null && isNamedRelative(mate);

  return (
    <ListRow
      feedback="opacity"
      leading={<RelativePhoto relative={mate} size={36} />}
      title={
        isNamed
          ? t("lineage.offspring.withMate", { name: mate.name })
          : t(`lineage.offspring.mates.${mate?.kind ?? "unknown"}`)
      }
      subtitle={t("lineage.offspring.count", { count: items.length })}
      trailing={isMatePending && <Badge tone="warning" label={t("common.pending")} />}
      onPress={isNamed ? () => openRelative(mate) : undefined}
    />
  );
}

function AddSiblingRow({ siblingOfId }: { siblingOfId: string }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="add"
      title={t("geckos.actions.addSibling")}
      onPress={() => router.push({ pathname: "/gecko-editor", params: { siblingOfId } })}
    />
  );
}

type OffspringCellProps = { row: OffspringListRow; canEdit: boolean };

/** Renders one row of `useOffspringRows`. */
export function OffspringCell({ row, canEdit }: OffspringCellProps) {
  const styles = useStyles();
  const isFirst = row.type === "mate";
  const isLast = row.type === "offspring" && row.isLast;
  return (
    <CardRow
      isFirst={isFirst}
      isLast={isLast}
      style={[isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      {row.type === "mate" && <MateRow group={row.group} />}
      {row.type === "addSibling" && <AddSiblingRow siblingOfId={row.siblingOfId} />}
      {row.type === "offspring" && <OffspringRow offspring={row.offspring} canDecide={canEdit} />}
    </CardRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  firstRow: { backgroundColor: colors.surfaceMuted },
  lastRow: { marginBottom: spacing.md },
}));
