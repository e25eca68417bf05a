import { randomUUID } from "node:crypto";

/** Sends `POST /geckos` as `user`. `fields` override a private, unsexed gecko. */
export function postGecko(user, fields = {}) {
  return user.post("/geckos", { id: randomUUID(), name: "Ember", sex: "unsexed", ...fields });
}

export async function createGecko(user, fields = {}) {
  return (await postGecko(user, fields).expect(201)).body;
}

export function postWeight(user, geckoId, fields = {}) {
  const entry = { id: randomUUID(), date: "2024-03-01", grams: 30, ...fields };
  return user.post(`/geckos/${geckoId}/weights`, entry);
}

export async function createWeight(user, geckoId, fields = {}) {
  return (await postWeight(user, geckoId, fields).expect(201)).body;
}
