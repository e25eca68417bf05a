import { act, waitFor } from "@testing-library/react-native";
import { useState } from "react";

import { lineageKeys } from "@/api/query-keys/lineage";
import { useOffspringRows } from "@/hooks/lineage/use-offspring-rows";
import { createHatchlings, serveOffspring } from "@/testing/lineage-factories";
import { renderHookWithProviders } from "@/testing/render-with-providers";

function useOffspringTab() {
  const [isEnabled, setIsEnabled] = useState(false);
  return { rows: useOffspringRows("basalt", { isEnabled, canEdit: false }), setIsEnabled };
}

it("loads the second page after refreshing a stored first page that has not changed", async () => {
  const offspring = createHatchlings(101);
  serveOffspring(offspring);
  const { result, session } = await renderHookWithProviders(useOffspringTab);
  const pages = [{ items: offspring.slice(0, 100), nextCursor: "100" }];
  await act(() =>
    session.queryClient.setQueryData(
      lineageKeys.offspring("basalt"),
      { pages, pageParams: [null] },
      { updatedAt: 1 },
    ),
  );

  await act(() => result.current.setIsEnabled(true));

  await waitFor(() => expect(result.current.rows.at(-1)?.id).toBe("link-hatchling 100"));
});
