import { systemClock } from "../src/clock.ts";
import { ConfigError, exitOnConfigError } from "../src/config.ts";
import { createDatabase } from "../src/db/database.ts";
import { migrateDatabase } from "../src/db/migrate.ts";
import { createLogger } from "../src/logger.ts";
import { createSession } from "../src/modules/auth/sessions.ts";
import { handleSchema } from "../src/modules/users/schemas.ts";
import { createDatabaseIfMissing, getDevDatabaseUrl } from "./database.ts";
import { findOrInsertUserId } from "./test-users.ts";

async function main() {
  const handle = handleSchema.safeParse(process.argv[2]).data;
  if (!handle) throw new ConfigError("HANDLE must be 3 to 20 letters, digits or underscores");

  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  const database = createDatabase(databaseUrl, 1, createLogger("silent"));
  const userId = await findOrInsertUserId(database, handle, systemClock.now());
  console.log(await createSession({ database, clock: systemClock }, userId));
  await database.$client.end();
}

await main().catch(exitOnConfigError);
