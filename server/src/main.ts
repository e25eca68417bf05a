import { createApp, startListening } from "./app.ts";
import { systemClock } from "./clock.ts";
import { exitOnConfigError, parseConfig } from "./config.ts";
import { createDatabase } from "./db/database.ts";
import { migrateDatabase } from "./db/migrate.ts";
import { startWorker } from "./jobs/worker.ts";
import { createLogger } from "./logger.ts";
import { createIdentityProviders } from "./modules/auth/production-providers.ts";
import { registerShutdown } from "./shutdown.ts";
import { createMediaStorage } from "./storage/create-media-storage.ts";

async function main() {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const storage = createMediaStorage(config);
  const identityProviders = await createIdentityProviders(config);
  await migrateDatabase(config.DATABASE_URL);

  const database = createDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const app = createApp({
    config,
    database,
    storage,
    clock: systemClock,
    identityProviders,
    logger,
  });
  await startListening(app);
  const stopWorker = await startWorker(app.context);
  logger.info({ host: config.HOST, port: config.PORT }, "Listening");

  registerShutdown(async () => {
    await stopWorker();
    await app.close();
  });
}

await main().catch(exitOnConfigError);
