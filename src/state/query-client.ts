import { QueryClient } from "@tanstack/react-query";

import { ApiError } from "@/api/api-error";

const MAX_RETRY_COUNT = 2;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return error instanceof ApiError && error.isTransient && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: 30_000, retry: shouldRetryQuery },
      // Writes that must survive being offline use the offline queue; the rest fail at once.
      mutations: { networkMode: "always" },
    },
  });
}
