import { randomUUID } from "expo-crypto";

import type { Schemas } from "@/api/types";

import { createPhoto, createUserSummary } from "./factories";

const HOUR_MS = 60 * 60 * 1000;

export function createStoryGroup({
  photoCount = 1,
  seenPhotoCount = 0,
  hoursLeft = 20,
  text = "",
} = {}) {
  const story: Schemas["Story"] = {
    id: randomUUID(),
    text,
    photos: Array.from({ length: photoCount }, () => ({ ...createPhoto(), description: "" })),
    mentions: [],
    geckos: [],
    hidden: false,
    underReview: false,
    seenPhotoCount,
    createdAt: new Date(Date.now() + (hoursLeft - 24) * HOUR_MS).toISOString(),
    expiresAt: new Date(Date.now() + hoursLeft * HOUR_MS).toISOString(),
  };
  return { author: createUserSummary(), stories: [story] };
}
