import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { sql } from "drizzle-orm";
import { runOnce } from "graphile-worker";
import pg from "pg";
import { afterAll, afterEach, inject, vi } from "vitest";
import {
  createDatabaseIfMissing,
  deleteAllRows,
  dropDatabase,
  generateDatabaseUrl,
} from "../../dev/database.ts";
import { insertUser } from "../../dev/test-users.ts";
import { createWorkerOptions } from "../../src/jobs/worker.ts";
import { createSession } from "../../src/modules/auth/sessions.ts";
import { startApp } from "./start-app.ts";
import { createTestClient } from "./test-client.ts";
import { createTestClock } from "./test-clock.ts";

/** Resolves to the number of SQL statements that run during `action`, NOTIFY aside. */
async function countStatements(action) {
  const querySpy = vi.spyOn(pg.Client.prototype, "query");
  try {
    await action();
    return querySpy.mock.calls.filter(([query]) => !`${query.text ?? query}`.includes("pg_notify"))
      .length;
  } finally {
    querySpy.mockRestore();
  }
}

/**
 * A real server on its own database, for one test file: `const server = await startTestServer()`
 * at the top level. Every test starts with no rows, no files and the clock reset.
 */
export async function startTestServer({
  settings: extraSettings = {},
  identityProviders = {},
} = {}) {
  const settings = {
    DATABASE_URL: generateDatabaseUrl("crestkin_test"),
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), "crestkin-test-")),
    ...extraSettings,
  };
  await createDatabaseIfMissing(settings.DATABASE_URL, inject("templateUrl"));
  const clock = createTestClock();
  const { context, url, logLines, close } = await startApp({ settings, clock, identityProviders });
  const { database } = context;
  let userCount = 0;

  afterEach(async () => {
    clock.reset();
    await deleteAllRows(database);
    await database.execute(
      sql`select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs`,
    );
    await rm(settings.MEDIA_DIRECTORY, { recursive: true, force: true });
  });
  afterAll(async () => {
    await close();
    await dropDatabase(settings.DATABASE_URL);
  });

  /** A signed-in, discoverable keeper. `fields` are columns of `users`. */
  async function createUser(fields = {}) {
    const user = await insertUser(
      database,
      { handle: `keeper_${++userCount}`, ...fields },
      clock.now(),
    );
    const client = createTestClient(url, await createSession(context, user.id));
    return { id: user.id, handle: user.handle, ...client };
  }

  async function listStoredFiles() {
    const names = await readdir(settings.MEDIA_DIRECTORY, { recursive: true }).catch(() => []);
    return names.filter((name) => name.endsWith(".jpg")).map((name) => path.basename(name));
  }

  const anonymous = createTestClient(url);
  return {
    url,
    settings,
    context,
    database,
    clock,
    logLines,
    anonymous,
    createUser,
    countStatements,
    listStoredFiles,
    /** Requests an absolute URL from a response, such as a signed photo URL. */
    getPublicUrl: (publicUrl) => anonymous.get(publicUrl.replace(context.config.PUBLIC_URL, "")),
    /** Runs the jobs that are due. A scheduled job is run directly, with `job.run(context)`. */
    runJobs: () => runOnce({ ...createWorkerOptions(context), pgPool: database.$client }),
  };
}
