import type { ReactNode } from "react";

import { isNotFoundError } from "@/api/api-error";

import { ErrorState, NotFoundState, OfflineState } from "./error-state";

type QueryFallbackProps = {
  error: unknown;
  isPaused?: boolean;
  onRetry: () => void;
  skeleton: ReactNode;
  notFound?: ReactNode;
};

/** What a query without data shows: not found, offline, an error with Retry, or its skeleton. */
export function QueryFallback({
  error,
  isPaused,
  onRetry,
  skeleton,
  notFound,
}: QueryFallbackProps) {
  if (isNotFoundError(error)) return notFound ?? <NotFoundState />;
  if (isPaused) return <OfflineState />;
  if (error) return <ErrorState error={error} onRetry={onRetry} />;
  return skeleton;
}

type QueryStateProps<Data> = Pick<QueryFallbackProps, "skeleton" | "notFound"> & {
  query: { data: Data | undefined; error: unknown; isPaused: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Renders `children` with the query's data. Cached data outlives every error but a 404. */
export function QueryState<Data>({ query, children, ...props }: QueryStateProps<Data>) {
  const { data, error, isPaused, refetch } = query;
  if (data !== undefined && !isNotFoundError(error)) return children(data);
  return <QueryFallback {...props} error={error} isPaused={isPaused} onRetry={refetch} />;
}
