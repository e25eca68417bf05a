import { expect, it } from "vitest";
import { loadSampleData } from "../../dev/sample-data/load-sample-data.ts";
import { findOrInsertUserId } from "../../dev/test-users.ts";
import { createSession } from "../../src/modules/auth/sessions.ts";
import { createTestClient } from "../support/test-client.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

it("gives a test login current stories on a start three days after seeding", async () => {
  await loadSampleData(server.context);
  server.clock.advance({ days: 3 });

  await loadSampleData(server.context);

  const userId = await findOrInsertUserId(server.database, "fernhouse", server.clock.now());
  const breeder = createTestClient(server.url, await createSession(server.context, userId));
  const { body } = await breeder.get("/stories");
  expect(body.items.map((group) => group.author.handle)).toContain("seoulcrest");
}, 120_000);
