import { useQuery } from "@tanstack/react-query";

import { ApiError } from "@/api/api-error";
import { unwrapResponse } from "@/api/client";
import type { PhotoSource } from "@/api/photo-source";
import { geckoKeys } from "@/api/query-keys/geckos";
import type { Schemas } from "@/api/types";
import { useCurrentUser } from "@/hooks/session/use-current-user";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useOwnWeights } from "@/hooks/weights/use-own-weights";
import { usePlatformServices } from "@/platform/platform-context";
import { toPhotoSource, type OwnGecko, type OwnWeightEntry } from "@/state/collection/own-gecko";

import { useIsGeckoUnsent } from "./use-is-gecko-unsent";
import { useOwnGeckos } from "./use-own-geckos";

export type DisplayedGecko = Omit<OwnGecko, "photos"> & {
  photos: PhotoSource[];
  owner: Schemas["UserSummary"];
  /** Oldest first. */
  weights: OwnWeightEntry[];
  /** True until the server has received the gecko. */
  isUnsent?: boolean;
};

/** A malformed id in a link fails validation, which to the reader means the same as a 404. */
function rethrowAsNotFound(error: unknown): never {
  const isInvalidId = error instanceof ApiError && error.status === 422;
  throw isInvalidId ? new ApiError(404, { code: "not_found" }) : error;
}

/**
 * An own gecko comes from the device, with queued changes applied; any other from the server.
 * Without `geckoId` there is no request and no data.
 */
export function useGecko(geckoId = "") {
  const { api } = useUserSession();
  const { photoFiles } = usePlatformServices();
  const owner = useCurrentUser();
  const ownGecko = useOwnGeckos().geckos.find(({ id }) => id === geckoId);
  const weights = useOwnWeights(geckoId);
  const isUnsent = useIsGeckoUnsent(geckoId);
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: geckoKeys.detail(geckoId),
    queryFn: ({ signal }): Promise<DisplayedGecko> =>
      unwrapResponse(api.GET("/geckos/{id}", { params: { path: { id: geckoId } }, signal })).catch(
        rethrowAsNotFound,
      ),
    enabled: geckoId !== "" && !ownGecko,
  });
  if (!ownGecko) return { data, error, isPaused, refetch };

  const photos = ownGecko.photos.map((photo) => toPhotoSource(photo, photoFiles.getFileUri));
  const gecko: DisplayedGecko = { ...ownGecko, photos, owner, weights, isUnsent };
  return { data: gecko, error: null, isPaused: false, refetch };
}
