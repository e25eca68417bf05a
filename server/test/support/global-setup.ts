import { createDatabaseIfMissing, dropDatabase, generateDatabaseUrl } from "../../dev/database.ts";
import { migrateDatabase } from "../../src/db/migrate.ts";

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateUrl = generateDatabaseUrl("crestkin_template");
  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl);
  project.provide("templateUrl", templateUrl);
  return () => dropDatabase(templateUrl);
}
