import { sql } from "drizzle-orm";
import { beforeEach, describe, expect, it } from "vitest";
import { isTransientDatabaseError } from "../../src/database/database-errors.js";
import { createDatabase, type Database } from "../../src/database/database.js";
import { TcpProxy } from "../support/tcp-proxy.js";
import { createTestDatabase } from "../support/test-database.js";

let proxy: TcpProxy;
let database: Database;

beforeEach(async () => {
  const testDatabase = await createTestDatabase();
  proxy = await TcpProxy.start(testDatabase.url);
  // With one connection, a single leak leaves none for the next query.
  database = createDatabase(proxy.url, 1);
  return async () => {
    await proxy.stop();
    await testDatabase.drop();
  };
});

async function expectWorkingPool() {
  expect((await database.execute(sql`select 1 as value`)).rows).toEqual([{ value: 1 }]);
}

describe("a transaction", () => {
  it.each(["begin", "commit"])("frees its connection if it is cut at %s", async statement => {
    proxy.cutPattern = new RegExp(statement);

    await expect(database.transaction(async () => undefined)).rejects.toSatisfy(
      isTransientDatabaseError,
    );

    await expectWorkingPool();
  });

  it("frees its connection if it is cut at rollback", async () => {
    proxy.cutPattern = /rollback/;

    await expect(
      database.transaction(async transaction => transaction.rollback()),
    ).rejects.toSatisfy(isTransientDatabaseError);

    await expectWorkingPool();
  });

  it("closes its connection if the database stops answering", async () => {
    const timeoutDatabase = createDatabase(`${proxy.url}?query_timeout=200`, 1);

    const result = timeoutDatabase.transaction(async transaction => {
      proxy.isUnresponsive = true;
      await transaction.execute(sql`select 1`);
    });

    await expect(result).rejects.toSatisfy(isTransientDatabaseError);
    expect(timeoutDatabase.$client.totalCount).toBe(0);
  });

  it("keeps its connection after an ordinary rollback", async () => {
    await expect(database.transaction(async transaction => transaction.rollback())).rejects.toThrow(
      "Rollback",
    );

    expect(database.$client.idleCount).toBe(1);
  });
});
