import { randomUUID } from "expo-crypto";

import type { Schemas } from "@/api/types";

import { createUserSummary } from "./factories";

const CREATED_AT = "2026-01-01T00:00:00.000Z";

export function createActivityItem(
  overrides: Partial<Schemas["ActivityItem"]> = {},
): Schemas["ActivityItem"] {
  return {
    id: randomUUID(),
    kind: "follow",
    actor: { ...createUserSummary(), isFollowing: false, followsViewer: true },
    otherActorCount: 0,
    postId: null,
    commentId: null,
    text: null,
    gecko: null,
    parentGecko: null,
    photo: null,
    decision: null,
    isRead: true,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createModerationCase(
  overrides: Partial<Schemas["ModerationCase"]> = {},
): Schemas["ModerationCase"] {
  return {
    id: randomUUID(),
    targetType: "post",
    targetId: randomUUID(),
    author: createUserSummary({ handle: "cheapcrests" }),
    authorStatus: "active",
    earlierActionCount: 0,
    isHidden: false,
    evidence: { text: "Ten adults in one tub", photos: [] },
    laterEvidence: [],
    reportCount: 1,
    reasonCounts: [{ reason: "animalWelfare", count: 1 }],
    details: [],
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createModerationAction(
  overrides: Partial<Schemas["ModerationAction"]> = {},
): Schemas["ModerationAction"] {
  return {
    id: randomUUID(),
    type: "hide",
    targetType: "post",
    targetId: randomUUID(),
    authorHandle: "cheapcrests",
    moderatorHandle: "mod_ines",
    reason: "animalWelfare",
    note: null,
    evidence: null,
    createdAt: CREATED_AT,
    undoneByHandle: null,
    undoneAt: null,
    ...overrides,
  };
}
