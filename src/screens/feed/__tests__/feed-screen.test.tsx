import { act, fireEvent, screen } from "@testing-library/react-native";

import { createCurrentUser } from "@/testing/factories";
import { apiServer, http } from "@/testing/mock-api";
import { createPost } from "@/testing/post-factories";

import { renderFeed } from "./render-feed";

const pressButton = (name) => fireEvent.press(screen.getAllByRole("button", { name })[0]);

describe("new posts", () => {
  it("wait behind the pill until it is tapped", async () => {
    const posts = [createPost({ text: "Old" })];
    const { emitPostEvent } = await renderFeed(posts);

    posts.unshift(createPost({ text: "New" }));
    await emitPostEvent("feed:new", posts[0]);
    expect(screen.queryByText("New")).toBeNull();
    await pressButton("1 new post");

    expect(await screen.findByText("New")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /new post$/ })).toBeNull();
  });

  it("are counted once, and not when already shown or deleted", async () => {
    const [shownPost, newPost, deletedPost] = [createPost(), createPost(), createPost()];
    const { emitPostEvent } = await renderFeed([shownPost]);

    for (const post of [shownPost, newPost, newPost, deletedPost])
      await emitPostEvent("feed:new", post);
    await emitPostEvent("post:deleted", deletedPost);

    expect(screen.getByRole("button", { name: "1 new post" })).toBeOnTheScreen();
  });

  it("that arrived during a disconnect are counted on reconnect", async () => {
    const posts = [createPost({ text: "Old" })];
    const { socket } = await renderFeed(posts);
    await act(async () => socket.close());

    posts.unshift(createPost({ text: "New" }), createPost({ text: "New" }));
    await act(async () => socket.connect());

    expect(await screen.findByRole("button", { name: "2 new posts" })).toBeOnTheScreen();
    expect(screen.queryByText("New")).toBeNull();
  });
});

it("a comment elsewhere updates the count in place", async () => {
  const post = createPost({
    isNearby: true,
    author: { ...createPost().author, isFollowing: false },
  });
  const { socket } = await renderFeed([post]);
  const changedPost = { ...post, commentCount: 1, isNearby: undefined };
  apiServer.use(
    http.get("/posts", ({ response }) =>
      response(200).json({ items: [changedPost], nextCursor: null }),
    ),
  );

  await act(async () =>
    socket.emitFromServer("comment:new", { postId: post.id, commentId: post.id }),
  );

  expect(await screen.findByRole("button", { name: "1 comment" })).toBeOnTheScreen();
  expect(screen.getByText(/Nearby/)).toBeOnTheScreen();
});

it("the author can delete a post after confirming", async () => {
  const user = createCurrentUser();
  const post = createPost({ author: { ...user, isFollowing: false, followsViewer: false } });
  apiServer.use(http.delete("/posts/{id}", ({ response }) => response(204).empty()));
  const { services } = await renderFeed([post], { user });

  await pressButton("Options for Mossy’s post");
  await pressButton("Delete post");

  expect(await screen.findByText("Follow keepers or post your first gecko")).toBeOnTheScreen();
  expect(services.showConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ title: "Delete this post?" }),
  );
});

it("sharing sends a link that opens the post", async () => {
  const post = createPost();
  const { services } = await renderFeed([post]);

  await pressButton("Share post");

  expect(services.sharing.shareLink).toHaveBeenCalledWith({
    url: expect.stringMatching(`/open/posts/${post.id}$`),
  });
});

it("a tap on the caption opens the post", async () => {
  const post = createPost();
  const { getPathname } = await renderFeed([post]);

  await fireEvent.press(screen.getByText(post.text));

  expect(getPathname()).toBe(`/posts/${post.id}`);
});
