import { sql } from "drizzle-orm";
import { beforeEach, describe, expect, inject, it } from "vitest";
import { isRowCountMismatch } from "../../src/database/database-errors.js";
import { createDatabase, type Database, type Executor } from "../../src/database/database.js";
import { awaitPipeline, runWithPipelinedCommit } from "../../src/database/pipeline.js";
import { createTestDatabase } from "../support/test-database.js";

describe("awaitPipeline", () => {
  it("rejects with the error of the first statement, even if a later one rejects sooner", async () => {
    const first = new Promise((_resolve, reject) => setImmediate(reject, new Error("first")));
    const second = Promise.reject(new Error("second"));

    await expect(awaitPipeline([first, second])).rejects.toThrow("first");
  });
});

describe("runWithPipelinedCommit", () => {
  let database: Database;

  beforeEach(async () => {
    const testDatabase = await createTestDatabase(inject("templateDatabaseName"));
    database = createDatabase(testDatabase.url, 1);
    await database.execute(sql`create table items (id int)`);
    return async () => {
      await database.$client.end();
      await testDatabase.drop();
    };
  });

  it("commits the first and the last statements", async () => {
    await runWithPipelinedCommit(database, insertItem, insertItem);

    expect(await database.$count(sql`items`)).toBe(2);
  });

  it("stores nothing if a last statement raises an error", async () => {
    const result = runWithPipelinedCommit(database, insertItem, async transaction => {
      await transaction.execute(sql`select assert_row_count(0, 1)`).execute();
    });

    await expect(result).rejects.toSatisfy(isRowCountMismatch);
    expect(await database.$count(sql`items`)).toBe(0);
  });
});

async function insertItem(executor: Executor) {
  await executor.execute(sql`insert into items values (1)`).execute();
}
