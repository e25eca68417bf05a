import { createThread } from "@/testing/post-factories";

import { buildCommentRows } from "../comment-rows";

const createUnsentItem = (id, threadId) => ({
  operation: { payload: { id, replyTarget: threadId ? { threadId } : null } },
});
const getKeys = (rows) => rows.map(({ key }) => key);

it("puts each unsent comment at the end of its thread", () => {
  const replies = { items: [createThread({ id: "reply" })], nextCursor: "next" };
  const threads = [createThread({ id: "a", replyCount: 2, replies }), createThread({ id: "b" })];

  const rows = buildCommentRows(threads, [
    createUnsentItem("comment"),
    createUnsentItem("answer", "a"),
  ]);

  expect(getKeys(rows)).toEqual(["a", "reply", "replies:a", "answer", "b", "comment"]);
});

it("still shows an unsent reply whose thread is gone", () => {
  expect(getKeys(buildCommentRows([], [createUnsentItem("answer", "deleted")]))).toEqual([
    "answer",
  ]);
});

it("shows a comment once when its event arrives before its response", () => {
  const rows = buildCommentRows([createThread({ id: "a" })], [createUnsentItem("a")]);

  expect(rows.map(({ type }) => type)).toEqual(["comment"]);
});

it("sorts a live comment after the older ones of a later page, once", () => {
  const [first, second, live] = ["first", "second", "live"].map((id) => createThread({ id }));

  expect(getKeys(buildCommentRows([first, live, second, live], []))).toEqual([
    "first",
    "second",
    "live",
  ]);
});

it("moves the thread of a linked reply to the top", () => {
  const replies = { items: [createThread({ id: "reply" })], nextCursor: null };
  const threads = [createThread({ id: "a" }), createThread({ id: "b", replyCount: 1, replies })];

  expect(getKeys(buildCommentRows(threads, [], "reply"))).toEqual(["b", "reply", "a"]);
});
