import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { KeeperRow } from "@/components/keepers/keeper-row";
import { OwnershipHistory } from "@/components/lineage/ownership-history";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { ListSection, Section } from "@/components/ui/section";
import { StatCard, StatCardRow } from "@/components/ui/stat-card";
import { Text } from "@/components/ui/text";
import { screenPadding, spacing } from "@/constants/theme";
import { useCatalog } from "@/hooks/geckos/use-catalog";
import type { DisplayedGecko } from "@/hooks/geckos/use-gecko";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useFormatters } from "@/hooks/use-formatters";
import { listTraitValues } from "@/utils/geckos/trait-labels";

import { LatestWeightCard } from "./latest-weight-card";
import { TaggedPosts } from "./tagged-posts";
import { useAgeLabel } from "./use-age-label";

type GeckoProps = { gecko: DisplayedGecko };

function AgeCard({ gecko }: GeckoProps) {
  const { t } = useTranslation();
  const { formatDate, formatMonthYear } = useFormatters();
  const ageLabel = useAgeLabel(gecko);
  const { hatchDate, hatchApprox } = gecko;
  const date = hatchDate && (hatchApprox ? formatMonthYear(hatchDate) : formatDate(hatchDate));
  return (
    <StatCard
      label={t("geckos.detail.age")}
      value={ageLabel ?? "—"}
      caption={date ? t("geckos.detail.hatched", { date }) : t("geckos.detail.noHatchDate")}
    />
  );
}

function KeeperCard({ gecko }: GeckoProps) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const chatParams = { userId: gecko.ownerId, subjectType: "gecko", subjectId: gecko.id };
  return (
    <Card isPadded={false} style={styles.keeper}>
      <KeeperRow keeper={gecko.owner} />
      <View style={styles.keeperActions}>
        {!isReadOnly && (
          <Button
            label={t("geckos.actions.message")}
            style={styles.keeperAction}
            onPress={() => router.push({ pathname: "/chat/[userId]", params: chatParams })}
          />
        )}
        {gecko.sex !== "unsexed" && (
          <Button
            variant="tonal"
            label={t("geckos.actions.pairingCheck")}
            style={styles.keeperAction}
            onPress={() => router.push(`/pairing?geckoId=${gecko.id}`)}
          />
        )}
      </View>
    </Card>
  );
}

export function InfoTab({
  gecko,
  isOwn,
  canEdit,
}: GeckoProps & { isOwn: boolean; canEdit: boolean }) {
  const { t } = useTranslation();
  const { getTraitName, getTraitDescription } = useCatalog();
  const traitValues = listTraitValues(gecko);

  return (
    <>
      <StatCardRow>
        <AgeCard gecko={gecko} />
        <LatestWeightCard latestWeight={gecko.latestWeight} />
      </StatCardRow>
      {!isOwn && <KeeperCard gecko={gecko} />}
      {traitValues.length > 0 && (
        <ListSection title={t("geckos.editor.morphAndTraits")}>
          {traitValues.map((value) => (
            <ListRow
              key={value}
              title={getTraitName(value)}
              subtitle={getTraitDescription(value)}
            />
          ))}
        </ListSection>
      )}
      {gecko.notes !== "" && (
        <Section title={t("geckos.fields.notes")} footer={t("geckos.editor.notesHint")}>
          <Card>
            <Text selectable>{gecko.notes}</Text>
          </Card>
        </Section>
      )}
      <ListSection title={t("geckos.detail.record")}>
        <ListRow title={t("geckos.fields.sex")} value={t(`geckos.sexes.${gecko.sex}`)} />
        <ListRow title={t("geckos.fields.status")} value={t(`geckos.statuses.${gecko.status}`)} />
        {isOwn && (
          <ListRow title={t("geckos.fields.visibility")} value={t(`geckos.${gecko.visibility}`)} />
        )}
      </ListSection>
      {!gecko.isUnsent && (
        <>
          <OwnershipHistory geckoId={gecko.id} />
          <TaggedPosts geckoId={gecko.id} canTag={canEdit} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  keeper: { paddingTop: 6, paddingBottom: 14 },
  keeperActions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: screenPadding,
    paddingTop: spacing.xs,
  },
  keeperAction: { flexGrow: 1 },
});
