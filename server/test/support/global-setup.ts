import { existsSync } from "node:fs";
import type { TestProject } from "vitest/node";
import { migrateDatabase } from "../../src/database/migrate-database.js";
import { createTestDatabase } from "./test-database.js";

declare module "vitest" {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file then clones. */
export default async function setUpTemplateDatabase(project: TestProject) {
  if (existsSync(".env")) {
    process.loadEnvFile();
  }
  const template = await createTestDatabase();
  await migrateDatabase(template.url);
  project.provide("templateDatabaseName", template.name);
  return template.drop;
}
