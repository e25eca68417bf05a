import { act, screen } from "@testing-library/react-native";

import { apiServer, http } from "@/testing/mock-api";
import { renderApp } from "@/testing/render-app";

/** The server lists `posts` as they are at the time of each request. */
export async function renderFeed(posts, options) {
  apiServer.use(
    http.get("/feed", ({ response }) => response(200).json({ items: posts, nextCursor: null })),
    http.get("/posts", ({ response }) => response(200).json({ items: posts, nextCursor: null })),
  );
  const app = await renderApp("/", options);
  await screen.findByText(posts[0].text);
  const emitPostEvent = (name, { id, authorId }) =>
    act(async () => app.socket.emitFromServer(name, { postId: id, authorId }));
  return { ...app, emitPostEvent };
}
