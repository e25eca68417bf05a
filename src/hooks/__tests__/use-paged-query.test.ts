import { act, waitFor } from "@testing-library/react-native";

import { ApiError } from "@/api/api-error";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { renderHookWithProviders } from "@/testing/render-with-providers";

async function renderPagedQuery() {
  const fetchPage = jest.fn(async ({ cursor }) =>
    cursor ? { items: ["b"], nextCursor: null } : { items: ["a"], nextCursor: "second" },
  );
  const { result } = await renderHookWithProviders(() =>
    usePagedQuery({ queryKey: ["list"], fetchPage }),
  );
  await waitFor(() => expect(result.current.items).toEqual(["a"]));
  return { result, fetchPage };
}

it("a failed page keeps the earlier items, and retry loads it", async () => {
  const { result, fetchPage } = await renderPagedQuery();
  fetchPage.mockRejectedValueOnce(new ApiError(429, { code: "rate_limited" }));

  await act(async () => result.current.loadMore());
  await waitFor(() => expect(result.current.isFetchNextPageError).toBe(true));
  expect(result.current.items).toEqual(["a"]);

  await act(async () => result.current.retry());
  await waitFor(() => expect(result.current.items).toEqual(["a", "b"]));
});

it("loads a page that was asked for during a refetch", async () => {
  const { result, fetchPage } = await renderPagedQuery();
  const refetch = Promise.withResolvers();
  fetchPage.mockReturnValueOnce(refetch.promise);
  await act(async () => result.current.retry());

  await act(async () => result.current.loadMore());
  await act(async () => refetch.resolve({ items: ["a"], nextCursor: "second" }));

  await waitFor(() => expect(result.current.items).toEqual(["a", "b"]));
});

it("refresh requests only the first page", async () => {
  const { result, fetchPage } = await renderPagedQuery();
  await act(async () => result.current.loadMore());
  await waitFor(() => expect(result.current.items).toEqual(["a", "b"]));
  fetchPage.mockClear();

  await act(() => result.current.refreshList());

  expect(fetchPage).toHaveBeenCalledTimes(1);
  expect(result.current.items).toEqual(["a"]);
});
