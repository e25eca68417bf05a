import { useEffect } from "react";

import { isNotFoundError } from "@/api/api-error";
import { unwrapResponse } from "@/api/client";
import { postKeys } from "@/api/query-keys/posts";
import type { Schemas } from "@/api/types";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useSocketEvent } from "@/hooks/use-socket-event";
import { useSocketReconnect } from "@/hooks/use-socket-reconnect";
import { removeCachedComment, storeThread } from "@/state/posts/comment-cache";

/** Applies other keepers' comments, edits and deletions to an open post. */
export function useLiveComments(postId: string): void {
  const { api, socket, queryClient } = useUserSession();

  useEffect(() => {
    const subscribeToPost = () => void socket.emit("post:subscribe", { postId });
    if (socket.connected) subscribeToPost();
    socket.on("connect", subscribeToPost);
    return () => {
      socket.off("connect", subscribeToPost);
      // The same post can be open twice in the stack, and the two share one room.
      const query = queryClient.getQueryCache().find({ queryKey: postKeys.detail(postId) });
      if (socket.connected && !query?.isActive()) socket.emit("post:unsubscribe", { postId });
    };
  }, [postId, queryClient, socket]);

  function reloadPost() {
    void queryClient.invalidateQueries(
      { queryKey: postKeys.detail(postId) },
      { cancelRefetch: false },
    );
  }

  async function reloadComment(event: Schemas["CommentEvent"]) {
    if (event.postId !== postId) return;
    const id = event.commentId;
    await unwrapResponse(api.GET("/comments/{id}/thread", { params: { path: { id } } })).then(
      (thread) => {
        const isGone = thread.id !== id && !thread.replies.items.some((reply) => reply.id === id);
        if (isGone) removeCachedComment(queryClient, { id, postId, parentId: thread.id });
        storeThread(queryClient, thread);
      },
      (error: unknown) => {
        if (isNotFoundError(error))
          removeCachedComment(queryClient, { id, postId, parentId: null });
        else reloadPost();
      },
    );
  }

  useSocketEvent("comment:new", reloadComment);
  useSocketEvent("comment:changed", reloadComment);
  useSocketEvent("comment:deleted", reloadComment);
  // Unlike `reloadPost`, this restarts a request in flight, which may predate the lost events.
  useSocketReconnect(
    () => void queryClient.invalidateQueries({ queryKey: postKeys.detail(postId) }),
  );
}
