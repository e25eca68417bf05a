import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CollectionFallback } from "@/components/geckos/collection-fallback";
import { GeckoNotFound } from "@/components/geckos/gecko-not-found";
import { GeckoRow } from "@/components/geckos/gecko-row";
import { GeckoUnsent } from "@/components/geckos/gecko-unsent";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { QueryState } from "@/components/ui/query-state";
import { ScrollScreen } from "@/components/ui/screen";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { radii, spacing } from "@/constants/theme";
import { useIsGeckoUnsent } from "@/hooks/geckos/use-is-gecko-unsent";
import { useOwnGeckos } from "@/hooks/geckos/use-own-geckos";
import { useShareLink } from "@/hooks/sharing/use-share-link";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useIsOnline } from "@/hooks/use-is-online";
import type { OwnGecko } from "@/state/collection/own-gecko";

import { ActiveLink } from "./active-link";
import { ShareOffer } from "./share-offer";

function ShareSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={150} radius={radii.card} />
      <Skeleton height={150} radius={radii.card} />
      <Skeleton height={150} radius={radii.card} />
    </SkeletonGroup>
  );
}

function LinkSettings({ gecko }: { gecko: OwnGecko }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { query, isChanging, changeError, turnOnLink, turnOffLink } = useShareLink(gecko);

  return (
    <>
      {changeError && <Notice tone="danger" message={getErrorMessage(changeError)} />}
      {!isOnline && query.data && (
        <Notice tone="warning" icon="offline" message={t("sharing.offline")} />
      )}
      <QueryState query={query} skeleton={<ShareSkeleton />} notFound={<GeckoNotFound />}>
        {({ url }) =>
          url ? (
            <ActiveLink gecko={gecko} url={url} isChanging={isChanging} onTurnOff={turnOffLink} />
          ) : (
            <ShareOffer gecko={gecko} isChanging={isChanging} onTurnOn={turnOnLink} />
          )
        }
      </QueryState>
    </>
  );
}

function GeckoSharing({ gecko }: { gecko: OwnGecko }) {
  const isUnsent = useIsGeckoUnsent(gecko.id);
  return (
    <>
      <Card isPadded={false}>
        <GeckoRow gecko={gecko} style={styles.geckoRow} />
      </Card>
      {isUnsent ? <GeckoUnsent /> : <LinkSettings gecko={gecko} />}
    </>
  );
}

export function ShareScreen({ geckoId }: { geckoId: string }) {
  const { t } = useTranslation();
  const collection = useOwnGeckos();
  const gecko = collection.geckos.find(({ id }) => id === geckoId);

  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t("sharing.title") }} />
      {gecko ? <GeckoSharing gecko={gecko} /> : <CollectionFallback collection={collection} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  geckoRow: { paddingHorizontal: spacing.md, paddingVertical: spacing.md },
});
