import { eq } from "drizzle-orm";
import { expect, it } from "vitest";
import { geckos } from "../../src/db/schema/geckos.ts";
import { createGecko } from "../support/geckos.ts";
import { createMale, createTransfer, getRequests } from "../support/lineage.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function createHiddenGecko(user, fields = {}) {
  const gecko = await createGecko(user, { photoKeys: [await user.uploadPhoto()], ...fields });
  await server.database.update(geckos).set({ hidden: true }).where(eq(geckos.id, gecko.id));
  return gecko;
}

it("a transfer does not show the photo of a hidden gecko", async () => {
  const [sender, recipient] = [await server.createUser(), await server.createUser()];
  await createTransfer(sender, await createHiddenGecko(sender), recipient);

  const { transfers } = await getRequests(recipient);

  expect(transfers).toMatchObject([{ gecko: { name: "Ember", coverPhoto: null } }]);
});

it("a link request does not show the photo of a hidden gecko", async () => {
  const [requester, breeder] = [await server.createUser(), await server.createUser()];
  await createHiddenGecko(requester, { sireId: (await createMale(breeder)).id });

  const { parentLinks } = await getRequests(breeder);

  expect(parentLinks).toMatchObject([{ child: { name: "Ember", coverPhoto: null } }]);
});
