import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

import { useRelativeTime } from "@/hooks/use-relative-time";
import { apiServer, http } from "@/testing/mock-api";

import { createComment, openPost, post, pressButton } from "./open-post";

// Every row calls this hook once a render, with its record's creation time.
jest.mock("@/hooks/use-relative-time", () => ({
  useRelativeTime: jest.fn(jest.requireActual("@/hooks/use-relative-time").useRelativeTime),
}));
jest.mock("expo-web-browser", () => ({
  ...jest.requireActual("expo-web-browser"),
  openBrowserAsync: jest.fn(async () => ({ type: "dismiss" })),
}));

function serveThread(thread) {
  apiServer.use(http.get("/comments/{id}/thread", ({ response }) => response(200).json(thread)));
}

describe("reading", () => {
  it("a comment arrives live", async () => {
    const thread = createComment({ text: "Thanks all" });
    serveThread(thread);
    const { socket } = await openPost([]);

    await act(async () =>
      socket.emitFromServer("comment:new", { postId: post.id, commentId: thread.id }),
    );

    expect(await screen.findByText("Thanks all")).toBeOnTheScreen();
  });

  it("a comment by the post’s author has a badge", async () => {
    await openPost([createComment({ author: post.author }), createComment()]);

    expect(await screen.findAllByText("Author")).toHaveLength(1);
  });

  it("an open post subscribes to its events", async () => {
    const { socket } = await openPost([]);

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
