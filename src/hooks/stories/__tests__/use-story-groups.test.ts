import { act, waitFor } from "@testing-library/react-native";

import { storyKeys } from "@/api/query-keys/stories";
import { apiServer, http } from "@/testing/mock-api";
import { renderHookWithProviders } from "@/testing/render-with-providers";
import { createStoryGroup } from "@/testing/story-factories";
import { setOnline } from "@/testing/test-session";

import { useStoryGroups } from "../use-story-groups";

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it("removes a story from the offline cache after 25 hours", async () => {
  const items = [createStoryGroup({ hoursLeft: 24 })];
  apiServer.use(
    http.get("/stories", ({ response }) => response(200).json({ items, nextCursor: null })),
  );
  const { result, session } = await renderHookWithProviders(() => useStoryGroups().data);
  await waitFor(() => expect(result.current).toHaveLength(1));
  await act(() => setOnline(false));

  jest.setSystemTime(Date.now() + 25 * 60 * 60 * 1000);
  await act(() => jest.advanceTimersByTime(30_000));

  expect(session.queryClient.getQueryData(storyKeys.all)).toEqual([]);
});
