import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { buildApi } from "../src/api.ts";
import { createApp, startListening } from "../src/app.ts";
import { ConfigError, exitOnConfigError } from "../src/config.ts";
import { createDatabase } from "../src/db/database.ts";
import { migrateDatabase } from "../src/db/migrate.ts";
import { startWorker } from "../src/jobs/worker.ts";
import { createLogger } from "../src/logger.ts";
import { registerShutdown } from "../src/shutdown.ts";
import { createMediaStorage } from "../src/storage/create-media-storage.ts";
import { createAdjustableClock } from "./adjustable-clock.ts";
import { createDevConfig } from "./config.ts";
import { createDatabaseIfMissing, dropDatabase, generateDatabaseUrl } from "./database.ts";
import { addDevRoutes } from "./routes.ts";
import { loadSampleData } from "./sample-data/load-sample-data.ts";
import { linkTestLogins } from "./test-logins.ts";
import { startTestProvider } from "./test-provider.ts";

const { values: options } = parseArgs({
  options: { temporary: { type: "boolean" }, "no-sample-data": { type: "boolean" } },
});

async function main() {
  const temporary = options.temporary
    ? {
        DATABASE_URL: generateDatabaseUrl("crestkin_temporary"),
        MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), "crestkin-media-")),
      }
    : undefined;
  const config = createDevConfig(temporary);
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);

  const providerPort = config.PORT + 1;
  const { hostname } = new URL(config.PUBLIC_URL);
  const provider = await startTestProvider(config.HOST, providerPort, hostname).catch(
    (error: unknown) => {
      throw new ConfigError(
        `PORT: the test provider needs port ${providerPort} (${String(error)})`,
      );
    },
  );
  const clock = createAdjustableClock();
  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const storage = createMediaStorage(config);
  const { identityProviders } = provider;
  const api = buildApi();
  addDevRoutes(api, clock);
  const app = createApp({ config, database, storage, clock, identityProviders, logger }, api);

  if (!options["no-sample-data"]) await loadSampleData(app.context);
  await linkTestLogins(database, provider.issuerUrl);
  await startListening(app);
  const stopWorker = await startWorker(app.context);
  console.log(`The dev API is listening at ${config.PUBLIC_URL}`);

  registerShutdown(async () => {
    await stopWorker();
    await app.close();
    if (!temporary) return;
    await dropDatabase(temporary.DATABASE_URL);
    await rm(temporary.MEDIA_DIRECTORY, { recursive: true });
  });
}

await main().catch(exitOnConfigError);
