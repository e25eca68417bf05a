import { defaultScheduler, notifyManager } from "@tanstack/react-query";

import { postKeys } from "@/api/query-keys/posts";
import { apiServer, http } from "@/testing/mock-api";
import { createPost } from "@/testing/post-factories";
import { startTestSession } from "@/testing/test-session";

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
