import { describe, expect, inject, it, onTestFinished } from "vitest";
import { assertDatabaseMigrated } from "../../src/database/migrate-database.js";
import { createTestDatabase } from "../support/test-database.js";

describe("assertDatabaseMigrated", () => {
  it("accepts a migrated database", async () => {
    const database = await createTestDatabase(inject("templateDatabaseName"));
    onTestFinished(database.drop);

    await expect(assertDatabaseMigrated(database.url)).resolves.toBeUndefined();
  });

  it("names the command to run for an empty database", async () => {
    const database = await createTestDatabase();
    onTestFinished(database.drop);

    await expect(assertDatabaseMigrated(database.url)).rejects.toThrow(
      /has 0 of \d+ migrations\. Run "npm run migrate"/,
    );
  });
});
