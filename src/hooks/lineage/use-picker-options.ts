import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { LIMITS } from "@/api/limits";
import type { PhotoSource } from "@/api/photo-source";
import { lineageKeys } from "@/api/query-keys/lineage";
import type { Schemas } from "@/api/types";
import { useCatalog } from "@/hooks/geckos/use-catalog";
import { useOwnGeckos } from "@/hooks/geckos/use-own-geckos";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import type { OwnGecko } from "@/state/collection/own-gecko";
import { isInKeepersCare, searchGeckos, sortGeckos } from "@/utils/geckos/collection-filter";
import { countCharacters, normalizeSearchText } from "@/utils/text";

import { useExternalAncestors } from "./use-lineage-queries";

export type PickerOption = {
  source: "own" | "external" | "other";
  id: string;
  name: string;
  sex: Schemas["GeckoSex"];
  coverPhoto: PhotoSource | null;
  morph?: string;
  traits?: string[];
  /** The ID code, or an external ancestor's breeder. */
  detail: string | null;
  ownerHandle?: string;
  /** Set for an own gecko that is sold or deceased. */
  inactiveStatus?: Schemas["GeckoStatus"];
};

const HANDLE_PATTERN = /(?:^|\s)@(\w{3,20})(?=\s|$)/;

/** "MK-25-004 @mossy" searches one keeper's geckos, because ID codes repeat across owners. */
function parseIdCodeQuery(text: string) {
  return {
    idCode: text.replace(HANDLE_PATTERN, "").trim(),
    handle: HANDLE_PATTERN.exec(text)?.[1],
  };
}

function useIdCodeSearch(text: string) {
  const { api } = useUserSession();
  const debouncedText = useDebouncedValue(text);
  const query = parseIdCodeQuery(debouncedText);
  const isEnabled = query.idCode !== "" && countCharacters(query.idCode) <= LIMITS.idCodeMaxLength;
  const { data, error, isFetching, isPaused, refetch } = useQuery({
    queryKey: lineageKeys.idCodeSearch(debouncedText),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/parent-candidates", { params: { query }, signal })),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
  return {
    geckos: isEnabled && text !== "" ? (data?.items ?? []) : [],
    status: { error, isPaused, isSearching: isFetching || text !== debouncedText, retry: refetch },
  };
}

function toOwnOption(gecko: OwnGecko): PickerOption {
  return { ...gecko, source: "own", detail: gecko.idCode };
}

/** Own geckos and external ancestors match by name too; other keepers' only by ID code. */
export function usePickerOptions(query: string) {
  const text = query.trim();
  const { getTraitSearchText } = useCatalog();
  const sortedGeckos = sortGeckos(useOwnGeckos().geckos, "name");
  const externalAncestors = useExternalAncestors().data?.items ?? [];
  const search = useIdCodeSearch(text);

  const ownGeckos = searchGeckos(sortedGeckos, text, getTraitSearchText);
  const ownOptions: PickerOption[] = [
    ...ownGeckos.filter(isInKeepersCare).map(toOwnOption),
    ...ownGeckos
      .filter((gecko) => !isInKeepersCare(gecko))
      .map((gecko) => ({ ...toOwnOption(gecko), inactiveStatus: gecko.status })),
  ];
  const externalOptions = externalAncestors
    .filter(({ name }) => normalizeSearchText(name).includes(normalizeSearchText(text)))
    .map(toExternalOption);
  const otherOptions = search.geckos.map((gecko): PickerOption => ({
    ...gecko,
    source: "other",
    detail: gecko.idCode,
    ownerHandle: gecko.owner.handle,
  }));
  return { options: [...ownOptions, ...otherOptions, ...externalOptions], search: search.status };
}

export function toExternalOption(ancestor: Schemas["ExternalAncestor"]): PickerOption {
  return { ...ancestor, source: "external", coverPhoto: null, detail: ancestor.breederName };
}
