import { router } from "expo-router";
import { Stack } from "expo-router/stack";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { GeckoUnsent } from "@/components/geckos/gecko-unsent";
import { TraitPicker } from "@/components/geckos/trait-picker";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { OfflineState } from "@/components/ui/error-state";
import { Notice } from "@/components/ui/notice";
import { Photo } from "@/components/ui/photo";
import { QueryState } from "@/components/ui/query-state";
import { ScrollScreen } from "@/components/ui/screen";
import { SectionTitle } from "@/components/ui/section";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { radii, spacing } from "@/constants/theme";
import { useCatalog } from "@/hooks/geckos/use-catalog";
import { useGecko, type DisplayedGecko } from "@/hooks/geckos/use-gecko";
import { useSuggestions } from "@/hooks/pairing/use-pairing-queries";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useDraft } from "@/hooks/use-draft";
import { showToast } from "@/state/toast";

import { SuggestionCard } from "./suggestion-card";

const MAX_GOAL_COUNT = 10;
const NO_GOALS: string[] = [];

type GoalsProps = { goalTraits: string[]; onChange: (goalTraits: string[]) => void };

function Goals({ goalTraits, onChange }: GoalsProps) {
  const { t } = useTranslation();
  const { getTraitName } = useCatalog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function changeGoals(values: string[]) {
    if (values.length <= MAX_GOAL_COUNT) onChange(values);
    else showToast(t("pairing.matches.goalLimit", { limit: MAX_GOAL_COUNT }));
  }

  return (
    <ChipGroup>
      <SectionTitle>{t("pairing.matches.goals")}</SectionTitle>
      {goalTraits.map((goalTrait) => (
        <Chip
          key={goalTrait}
          variant="filled"
          label={getTraitName(goalTrait)}
          onRemove={() => onChange(goalTraits.filter((value) => value !== goalTrait))}
        />
      ))}
      <Chip
        icon="add"
        label={t("common.add")}
        aria-label={t("pairing.matches.addGoal")}
        onPress={() => setIsPickerOpen(true)}
      />
      <TraitPicker
        allowsCustom
        title={t("pairing.matches.goalPickerTitle")}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedValues={goalTraits}
        onChange={changeGoals}
      />
    </ChipGroup>
  );
}

function Heading({ gecko, isRanking }: { gecko: DisplayedGecko; isRanking: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Photo photo={gecko.coverPhoto} style={styles.photo} />
      <View style={styles.titles}>
        <Text role="heading" variant="headline">
          {t("pairing.matches.heading", { name: gecko.name })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t("pairing.matches.method")}
        </Text>
      </View>
      {isRanking && <Spinner />}
    </View>
  );
}

function SuggestionList({ items }: { items: Schemas["PairingSuggestion"][] }) {
  const { t } = useTranslation();
  if (items.length === 0) {
    return (
      <EmptyState
        icon="sparkles"
        title={t("pairing.matches.emptyTitle")}
        message={t("pairing.matches.emptyMessage")}
      />
    );
  }
  return (
    <View style={styles.list}>
      {items.map((suggestion, index) => (
        <SuggestionCard key={suggestion.gecko.id} suggestion={suggestion} rank={index + 1} />
      ))}
      <Notice message={t("pairing.matches.explanation")} />
    </View>
  );
}

function MatchesSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} height={150} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}

/** The goals stay editable whatever becomes of the ranking's request. */
function Matches({ gecko }: { gecko: DisplayedGecko }) {
  const { draft: goalTraits, setDraft: setGoalTraits } = useDraft(`goals:${gecko.id}`, NO_GOALS);
  const query = useSuggestions(gecko.id, goalTraits);
  const { isPaused, isPlaceholderData } = query;

  return (
    <>
      <Heading gecko={gecko} isRanking={isPlaceholderData && !isPaused} />
      <Goals goalTraits={goalTraits} onChange={setGoalTraits} />
      <QueryState query={query} skeleton={<MatchesSkeleton />} notFound={<GeckoUnsent />}>
        {({ items }) =>
          isPlaceholderData && isPaused ? <OfflineState /> : <SuggestionList items={items} />
        }
      </QueryState>
    </>
  );
}

function UnsexedState({ gecko: { id, name, ownerId } }: { gecko: DisplayedGecko }) {
  const { t } = useTranslation();
  const isOwn = useUserSession().userId === ownerId;
  const canEdit = !useIsReadOnly() && isOwn;
  const editGecko = {
    label: t("geckos.actions.edit"),
    onPress: () => router.push({ pathname: "/gecko-editor", params: { id } }),
  };
  return (
    <EmptyState
      icon="help"
      title={t("pairing.matches.unsexedTitle")}
      message={t("pairing.matches.unsexedMessage", { name })}
      action={canEdit ? editGecko : undefined}
    />
  );
}

export function MatchesScreen({ geckoId }: { geckoId: string }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen contentContainerStyle={styles.content}>
      <Stack.Screen options={{ title: t("pairing.matches.title") }} />
      <QueryState query={useGecko(geckoId)} skeleton={<MatchesSkeleton />}>
        {(gecko) =>
          gecko.sex === "unsexed" ? <UnsexedState gecko={gecko} /> : <Matches gecko={gecko} />
        }
      </QueryState>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  photo: { width: 46, height: 46, borderRadius: radii.medium },
  titles: { flex: 1 },
  list: { gap: spacing.md },
});
