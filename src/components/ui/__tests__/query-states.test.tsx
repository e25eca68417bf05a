import { fireEvent, screen } from "@testing-library/react-native";

import { ApiError } from "@/api/api-error";
import { PagedList } from "@/components/ui/paged-list";
import { QueryState } from "@/components/ui/query-state";
import { Text } from "@/components/ui/text";
import { renderWithProviders } from "@/testing/render-with-providers";

const serverError = new ApiError(500, { code: "internal_error" });

const renderQuery = (query) =>
  renderWithProviders(
    <QueryState query={query} skeleton={<Text>Skeleton</Text>}>
      {(name) => <Text>{name}</Text>}
    </QueryState>,
  );

it.each([
  ["Skeleton", {}],
  ["You’re offline", { isPaused: true }],
  ["Couldn’t load this", { error: serverError }],
  ["Ember", { data: "Ember", error: serverError }],
  ["Nothing here", { data: "Ember", error: new ApiError(404, { code: "not_found" }) }],
])("shows %s", async (expectedText, query) => {
  await renderQuery(query);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it("keeps a list's rows when its next page fails, and offers Retry", async () => {
  const query = { error: serverError, isFetchNextPageError: true, retry: jest.fn() };
  await renderWithProviders(
    <PagedList
      query={query}
      data={["Ember"]}
      empty={null}
      renderItem={({ item }) => <Text>{item}</Text>}
    />,
  );

  await fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(screen.getByText("Ember")).toBeVisible();
  expect(query.retry).toHaveBeenCalledTimes(1);
});
