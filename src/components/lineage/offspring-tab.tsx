import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { GeckoUnsent } from "@/components/geckos/gecko-unsent";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { PageFooter } from "@/components/ui/paged-list";
import { QueryFallback } from "@/components/ui/query-state";
import { ListSection } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { spacing } from "@/constants/theme";
import { useOffspring } from "@/hooks/lineage/use-lineage-queries";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useUserSession } from "@/hooks/session/use-user-session";
import { createStyles } from "@/hooks/use-theme";
import { groupOffspringByMate, type OffspringGroup } from "@/utils/lineage/offspring-groups";
import { isNamedRelative } from "@/utils/lineage/relatives";

import { OffspringRow } from "./offspring-row";
import { RelativePhoto } from "./relative-photo";
import { useOpenRelative } from "./use-open-relative";

type MateSectionProps = { group: OffspringGroup; canEdit: boolean; hasFinalCount: boolean };

function MateSection({ group: { mate, items }, canEdit, hasFinalCount }: MateSectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useUserSession();
  const openRelative = useOpenRelative();
  const isMateNamed = mate !== null && isNamedRelative(mate);
  const [siblingOfId] = items.flatMap(({ child }) =>
    child.kind === "gecko" && child.owner.id === userId ? [child.id] : [],
  );

  return (
    <ListSection>
      <ListRow
        style={styles.mate}
        leading={<RelativePhoto relative={mate} size={32} />}
        title={
          isMateNamed
            ? t("lineage.offspring.withMate", { name: mate.name })
            : t(`lineage.offspring.mates.${mate?.kind ?? "unknown"}`)
        }
        placeholder={hasFinalCount ? t("lineage.offspring.count", { count: items.length }) : ""}
        onPress={isMateNamed ? () => openRelative(mate) : undefined}
      />
      {items.map((item) => (
        <OffspringRow key={item.link.id} offspring={item} canDecide={canEdit} />
      ))}
      {canEdit && siblingOfId !== undefined && (
        <ListRow
          icon="add"
          title={t("geckos.actions.addSibling")}
          onPress={() => router.push({ pathname: "/gecko-editor", params: { siblingOfId } })}
        />
      )}
    </ListSection>
  );
}

type OffspringTabProps = {
  gecko: Pick<Schemas["Gecko"], "id" | "name" | "sex" | "ownerId">;
};

export function OffspringTab({ gecko }: OffspringTabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = useUserSession().userId === gecko.ownerId;
  const canEdit = !useIsReadOnly() && isOwn;
  const query = useOffspring(gecko.id);

  if (!query.firstPage) {
    return (
      <QueryFallback
        error={query.error}
        isPaused={query.isPaused}
        onRetry={query.retry}
        skeleton={<SkeletonRows count={3} />}
        notFound={<GeckoUnsent />}
      />
    );
  }
  if (query.items.length === 0) {
    const messageKey = isOwn ? "ownEmptyMessage" : "emptyMessage";
    const params = gecko.sex === "male" ? { sireId: gecko.id } : { damId: gecko.id };
    const addHatchling = {
      label: t("geckos.actions.addHatchling"),
      onPress: () => router.push({ pathname: "/gecko-editor", params }),
    };
    return (
      <EmptyState
        icon="lineage"
        title={t("lineage.offspring.emptyTitle")}
        message={t(`lineage.offspring.${messageKey}`, { name: gecko.name })}
        action={canEdit && gecko.sex !== "unsexed" ? addHatchling : undefined}
        style={styles.empty}
      />
    );
  }
  return (
    <View style={styles.tab}>
      {groupOffspringByMate(query.items).map((group) => (
        <MateSection
          key={group.key}
          group={group}
          canEdit={canEdit}
          hasFinalCount={!query.hasNextPage}
        />
      ))}
      {query.isFetchNextPageError && <PageFooter query={query} />}
      {query.hasNextPage && !query.isFetchNextPageError && (
        <Button
          variant="tonal"
          label={t("lineage.offspring.showMore")}
          isLoading={query.isFetchingNextPage}
          onPress={query.loadMore}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tab: { gap: spacing.md },
  empty: { paddingVertical: spacing.xl },
  mate: { backgroundColor: colors.surfaceMuted },
}));
