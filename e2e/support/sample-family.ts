import { signIn } from "./api";

/** Signs in a sample keeper, with a lookup of their geckos' ids by name. */
export async function signInWithGeckos(handle: string) {
  const user = await signIn(handle);
  const { data } = await user.api.GET("/geckos", { params: { query: { limit: 100 } } });

  function getGeckoId(name: string): string {
    const gecko = data?.items.find((item) => item.name === name);
    if (!gecko) throw new Error(`Sample keeper ${handle} has no gecko named "${name}"`);
    return gecko.id;
  }
  return { user, getGeckoId };
}
