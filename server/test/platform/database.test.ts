import { sql } from "drizzle-orm";
import { expect, it, onTestFinished } from "vitest";
import { createDatabase } from "../../src/db/database.ts";
import { runTransaction } from "../../src/db/transaction.ts";
import { createLogger } from "../../src/logger.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

it("keeps its pool size when the connection is lost at BEGIN", async () => {
  const database = createDatabase(server.settings.DATABASE_URL, 1, createLogger("silent"));
  onTestFinished(() => database.$client.end());
  database.$client.once("acquire", (client) => {
    client.query("select pg_terminate_backend(pg_backend_pid())").catch(() => {});
  });

  await expect(runTransaction(database, async () => {})).rejects.toThrow("begin");

  expect((await database.execute(sql`select 1 as value`)).rows).toEqual([{ value: 1 }]);
});

it("logs a failed query without its parameters", async () => {
  const error = await server.database
    .execute(sql`select ${"private text"}, 1 / 0`)
    .catch((error) => error);

  server.context.logger.warn({ error });

  expect(server.logLines.at(-1)).not.toContain("private text");
});
