import { formatISO, subDays } from "date-fns";
import { randomUUID } from "node:crypto";

import type { components } from "../../src/api/schema";
import type { TestUser } from "./api";

/** Returns the id of a new gecko of `user`. */
export async function createGecko(
  user: TestUser,
  fields: Partial<components["schemas"]["NewGecko"]> = {},
): Promise<string> {
  const body = { id: randomUUID(), name: "Ember", sex: "unsexed" as const, ...fields };
  await user.api.POST("/geckos", { body });
  return body.id;
}

export async function logWeight(user: TestUser, geckoId: string, grams: number, daysAgo: number) {
  const date = formatISO(subDays(new Date(), daysAgo), { representation: "date" });
  await user.api.POST("/geckos/{id}/weights", {
    params: { path: { id: geckoId } },
    body: { id: randomUUID(), date, grams },
  });
}

export async function listGrams(user: TestUser, geckoId: string) {
  const { data } = await user.api.GET("/geckos/{id}/weights", {
    params: { path: { id: geckoId } },
  });
  return data?.items.map(({ grams }) => grams);
}
