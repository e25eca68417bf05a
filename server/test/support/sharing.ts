import { createGecko } from "./geckos.ts";

/** Turns on the share link and resolves to its URL. */
export async function shareGecko(user, geckoId) {
  return (await user.put(`/geckos/${geckoId}/share-link`).expect(200)).body.url;
}

export async function createSharedGecko(user, fields = {}) {
  const gecko = await createGecko(user, { visibility: "public", ...fields });
  return { ...gecko, url: await shareGecko(user, gecko.id) };
}
