import type { Schemas } from "@/api/types";

import { createUserSummary } from "./factories";
import { createGecko } from "./gecko-factories";

export function createDiscoveredGecko(name: string): Schemas["DiscoveredGecko"] {
  return { ...createGecko({ name, visibility: "public" }), distanceKm: null };
}

export function createDiscoveredKeeper(
  overrides: Partial<Schemas["DiscoveredKeeper"]> = {},
): Schemas["DiscoveredKeeper"] {
  return {
    ...createUserSummary(),
    isFollowing: false,
    followsViewer: false,
    distanceKm: null,
    geckoCount: 0,
    topMorphs: [],
    ...overrides,
  };
}

export function createProfile(overrides: Partial<Schemas["Profile"]> = {}): Schemas["Profile"] {
  return {
    ...createDiscoveredKeeper(),
    bio: "",
    coverPhoto: null,
    postCount: 0,
    followerCount: 0,
    followingCount: 0,
    createdAt: "2026-01-01T00:00:00.000Z",
    ...overrides,
  };
}
