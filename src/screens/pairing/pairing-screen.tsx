import { router } from "expo-router";
import { Stack } from "expo-router/stack";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { QueryState } from "@/components/ui/query-state";
import { ScrollScreen } from "@/components/ui/screen";
import { ListSection } from "@/components/ui/section";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { radii, screenPadding, spacing } from "@/constants/theme";
import { useGecko } from "@/hooks/geckos/use-gecko";
import { usePairingCheck } from "@/hooks/pairing/use-pairing-queries";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useUserSession } from "@/hooks/session/use-user-session";

import { CoefficientCard } from "./coefficient-card";
import { PairSlot } from "./pair-slot";
import { FemaleReadiness, GeneOdds, SharedAncestors } from "./pairing-details";
import { WelfareWarning } from "./welfare-warning";

function ResultSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={160} radius={radii.card} />
      <Skeleton height={116} radius={radii.card} />
      <Skeleton height={90} radius={radii.card} />
    </SkeletonGroup>
  );
}

/** The next step after a check: open either gecko, ask its keeper, or record a hatchling. */
function PairLinks({ check: { male, female } }: { check: Schemas["PairingCheck"] }) {
  const { t } = useTranslation();
  const { userId } = useUserSession();
  const isReadOnly = useIsReadOnly();
  const hasOwnParent = male.owner.id === userId || female.owner.id === userId;
  return (
    <ListSection>
      {[male, female].flatMap(({ id, name, sex, owner }) => [
        <ListRow
          key={id}
          icon={sex === "male" ? "male" : "female"}
          title={t("pairing.openGecko", { name })}
          onPress={() => router.push(`/geckos/${id}`)}
        />,
        owner.id !== userId && !isReadOnly && (
          <ListRow
            key={`${id}-owner`}
            icon="message"
            title={t("pairing.messageOwner", { handle: owner.handle, name })}
            onPress={() => router.push(`/chat/${owner.id}?subjectType=pairing&subjectId=${id}`)}
          />
        ),
      ])}
      {hasOwnParent && !isReadOnly && (
        <ListRow
          icon="add"
          title={t("geckos.actions.addHatchling")}
          onPress={() => router.push(`/gecko-editor?sireId=${male.id}&damId=${female.id}`)}
        />
      )}
    </ListSection>
  );
}

function PairingResult({ maleId, femaleId }: { maleId: string; femaleId: string }) {
  return (
    <QueryState query={usePairingCheck(maleId, femaleId)} skeleton={<ResultSkeleton />}>
      {(check) => (
        <>
          <WelfareWarning geneOdds={check.geneOdds} reasons={check.reasons} />
          <CoefficientCard check={check} />
          <SharedAncestors check={check} />
          <FemaleReadiness check={check} />
          <GeneOdds check={check} />
          <PairLinks check={check} />
        </>
      )}
    </QueryState>
  );
}

type PairingFormProps = { maleId?: string; femaleId?: string; unsexedName?: string };

function PairingForm({ unsexedName, ...initialIds }: PairingFormProps) {
  const { t } = useTranslation();
  const [maleId, setMaleId] = useState(initialIds.maleId);
  const [femaleId, setFemaleId] = useState(initialIds.femaleId);
  const chosenId = maleId ?? femaleId;

  return (
    <ScrollScreen>
      {unsexedName !== undefined && !chosenId && (
        <Notice tone="warning" message={t("pairing.unsexed", { name: unsexedName })} />
      )}
      <View style={styles.pair}>
        <PairSlot sex="male" geckoId={maleId} onChange={setMaleId} />
        <PairSlot sex="female" geckoId={femaleId} onChange={setFemaleId} />
      </View>
      {maleId && femaleId ? (
        <PairingResult maleId={maleId} femaleId={femaleId} />
      ) : (
        <EmptyState
          icon="pairing"
          title={t("pairing.introTitle")}
          message={t("pairing.introMessage")}
        >
          {chosenId !== undefined && (
            <Button
              variant="tonal"
              icon="sparkles"
              label={t("pairing.findMatches")}
              style={styles.matchesButton}
              onPress={() => router.push(`/geckos/${chosenId}/matches`)}
            />
          )}
        </EmptyState>
      )}
    </ScrollScreen>
  );
}

/** The gecko's sex decides which half of the pair it fills. */
function PairingFormForGecko({ geckoId }: { geckoId: string }) {
  const skeleton = (
    <View style={styles.padded}>
      <ResultSkeleton />
    </View>
  );
  return (
    <QueryState query={useGecko(geckoId)} skeleton={skeleton}>
      {({ id, name, sex }) => (
        <PairingForm
          maleId={sex === "male" ? id : undefined}
          femaleId={sex === "female" ? id : undefined}
          unsexedName={sex === "unsexed" ? name : undefined}
        />
      )}
    </QueryState>
  );
}

type PairingScreenProps = { maleId?: string; femaleId?: string; geckoId?: string };

export function PairingScreen({ geckoId, ...pairIds }: PairingScreenProps) {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t("pairing.title") }} />
      {geckoId ? <PairingFormForGecko geckoId={geckoId} /> : <PairingForm {...pairIds} />}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  skeleton: { gap: spacing.lg },
  padded: { padding: screenPadding },
  matchesButton: { marginTop: spacing.lg },
});
