import { randomBytes } from "node:crypto";
import {
  DEFAULT_DATABASE_URL,
  replaceDatabaseName,
  runMaintenanceStatement,
} from "../../dev/local-database.js";

/** Creates a database with a random name on the server that `DATABASE_URL` names. */
export async function createTestDatabase(templateName = "template0") {
  const serverUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  const name = `meltem_test_${randomBytes(6).toString("hex")}`;
  await runMaintenanceStatement(
    serverUrl,
    `create database ${name} template ${templateName} encoding 'UTF8'`,
  );
  return {
    name,
    url: replaceDatabaseName(serverUrl, name),
    drop: async () => {
      await runMaintenanceStatement(serverUrl, `drop database ${name} with (force)`);
    },
  };
}
