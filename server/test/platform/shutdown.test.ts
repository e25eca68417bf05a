import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { Agent, request } from "node:http";
import { json } from "node:stream/consumers";
import { sql } from "drizzle-orm";
import { expect, it, onTestFinished, vi } from "vitest";
import { createImage } from "../support/images.ts";
import { startApp } from "../support/start-app.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function countListeningConnections() {
  const { rowCount } = await server.database.execute(sql`select from pg_stat_activity
    where datname = current_database() and state = 'idle' and query like 'LISTEN%'`);
  return rowCount;
}

it("closes once a running request on a keep-alive connection has finished", async () => {
  const user = await server.createUser();
  const app = await startApp({ settings: server.settings, clock: server.clock });
  // The socket adapter never releases a connection that it opens during `close`.
  await expect.poll(countListeningConnections, { timeout: 15_000 }).toBe(2);
  const agent = new Agent({ keepAlive: true });
  onTestFinished(() => agent.destroy());
  const key = randomUUID();
  const upload = request(`${app.url}/media?id=${key}`, {
    method: "POST",
    headers: { Authorization: `Bearer ${user.token}` },
    agent,
  });
  upload.flushHeaders();
  await once(app.httpServer, "request");
  const handleClosed = vi.fn();

  void app.close().then(handleClosed);
  upload.end(await createImage().jpeg().toBuffer());

  const [response] = await once(upload, "response");
  expect(await json(response)).toMatchObject({ key });
  await expect.poll(() => handleClosed, { timeout: 8000 }).toHaveBeenCalled();
});
