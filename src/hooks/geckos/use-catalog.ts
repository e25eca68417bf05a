import { useQuery } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { catalogKey } from "@/api/query-keys/geckos";
import type { Schemas } from "@/api/types";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useLocale } from "@/hooks/use-locale";
import { createTraitLabels, type TraitLabels } from "@/utils/geckos/trait-labels";

const STALE_TIME_MS = 24 * 60 * 60 * 1000;

type Catalog = Schemas["Catalog"];

let lastLabels: { catalog?: Catalog; language: string; labels: TraitLabels } | undefined;

/** Every card asks for the labels, so their indexes are built once and shared. */
function getTraitLabels(catalog: Catalog | undefined, language: string): TraitLabels {
  if (lastLabels?.language !== language || lastLabels.catalog !== catalog) {
    lastLabels = { catalog, language, labels: createTraitLabels(catalog, language) };
  }
  return lastLabels.labels;
}

export function useCatalogQuery() {
  const { api } = useUserSession();
  return useQuery({
    queryKey: catalogKey,
    queryFn: () => unwrapResponse(api.GET("/catalog")),
    staleTime: STALE_TIME_MS,
    meta: { persist: true },
  });
}

/** The trait catalog, kept on the device, and functions that word its ids in the app's language. */
export function useCatalog() {
  const { data: catalog } = useCatalogQuery();
  const { language } = useLocale();
  return { catalog, ...getTraitLabels(catalog, language) };
}
