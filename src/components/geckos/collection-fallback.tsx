import { QueryFallback } from "@/components/ui/query-state";
import { SkeletonRows } from "@/components/ui/skeleton";
import type { useOwnGeckos } from "@/hooks/geckos/use-own-geckos";

import { GeckoNotFound } from "./gecko-not-found";

/** What a form shows in place of an own gecko that has not loaded or does not exist. */
export function CollectionFallback({
  collection,
}: {
  collection: ReturnType<typeof useOwnGeckos>;
}) {
  const { isPending, isPaused, error, retry } = collection;
  if (!isPending && !error) return <GeckoNotFound />;
  return (
    <QueryFallback error={error} isPaused={isPaused} onRetry={retry} skeleton={<SkeletonRows />} />
  );
}
