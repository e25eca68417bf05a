import { act } from "@testing-library/react-native";

import { postKeys } from "@/api/query-keys/posts";
import { useAllQueueItems } from "@/hooks/offline-queue/use-queue-items";
import { saveQueueItem } from "@/state/offline-queue/queue-storage";
import { openUserStorage } from "@/state/session/user-session";
import { createCurrentUser, createUserSummary } from "@/testing/factories";
import { createPost } from "@/testing/post-factories";
import { renderHookWithProviders } from "@/testing/render-with-providers";
import { setOnline } from "@/testing/test-session";

import { useBlockUser } from "../use-block-user";

it("an offline block removes that keeper's cached posts at once", async () => {
  const author = createUserSummary();
  const otherPost = createPost();
  const items = [createPost({ author, authorId: author.id }), otherPost];
  const { result, session } = await renderHookWithProviders(useBlockUser);
  session.queryClient.setQueryData(postKeys.feed, { pages: [{ items }], pageParams: [null] });
  await setOnline(false);

  await act(() => result.current(author));

  expect(session.queryClient.getQueryData(postKeys.feed).pages[0].items).toEqual([otherPost]);
});

it("a failed report of that keeper is queued again ahead of the block", async () => {
  const user = createCurrentUser();
  const owner = createUserSummary();
  const operation = { type: "createReport", payload: { report: { id: "report" }, owner } };
  const failedItem = { id: "item", sequenceNumber: 1, status: "failed", operation };
  saveQueueItem(openUserStorage(user.id), failedItem);
  const useBlocking = () => ({ blockUser: useBlockUser(), items: useAllQueueItems() });
  const { result } = await renderHookWithProviders(useBlocking, { user });
  await setOnline(false);

  await act(() => result.current.blockUser(owner));

  expect(result.current.items).toMatchObject([
    { status: "pending", operation: { type: "createReport" } },
    { status: "pending", operation: { type: "blockUser" } },
  ]);
});
