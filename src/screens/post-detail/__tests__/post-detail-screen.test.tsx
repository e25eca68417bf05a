import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

import { useRelativeTime } from "@/hooks/use-relative-time";
import { createCurrentUser } from "@/testing/factories";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { createPost, createThread } from "@/testing/post-factories";
import { renderApp } from "@/testing/render-app";

// Every row calls this hook once a render, with its record's creation time.
jest.mock("@/hooks/use-relative-time", () => ({
  useRelativeTime: jest.fn(jest.requireActual("@/hooks/use-relative-time").useRelativeTime),
}));
jest.mock("expo-web-browser", () => ({
  ...jest.requireActual("expo-web-browser"),
  openBrowserAsync: jest.fn(async () => ({ type: "dismiss" })),
}));

const post = createPost();
const createComment = (overrides) => createThread({ postId: post.id, ...overrides });
const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const getInput = () => screen.getByPlaceholderText(/^Add a/);

async function openPost(threads, { search = "", user = createCurrentUser() } = {}) {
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

function serveThread(thread) {
  apiServer.use(http.get("/comments/{id}/thread", ({ response }) => response(200).json(thread)));
}

describe("writing", () => {
  it("a reply mentions the commenter and joins the thread", async () => {
    const thread = createComment();
    const { requestBodies } = await openPost([thread]);

    await pressButton("Reply to nordgeck");
    expect(getInput()).toHaveDisplayValue("@nordgeck ");
    await fireEvent.changeText(getInput(), "@nordgeck thanks");
    await pressButton("Send comment");

    await screen.findByRole("button", { name: "Reply to mossy" });
    expect(requestBodies).toEqual([
      { id: expect.any(String), text: "@nordgeck thanks", parentId: thread.id },
    ]);
    expect(getInput()).toHaveDisplayValue("");
  });

  it("a mention completes from the people in the discussion", async () => {
    await openPost([createComment()]);

    await fireEvent.changeText(getInput(), "Ask @nor");
    await pressButton(/@nordgeck/);

    expect(getInput()).toHaveDisplayValue("Ask @nordgeck ");
  });

  it("a refused reply shows the reason and returns to the input", async () => {
    await openPost([createComment()]);
    apiServer.use(
      http.post("/posts/{id}/comments", ({ response }) =>
        response.untyped(createProblemResponse(422, "parent_comment_not_found")),
      ),
    );
    await pressButton("Reply to nordgeck");
    await fireEvent.changeText(getInput(), "A long answer");
    await pressButton("Send comment");

    await screen.findAllByText("Not sent: The comment you answered is no longer there.");
    await pressButton("Edit");

    expect(screen.getByPlaceholderText("Add a comment…")).toHaveDisplayValue("A long answer");
  });

  it("an edit marks the comment and brings the draft back", async () => {
    const user = createCurrentUser();
    const thread = createComment({ author: user, text: "Lovley" });
    apiServer.use(
      http.patch("/comments/{id}", async ({ request, response }) =>
        response(200).json({ ...thread, ...(await request.json()), editedAt: thread.createdAt }),
      ),
    );
    await openPost([thread], { user });
    await fireEvent.changeText(getInput(), "Unfinished");

    await pressButton("Options for mossy’s comment");
    await pressButton("Edit comment");
    await fireEvent.changeText(await screen.findByDisplayValue("Lovley"), "Lovely");
    await pressButton("Save");

    expect(await screen.findByText(/edited/)).toBeOnTheScreen();
    expect(screen.getByText("Lovely")).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue("Unfinished");
  });

  it("is replaced by a notice for a suspended user", async () => {
    await openPost([createComment()], { user: createCurrentUser({ status: "suspended" }) });

    expect(screen.queryByPlaceholderText("Add a comment…")).toBeNull();
    expect(screen.queryByRole("button", { name: "Reply to nordgeck" })).toBeNull();
  });
});

describe("reading", () => {
  it("a comment arrives live, with the Author badge", async () => {
    const thread = createComment({ author: post.author, text: "Thanks all" });
    serveThread(thread);
    const { socket } = await openPost([]);

    await act(async () =>
      socket.emitFromServer("comment:new", { postId: post.id, commentId: thread.id }),
    );

    expect(await screen.findByText("Thanks all")).toBeOnTheScreen();
    expect(screen.getByText("Author")).toBeOnTheScreen();
    expect(socket.emit).toHaveBeenCalledWith("post:subscribe", { postId: post.id });
  });

  it("a deleted reply disappears live", async () => {
    const thread = createComment();
    const reply = createComment({ parentId: thread.id, text: "Oops" });
    serveThread(thread);
    const { socket } = await openPost([
      { ...thread, replyCount: 1, replies: { items: [reply], nextCursor: null } },
    ]);
    await screen.findByText("Oops");

    await act(async () =>
      socket.emitFromServer("comment:deleted", { postId: post.id, commentId: reply.id }),
    );

    await waitFor(() => expect(screen.queryByText("Oops")).toBeNull());
    expect(screen.queryByText(/more repl/)).toBeNull();
  });

  it("more replies load on request", async () => {
    const thread = createComment({ replyCount: 1 });
    const items = [createComment({ parentId: thread.id, text: "Third" })];
    apiServer.use(
      http.get("/comments/{id}/replies", ({ response }) =>
        response(200).json({ items, nextCursor: null }),
      ),
    );
    await openPost([thread]);

    await pressButton("View 1 more reply");

    expect(await screen.findByText("Third")).toBeOnTheScreen();
    expect(screen.queryByText(/more repl/)).toBeNull();
  });

  it("expanded replies stay open after a reconnect, as the server now has them", async () => {
    const thread = createComment({ replyCount: 2, replies: { items: [], nextCursor: "cursor" } });
    const items = ["Kept", "Deleted"].map((text) => createComment({ parentId: thread.id, text }));
    apiServer.use(
      http.get("/comments/{id}/replies", ({ response }) =>
        response(200).json({ items, nextCursor: null }),
      ),
    );
    const { socket } = await openPost([thread]);
    await pressButton("View 2 more replies");
    await screen.findByText("Deleted");

    await act(async () => socket.close());
    items.pop();
    await act(async () => socket.connect());

    await waitFor(() => expect(screen.queryByText("Deleted")).toBeNull());
    expect(screen.getByText("Kept")).toBeOnTheScreen();
    expect(screen.queryByText(/more repl/)).toBeNull();
  });

  it("a web address in a comment opens in the browser", async () => {
    await openPost([createComment({ text: "See example.com/shedding." })]);

    await fireEvent.press(await screen.findByRole("link", { name: "example.com/shedding" }));

    expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/shedding");
  });

  it("a linked comment shows although it is not on the first page", async () => {
    const thread = createComment({ text: "Linked" });
    serveThread(thread);

    await openPost([createComment()], { search: `?commentId=${thread.id}` });

    expect(await screen.findByText("Linked")).toBeOnTheScreen();
  });

  it("a link to a removed comment says so", async () => {
    await openPost([], { search: "?commentId=removed" });

    expect(await screen.findByText("That comment is no longer available.")).toBeOnTheScreen();
  });

  it("liking a comment renders no other row", async () => {
    const threads = [createComment({ author: post.author }), createComment()];
    apiServer.use(http.put("/comments/{id}/like", ({ response }) => response(204).empty()));
    await openPost(threads);
    await screen.findByRole("button", { name: "Reply to nordgeck" });
    useRelativeTime.mockClear();

    await pressButton("Like nordgeck’s comment, 0 likes");
    await screen.findByRole("button", { name: "Unlike nordgeck’s comment, 1 like" });

    expect(useRelativeTime.mock.calls.flat()).not.toContain(threads[0].createdAt);
  });
});
