import { randomUUID } from "node:crypto";
import { addYears } from "date-fns/addYears";
import { STAFF_COOKIE_NAME } from "../../src/access/access.decorators.js";
import { generateToken, hashToken } from "../../src/access/tokens.js";
import { getOnlyRow } from "../../src/database/database.js";
import {
  type StaffRole,
  staffMembers,
  staffSessions,
  staffVenues,
} from "../../src/database/schema/staff.js";
import { userSessions, users } from "../../src/database/schema/users.js";
import type { TestServer } from "./test-server.js";

/** Inserts a visitor with a session. `client` sends the session's bearer token. */
export async function createVisitor(
  server: TestServer,
  overrides: Partial<typeof users.$inferInsert> = {},
) {
  const email = `${randomUUID()}@example.com`;
  const user = getOnlyRow(
    await server.database
      .insert(users)
      .values({ email, name: "Deniz Kaya", locale: "en", ...overrides })
      .returning(),
  );
  const token = generateToken();
  await server.database
    .insert(userSessions)
    .values({ userId: user.id, tokenHash: hashToken(token), expiresAt: addYears(new Date(), 2) });
  return { ...user, token, client: server.createClient().auth(token, { type: "bearer" }) };
}

/** Inserts a staff member with a session. `client` sends the session's cookie. */
export async function createStaff(
  server: Pick<TestServer, "database" | "createClient">,
  role: StaffRole,
  venueIds: string[] = [],
) {
  const email = `${randomUUID()}@meltem.example`;
  const member = getOnlyRow(
    await server.database
      .insert(staffMembers)
      .values({ email, name: "Ece Demir", role, locale: "en" })
      .returning(),
  );
  for (const venueId of venueIds) {
    await server.database.insert(staffVenues).values({ staffId: member.id, venueId });
  }
  const token = generateToken();
  await server.database.insert(staffSessions).values({
    staffId: member.id,
    tokenHash: hashToken(token),
    expiresAt: addYears(new Date(), 2),
  });
  const cookie = `${STAFF_COOKIE_NAME}=${token}`;
  return { ...member, cookie, client: server.createClient().set("Cookie", cookie) };
}
