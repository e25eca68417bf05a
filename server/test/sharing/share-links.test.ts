import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { expect, it } from "vitest";
import { geckos } from "../../src/db/schema/geckos.ts";
import { users } from "../../src/db/schema/users.ts";
import { createGecko } from "../support/geckos.ts";
import { createSharedGecko, shareGecko } from "../support/sharing.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

it("a public gecko has no link until its owner turns one on", async () => {
  const user = await server.createUser();
  const gecko = await createGecko(user, { visibility: "public" });

  await user.get(`/geckos/${gecko.id}/share-link`).expect(200, { url: null });
});

it("a link carries 128 random bits and stays the same while it is on", async () => {
  const user = await server.createUser();
  const gecko = await createSharedGecko(user);

  expect(gecko.url).toMatch(/^https:\/\/crestkin\.test\/p\/[0-9a-f]{32}$/);
  expect(await shareGecko(user, gecko.id)).toBe(gecko.url);
});

it("a private gecko cannot be shared", async () => {
  const user = await server.createUser();
  const gecko = await createGecko(user);

  const response = await user.put(`/geckos/${gecko.id}/share-link`).expect(409);

  expect(response.body.code).toBe("share_link_needs_public_gecko");
});

it.each([
  ["get", "share-link"],
  ["put", "share-link"],
  ["delete", "share-link"],
  ["get", "documents/certificate"],
])("%s %s is only for the owner", async (method, path) => {
  const gecko = await createSharedGecko(await server.createUser());
  const stranger = await server.createUser();

  await stranger[method](`/geckos/${gecko.id}/${path}`).expect(404);
});

it("a revoked link stays dead when sharing is turned on again", async () => {
  const user = await server.createUser();
  const gecko = await createSharedGecko(user);

  await user.delete(`/geckos/${gecko.id}/share-link`).expect(204);
  const newUrl = await shareGecko(user, gecko.id);

  await server.getPublicUrl(gecko.url).expect(404).expect("Content-Type", /html/);
  await server.getPublicUrl(newUrl).expect(200);
});

it("going private revokes the link for good", async () => {
  const user = await server.createUser();
  const gecko = await createSharedGecko(user);

  await user.patch(`/geckos/${gecko.id}`, { visibility: "private" }).expect(200);
  await user.patch(`/geckos/${gecko.id}`, { visibility: "public" }).expect(200);

  await server.getPublicUrl(gecko.url).expect(404);
});

it("a transfer revokes the link", async () => {
  const [user, buyer] = [await server.createUser(), await server.createUser()];
  const gecko = await createSharedGecko(user);
  const id = randomUUID();

  await user.post("/transfers", { id, geckoId: gecko.id, handle: buyer.handle }).expect(201);
  await buyer.post(`/transfers/${id}/accept`, {});

  await buyer.get(`/geckos/${gecko.id}/share-link`).expect(200, { url: null });
  await server.getPublicUrl(gecko.url).expect(404);
});

it("a hidden gecko's page is off", async () => {
  const gecko = await createSharedGecko(await server.createUser());

  await server.database.update(geckos).set({ hidden: true }).where(eq(geckos.id, gecko.id));

  await server.getPublicUrl(gecko.url).expect(404);
});

it("a deleted account's page is off at once", async () => {
  const user = await server.createUser();
  const gecko = await createSharedGecko(user);

  await server.database.update(users).set({ status: "deleted" }).where(eq(users.id, user.id));

  await server.getPublicUrl(gecko.url).expect(404);
});

it("a malformed token gets the same page as a revoked one", async () => {
  const response = await server.anonymous.get("/p/%00").expect(404);

  expect(response.text).toContain("This pedigree isn’t shared");
});

it("the token stays out of the log", async () => {
  const gecko = await createSharedGecko(await server.createUser());

  await server.getPublicUrl(gecko.url).expect(200);

  expect(server.logLines.join()).not.toContain(gecko.url.slice(-32));
});
