import { describe, expect, it } from "vitest";
import { createGecko } from "../support/geckos.ts";
import { transferGecko } from "../support/lineage.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function createGeckoWithPhoto() {
  const owner = await server.createUser();
  const key = await owner.uploadPhoto();
  const { id } = await createGecko(owner, { photoKeys: [key] });
  return { owner, id, key };
}

async function getPhotoUrl(signer, geckoId, key) {
  const { photoQuery } = (await signer.get("/gecko-versions")).body;
  return `/geckos/${geckoId}/photos/${key}/small?${photoQuery}`;
}

describe("a collection's signed query", () => {
  it("opens a photo of an own gecko without a session", async () => {
    const { owner, id, key } = await createGeckoWithPhoto();

    const response = await server.getPublicUrl(await getPhotoUrl(owner, id, key));

    expect(response.type).toBe("image/jpeg");
  });

  it("does not open the photo of another keeper's gecko", async () => {
    const { id, key } = await createGeckoWithPhoto();
    const url = await getPhotoUrl(await server.createUser(), id, key);

    expect((await server.getPublicUrl(url)).status).toBe(404);
  });

  it("does not open another keeper's photo through an own gecko", async () => {
    const { owner, id } = await createGeckoWithPhoto();
    const { key: otherKey } = await createGeckoWithPhoto();
    const url = await getPhotoUrl(owner, id, otherKey);

    expect((await server.getPublicUrl(url)).status).toBe(404);
  });

  it("stops opening the photo of a transferred gecko", async () => {
    const { owner, id, key } = await createGeckoWithPhoto();
    const url = await getPhotoUrl(owner, id, key);

    await transferGecko(owner, { id }, await server.createUser());

    expect((await server.getPublicUrl(url)).status).toBe(404);
  });

  it("stops opening the photo of a deleted gecko", async () => {
    const { owner, id, key } = await createGeckoWithPhoto();
    const url = await getPhotoUrl(owner, id, key);

    await owner.delete(`/geckos/${id}`);

    expect((await server.getPublicUrl(url)).status).toBe(404);
  });

  it("stops working when the account is deleted", async () => {
    const { owner, id, key } = await createGeckoWithPhoto();
    const url = await getPhotoUrl(owner, id, key);

    await owner.delete(`/me?handle=${owner.handle}`).expect(204);

    expect((await server.getPublicUrl(url)).status).toBe(404);
  });

  it("expires within 12 hours", async () => {
    const { owner, id, key } = await createGeckoWithPhoto();
    const url = await getPhotoUrl(owner, id, key);

    server.clock.advance({ hours: 12 });

    expect((await server.getPublicUrl(url)).status).toBe(404);
  });
});
