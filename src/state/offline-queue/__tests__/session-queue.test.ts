import { defaultScheduler, notifyManager } from "@tanstack/react-query";

import { keeperKeys } from "@/api/query-keys/keepers";
import { postKeys } from "@/api/query-keys/posts";
import { createDiscoveredKeeper } from "@/testing/discover-factories";
import { createGecko } from "@/testing/gecko-factories";
import { apiServer, http } from "@/testing/mock-api";
import { createPost } from "@/testing/post-factories";
import { startTestSession } from "@/testing/test-session";

import { saveQueueItem } from "../queue-storage";
import { createSessionQueue } from "../session-queue";

// Test sessions notify in a microtask, but the app does so in a later task.
beforeAll(() => notifyManager.setScheduler(defaultScheduler));

it("an item leaves the queue only after observers have received its response", async () => {
  apiServer.use(http.put("/posts/{id}/like", ({ response }) => response(204).empty()));
  const { session, services } = await startTestSession();
  const post = createPost();
  const pages = [{ items: [post], nextCursor: null }];
  session.queryClient.setQueryData(postKeys.feed, { pages, pageParams: [null] });
  const queue = createSessionQueue(session, services);
  const stopSending = queue.startSending(jest.fn());
  // A mounted query subscribes in the same way.
  const observer = jest.fn();
  session.queryClient.getQueryCache().subscribe(notifyManager.batchCalls(observer));

  const payload = { postId: post.id, authorHandle: "mossy", isLiked: true };
  await queue.enqueueAndWait({ type: "setPostLike", payload });
  stopSending();

  expect(observer).toHaveBeenCalledWith(expect.objectContaining({ type: "updated" }));
});

it("a response that arrives after a sign-out writes nothing to the erased storage", async () => {
  const { session, services, sessionStore } = await startTestSession();
  const gecko = createGecko();
  apiServer.use(
    http.patch("/geckos/{id}", async ({ response }) => {
      await sessionStore.getState().endSession(session, "signedOut");
      return response(200).json(gecko);
    }),
    http.delete("/auth/session", ({ response }) => response(204).empty()),
  );
  const queue = createSessionQueue(session, services);
  queue.startSending(jest.fn());

  const payload = { geckoId: gecko.id, name: gecko.name, changes: { notes: "Shy" } };
  await queue.enqueueAndWait({ type: "updateGecko", payload });

  expect(session.storage.getAllKeys()).toEqual([]);
});

it("a follow survives a response that was requested before it", async () => {
  apiServer.use(http.put("/users/{id}/follow", ({ response }) => response(204).empty()));
  const { session, services } = await startTestSession();
  const keeper = { ...createDiscoveredKeeper("Mossy"), isFollowing: false };
  const queryKey = keeperKeys.suggestions;
  const response = Promise.withResolvers();
  const request = session.queryClient.fetchQuery({ queryKey, queryFn: () => response.promise });
  const queue = createSessionQueue(session, services);
  queue.startSending(jest.fn());
  const payload = { keeperId: keeper.id, handle: keeper.handle, isFollowing: true };
  await queue.enqueueAndWait({ type: "setFollow", payload });

  response.resolve({ items: [keeper] });
  await request;

  expect(session.queryClient.getQueryData(queryKey).items[0].isFollowing).toBe(true);
});

it("a failed report does not hold back the block of that keeper", async () => {
  apiServer.use(http.put("/users/{id}/block", ({ response }) => response(204).empty()));
  const { session, services } = await startTestSession();
  const owner = { id: "owner", handle: "cheapcrests" };
  const report = { id: "report", targetType: "post", targetId: "post", reason: "spam" };
  const operation = { type: "createReport", payload: { report, owner } };
  saveQueueItem(session.storage, { id: "item", sequenceNumber: 1, status: "failed", operation });
  const queue = createSessionQueue(session, services);
  queue.startSending(jest.fn());

  const outcome = await queue.enqueueAndWait({ type: "blockUser", payload: owner });

  expect(outcome).toEqual({ status: "sent" });
});
