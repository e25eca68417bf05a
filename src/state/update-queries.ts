import type { QueryClient, QueryFilters } from "@tanstack/react-query";

/**
 * Applies a local change to the data of each query that matches `filters`. `update` must be
 * idempotent: a response in flight may predate the change, so it runs again after that response.
 */
export function updateQueries<Data>(
  queryClient: QueryClient,
  filters: QueryFilters,
  update: (data: Data) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    const applyUpdate = () => {
      const data = queryClient.getQueryData<Data>(query.queryKey);
      if (data === undefined) return;
      const updatedData = update(data);
      if (updatedData === data) return;

      // A local change says nothing about the age of the rest of the data.
      const { dataUpdatedAt, isInvalidated } = query.state;
      queryClient.setQueryData<Data>(query.queryKey, updatedData, { updatedAt: dataUpdatedAt });
      if (isInvalidated) query.invalidate();
    };
    applyUpdate();
    if (query.state.fetchStatus !== "idle") query.promise?.then(applyUpdate, () => undefined);
  }
}
