import { parseArgs } from "node:util";
import { ConfigError, exitOnConfigError } from "./config.ts";
import { createDatabase } from "./db/database.ts";
import { migrateDatabase } from "./db/migrate.ts";
import { createLogger } from "./logger.ts";
import { setUserRole } from "./modules/moderation/roles.ts";

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { revoke: { type: "boolean" } },
  });
  const handle = positionals[0]?.replace(/^@/, "");
  if (!handle) throw new ConfigError("Usage: npm run moderator -- HANDLE [--revoke]");
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new ConfigError("DATABASE_URL is not set");

  await migrateDatabase(databaseUrl);
  const database = createDatabase(databaseUrl, 1, createLogger("warn"));
  const role = values.revoke ? "keeper" : "moderator";
  const isUpdated = await setUserRole(database, handle, role).finally(() => database.$client.end());
  if (!isUpdated) throw new ConfigError(`No account has the handle "${handle}"`);
  console.log(`@${handle} is now a ${role}`);
}

await main().catch(exitOnConfigError);
