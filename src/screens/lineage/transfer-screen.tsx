import { router, type Href } from "expo-router";
import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { GeckoRow } from "@/components/geckos/gecko-row";
import { KeeperRow } from "@/components/keepers/keeper-row";
import { PendingTransferNotice } from "@/components/lineage/pending-transfer-notice";
import { PrivateAncestorsNotice } from "@/components/lineage/private-ancestors-notice";
import { Card } from "@/components/ui/card";
import { NotFoundState } from "@/components/ui/error-state";
import { HeaderAction } from "@/components/ui/header-buttons";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { QueryState } from "@/components/ui/query-state";
import { ReadOnlyNotice } from "@/components/ui/read-only-notice";
import { FormScreen } from "@/components/ui/screen";
import { ListSection } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { TextField } from "@/components/ui/text-field";
import { cardPadding, spacing } from "@/constants/theme";
import { useGecko, type DisplayedGecko } from "@/hooks/geckos/use-gecko";
import { useKeeperSearch } from "@/hooks/keepers/use-keeper-search";
import { useOwnership } from "@/hooks/lineage/use-lineage-queries";
import { useTransferForm } from "@/hooks/lineage/use-transfer-form";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useFormatters } from "@/hooks/use-formatters";
import { joinLabels } from "@/utils/join-labels";

const MAX_SUGGESTED_KEEPER_COUNT = 3;

function TransferredNotes({ gecko }: { gecko: DisplayedGecko }) {
  const { t } = useTranslation();
  const { formatDate, formatGrams } = useFormatters();
  const isReadOnly = useIsReadOnly();
  const notedWeights = gecko.weights.flatMap(({ note, ...entry }) =>
    note ? [{ ...entry, note }] : [],
  );
  const hasNotes = gecko.notes !== "" || notedWeights.length > 0;
  const createOpener = (href: Href) => (isReadOnly ? undefined : () => router.push(href));

  return (
    <ListSection
      title={t("lineage.transfer.notesTitle")}
      footer={hasNotes ? t("lineage.transfer.notesFooter") : undefined}
    >
      {!hasNotes && <ListRow title={t("lineage.transfer.noNotes")} />}
      {gecko.notes !== "" && (
        <ListRow title={gecko.notes} onPress={createOpener(`/gecko-editor?id=${gecko.id}`)} />
      )}
      {notedWeights.map(({ id, note, date, grams }) => (
        <ListRow
          key={id}
          title={note}
          subtitle={joinLabels([formatDate(date), formatGrams(grams)])}
          onPress={createOpener(`/geckos/${gecko.id}/weight?entryId=${id}`)}
        />
      ))}
    </ListSection>
  );
}

function RecipientFields({ gecko }: { gecko: DisplayedGecko }) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const { text, handle, error, isSending, changeText, sendTransfer } = useTransferForm(gecko.id);
  const { keepers } = useKeeperSearch(handle === "" ? null : handle);
  const recipient = keepers.find((keeper) => keeper.handle.toLowerCase() === handle.toLowerCase());
  const shownKeepers = recipient ? [recipient] : keepers.slice(0, MAX_SUGGESTED_KEEPER_COUNT);
  // The server would transfer its own copy, with the notes that a queued edit has removed here.
  const hasUnsentChanges = gecko.syncStatus !== undefined;

  return (
    <>
      <Stack.Screen
        options={{
          headerRight: () => (
            <HeaderAction
              label={t("common.send")}
              isLoading={isSending}
              isDisabled={isReadOnly || hasUnsentChanges || handle === ""}
              onPress={() => void sendTransfer()}
            />
          ),
        }}
      />
      {hasUnsentChanges && (
        <Notice
          tone="warning"
          icon="outbox"
          message={t("lineage.transfer.unsentChanges", { name: gecko.name })}
          action={{ label: t("geckos.detail.openOutbox"), onPress: () => router.push("/outbox") }}
        />
      )}
      <TextField
        label={t("lineage.transfer.handle")}
        leading={<Icon name="mention" size={18} color="textSecondary" />}
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={error}
        onChangeText={changeText}
      />
      {shownKeepers.length > 0 && (
        <ListSection>
          {shownKeepers.map((keeper) => (
            <KeeperRow
              key={keeper.id}
              keeper={keeper}
              trailing={keeper === recipient && <Icon name="checkCircle" color="accent" />}
              onPress={() => changeText(keeper.handle)}
            />
          ))}
        </ListSection>
      )}
      <Notice message={t("lineage.transfer.explanation", { name: gecko.name })} />
    </>
  );
}

function TransferForm({ gecko }: { gecko: DisplayedGecko }) {
  const pendingTransfer = useOwnership(gecko.id).data?.pendingTransfer;
  return (
    <FormScreen>
      <ReadOnlyNotice />
      <Card isPadded={false}>
        <GeckoRow gecko={gecko} style={styles.gecko} />
      </Card>
      {pendingTransfer ? (
        <>
          <Stack.Screen options={{ headerRight: undefined }} />
          <PendingTransferNotice transfer={pendingTransfer} geckoName={gecko.name} />
        </>
      ) : (
        <RecipientFields gecko={gecko} />
      )}
      <PrivateAncestorsNotice geckoId={gecko.id} />
      <TransferredNotes gecko={gecko} />
    </FormScreen>
  );
}

export function TransferScreen({ geckoId }: { geckoId: string }) {
  const { t } = useTranslation();
  const { userId } = useUserSession();
  return (
    <>
      <Stack.Screen options={{ title: t("lineage.transfer.title") }} />
      <QueryState query={useGecko(geckoId)} skeleton={<SkeletonRows count={3} />}>
        {(gecko) => (gecko.ownerId === userId ? <TransferForm gecko={gecko} /> : <NotFoundState />)}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  gecko: { paddingHorizontal: cardPadding, paddingVertical: spacing.md },
});
