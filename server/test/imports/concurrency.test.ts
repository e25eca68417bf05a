import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { parentLinks } from "../../src/db/schema/lineage.ts";
import { lockCollection } from "../../src/modules/geckos/queries.ts";
import { lockPedigree } from "../../src/modules/lineage/pedigree-queries.ts";
import { createGecko } from "../support/geckos.ts";
import { getGeckosByName, importFile, readFixture } from "../support/imports.ts";
import { createMale, createTransfer } from "../support/lineage.ts";
import { runWhileLocked, waitUntilBlockedOrSettled } from "../support/locks.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

const lockPedigreeAsStranger = (transaction) => lockPedigree(transaction, randomUUID());

it("importing new geckos and their parents does not take the lock that all keepers share", async () => {
  const user = await server.createUser();

  const summary = await runWhileLocked(server, lockPedigreeAsStranger, () =>
    importFile(user, readFixture("clean.csv")),
  );

  expect(summary.createdCount).toBe(4);
});

it.each([
  ["an edit", ({ owner, gecko }) => owner.patch(`/geckos/${gecko.id}`, { sex: "male" })],
  ["a transfer", ({ buyer, transfer }) => buyer.post(`/transfers/${transfer.id}/accept`)],
])("%s that waits for its owner's import holds up no other keeper", async (_name, sendRequest) => {
  const [owner, buyer, stranger] = await Promise.all([1, 2, 3].map(() => server.createUser()));
  const gecko = await createGecko(owner);
  const transfer = await createTransfer(owner, gecko, buyer);
  const sire = await createMale(stranger);

  const { blockedResponse } = await runWhileLocked(
    server,
    (transaction) => lockCollection(transaction, owner.id),
    async () => {
      const blockedResponse = sendRequest({ owner, buyer, gecko, transfer }).then();
      await waitUntilBlockedOrSettled(server, blockedResponse);
      await createGecko(stranger, { sireId: sire.id });
      return { blockedResponse };
    },
  );

  expect((await blockedResponse).status).toBe(200);
});

it("a link that is verified while an import runs is not replaced", async () => {
  const [user, breeder] = [await server.createUser(), await server.createUser()];
  const sire = await createMale(breeder);
  await createGecko(user, { name: "Fig", sireId: sire.id });

  const { summary } = await runWhileLocked(server, lockPedigreeAsStranger, async (transaction) => {
    const summary = importFile(user, ["Name,Sire", "Fig,Atlas"]);
    await waitUntilBlockedOrSettled(server, summary);
    await transaction.update(parentLinks).set({ state: "verified" });
    return { summary };
  });
  await summary;

  expect((await getGeckosByName(user)).Fig.sireId).toBe(sire.id);
});

it("the keeper's sockets get rising progress that ends at 1", async () => {
  const user = await server.createUser();
  const socket = await user.connectSocket();
  const id = randomUUID();

  await importFile(user, readFixture("clean.csv"), { id });
  await socket.waitForEvents("gecko:changed");

  const events = socket.getEvents("import:progress");
  const fractions = events.map(({ fraction }) => fraction);
  expect(fractions).toEqual(fractions.toSorted());
  expect(events.at(-1)).toEqual({ importId: id, fraction: 1 });
});
