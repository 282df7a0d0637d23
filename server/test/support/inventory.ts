import { auditEntries } from "../../src/database/schema/audit.js";
import { createStaff } from "./principals.js";
import type { TestServer } from "./test-server.js";

export async function createManagerClient(server: TestServer, venueId: string) {
  return (await createStaff(server, "manager", [venueId])).client;
}

export function listAuditEntries(server: TestServer) {
  return server.database.select().from(auditEntries).orderBy(auditEntries.id);
}
