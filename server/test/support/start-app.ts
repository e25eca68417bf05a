import { getServerPort } from "../../dev/test-provider.ts";
import { createApp, startListening } from "../../src/app.ts";
import { parseConfig } from "../../src/config.ts";
import { createDatabase } from "../../src/db/database.ts";
import { createLogger } from "../../src/logger.ts";
import { createMediaStorage } from "../../src/storage/create-media-storage.ts";

/** Starts the app on a free port. Its log goes to `logLines`, and errors to the console too. */
export async function startApp({ settings, clock, identityProviders = {} }) {
  const config = parseConfig({
    HOST: "127.0.0.1",
    PORT: "0",
    PUBLIC_URL: "https://crestkin.test",
    SECRET_KEY: "test-only-secret-key-0123456789abcdef",
    OPERATOR_NAME: "Test Operator",
    SUPPORT_EMAIL: "support@crestkin.test",
    ...settings,
  });
  const logLines = [];
  const logger = createLogger("info", {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= 50) console.error(line);
    },
  });
  const database = createDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const storage = createMediaStorage(config);
  const app = createApp({ config, database, storage, clock, identityProviders, logger });
  await startListening(app);
  return { ...app, url: `http://127.0.0.1:${getServerPort(app.httpServer)}`, logLines };
}
