import { i18n } from "@/i18n";
import { createActivityItem } from "@/testing/safety-factories";

import { insertPeriodHeadings } from "../activity-periods";
import { buildActivityRowModel } from "../activity-row-model";

function buildModel(fields, language = "en") {
  return buildActivityRowModel(createActivityItem(fields), i18n.getFixedT(language));
}

function getSentence(fields, language = "en") {
  return buildModel(fields, language)
    .sentence.map(({ text }) => text)
    .join("");
}

const decision = { targetType: "post", targetId: "p1", isStory: false, reason: "spam", note: null };

describe("an Activity row", () => {
  it.each([
    [0, "fernhouse liked your post."],
    [1, "fernhouse and 1 other liked your post."],
    [11, "fernhouse and 11 others liked your post."],
  ])("words a like with %i others", (otherActorCount, expectedSentence) => {
    expect(getSentence({ kind: "postLike", otherActorCount })).toBe(expectedSentence);
  });

  it("words a group of likes in Korean", () => {
    expect(getSentence({ kind: "postLike", otherActorCount: 1 }, "ko")).toBe(
      "fernhouse님 외 1명이 내 게시물을 좋아해요.",
    );
  });

  it("keeps markup and template syntax in a comment as text", () => {
    expect(getSentence({ kind: "comment", text: "<b>{{actor}}</b> $t(common.ok)" })).toBe(
      "fernhouse commented: “<b>{{actor}}</b> $t(common.ok)”",
    );
  });

  it("does not name a gecko that the user cannot see", () => {
    expect(getSentence({ kind: "linkVerified", gecko: { id: "g1", name: "Pumpkin" } })).toBe(
      "fernhouse verified a gecko as a parent of Pumpkin.",
    );
  });

  it("gives the reason and the note of a decision", () => {
    const fields = { kind: "contentHidden", decision: { ...decision, note: "No ads, please." } };

    expect(buildModel(fields).details).toEqual([
      "Reason: Spam",
      "Moderator’s note: No ads, please.",
    ]);
  });

  it.each([
    [{ kind: "postLike", postId: "p1" }, "/posts/p1"],
    [{ kind: "reply", postId: "p1", commentId: "c1" }, "/posts/p1?commentId=c1"],
    [{ kind: "follow", actor: { id: "u1", handle: "mossy" } }, "/keepers/u1"],
    [{ kind: "linkVerified", gecko: { id: "g1", name: "Chili" } }, "/geckos/g1?tab=lineage"],
    [{ kind: "contentHidden", decision }, "/posts/p1"],
    [{ kind: "contentHidden", decision: { ...decision, targetType: "message" } }, null],
  ])("opens the exact target of %j", (fields, expectedHref) => {
    expect(buildModel(fields).href).toBe(expectedHref);
  });
});

describe("insertPeriodHeadings", () => {
  it("starts each period once, by the local calendar", () => {
    const [morning, midnight, lastNight, lastMonth] = [
      new Date(2027, 0, 10, 8),
      new Date(2027, 0, 10, 0),
      new Date(2027, 0, 9, 23, 59),
      new Date(2026, 11, 10),
    ].map((date) => ({ createdAt: date.toISOString() }));

    const rows = insertPeriodHeadings(
      [morning, midnight, lastNight, lastMonth],
      new Date(2027, 0, 10, 9),
    );

    expect(rows).toEqual([
      "today",
      morning,
      midnight,
      "yesterday",
      lastNight,
      "earlier",
      lastMonth,
    ]);
  });
});
