import { randomUUID } from "expo-crypto";

import type { Schemas } from "@/api/types";

import { createUserSummary } from "./factories";
import { apiServer, http } from "./mock-api";

export function createGecko(overrides: Partial<Schemas["Gecko"]> = {}): Schemas["Gecko"] {
  const owner = overrides.owner ?? createUserSummary();
  return {
    id: randomUUID(),
    name: "Ember",
    idCode: "MO-25-001",
    sex: "female",
    hatchDate: null,
    hatchApprox: false,
    morph: "",
    traits: [],
    status: "active",
    visibility: "private",
    coverPhoto: null,
    photos: [],
    photoKeys: [],
    latestWeight: null,
    hasVerifiedBloodline: false,
    sireId: null,
    damId: null,
    notes: "",
    hidden: false,
    underReview: false,
    owner,
    ownerId: owner.id,
    version: "1",
    createdAt: "2026-01-01T00:00:00.000Z",
    updatedAt: "2026-01-01T00:00:00.000Z",
    ...overrides,
  };
}

export function createWeightEntry(
  overrides: Partial<Schemas["WeightEntry"]> & { geckoId: string },
): Schemas["WeightEntry"] {
  return { id: randomUUID(), date: "2024-03-01", grams: 30, note: null, ...overrides };
}

/** Serves the sync routes, and records the gecko ids that each of them was asked for. */
export function serveCollection(
  geckos: Schemas["Gecko"][],
  entries: Schemas["WeightEntry"][] = [],
  photoQuery = "signature=first",
) {
  const requestedIds: Record<"geckos" | "weights", string[]> = { geckos: [], weights: [] };
  apiServer.use(
    http.get("/gecko-versions", ({ response }) =>
      response(200).json({ items: geckos.map(({ id, version }) => ({ id, version })), photoQuery }),
    ),
    http.get("/geckos", ({ query, response }) => {
      const ids = query.get("ids")?.split(",") ?? [];
      requestedIds.geckos.push(...ids);
      const items = geckos.filter(({ id }) => ids.includes(id));
      return response(200).json({ items, nextCursor: null });
    }),
    http.get("/weights", ({ query, response }) => {
      const ids = query.get("geckoIds").split(",");
      requestedIds.weights.push(...ids);
      const items = entries.filter(({ geckoId }) => ids.includes(geckoId));
      return response(200).json({ items, nextCursor: null });
    }),
  );
  return requestedIds;
}
