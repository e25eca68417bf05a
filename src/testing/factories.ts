import { randomUUID } from "expo-crypto";

import type { Schemas } from "@/api/types";

export function createPhoto(overrides: Partial<Schemas["Photo"]> = {}): Schemas["Photo"] {
  const key = overrides.key ?? randomUUID();
  const getUrl = (size: string) => `http://api.test/media/${key}/${size}`;
  return {
    key,
    width: 2048,
    height: 1536,
    thumbhash: "1QcSHQRnh493V4dIh4eXh1h4kJUI",
    urls: { small: getUrl("small"), medium: getUrl("medium"), large: getUrl("large") },
    ...overrides,
  };
}

export function createUserSummary(
  overrides: Partial<Schemas["UserSummary"]> = {},
): Schemas["UserSummary"] {
  return {
    id: randomUUID(),
    handle: "fernhouse",
    displayName: "Fernhouse Geckos",
    avatar: null,
    avatarUrl: null,
    country: null,
    ...overrides,
  };
}

export function createCurrentUser(
  overrides: Partial<Schemas["CurrentUser"]> = {},
): Schemas["CurrentUser"] {
  return {
    ...createUserSummary({ handle: "mossy", displayName: "Mossy" }),
    bio: "",
    geoCell: null,
    discoverable: false,
    role: "keeper",
    status: "active",
    hidden: false,
    underReview: false,
    hasCompletedSetup: true,
    createdAt: "2026-01-01T00:00:00.000Z",
    ...overrides,
  };
}
