import { fireEvent, screen } from "@testing-library/react-native";

import { createCurrentUser } from "@/testing/factories";
import { apiServer, http } from "@/testing/mock-api";
import { createPost, createThread } from "@/testing/post-factories";
import { renderApp } from "@/testing/render-app";

export const post = createPost();
export const createComment = (overrides) => createThread({ postId: post.id, ...overrides });
export const pressButton = async (name) =>
  fireEvent.press(await screen.findByRole("button", { name }));

export async function openPost(threads, { search = "", user = createCurrentUser() } = {}) {
  const requestBodies = [];
  apiServer.use(
    http.get("/posts/{id}", ({ response }) =>
      response(200).json({ ...post, comments: { items: threads, nextCursor: null } }),
    ),
    http.post("/posts/{id}/comments", async ({ request, response }) => {
      const body = await request.json();
      requestBodies.push(body);
      return response(201).json({ ...createComment({ ...body, author: user }), isDeleted: false });
    }),
  );
  const app = await renderApp(`/posts/${post.id}${search}`, { user });
  await screen.findByText(post.text);
  return { ...app, requestBodies };
}
