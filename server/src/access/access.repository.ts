import { Inject, Injectable } from "@nestjs/common";
import { and, eq, gt, isNull, sql } from "drizzle-orm";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { PreparedStatement } from "../database/prepared-statement.js";
import { staffMembers, staffSessions, staffVenues } from "../database/schema/staff.js";
import { userSessions } from "../database/schema/users.js";
import type { Staff, Visitor } from "./principals.js";

const findVisitorStatement = new PreparedStatement("find_visitor", executor =>
  executor
    .select({ id: userSessions.userId, sessionId: userSessions.id })
    .from(userSessions)
    .where(
      and(
        eq(userSessions.tokenHash, sql.placeholder("tokenHash")),
        gt(userSessions.expiresAt, sql.placeholder("now")),
      ),
    ),
);

const findStaffStatement = new PreparedStatement("find_staff", executor =>
  executor
    .select({
      id: staffMembers.id,
      sessionId: staffSessions.id,
      role: staffMembers.role,
      venueId: staffVenues.venueId,
    })
    .from(staffSessions)
    .innerJoin(staffMembers, eq(staffMembers.id, staffSessions.staffId))
    .leftJoin(staffVenues, eq(staffVenues.staffId, staffMembers.id))
    .where(
      and(
        eq(staffSessions.tokenHash, sql.placeholder("tokenHash")),
        gt(staffSessions.expiresAt, sql.placeholder("now")),
        isNull(staffMembers.removedAt),
      ),
    ),
);

@Injectable()
export class AccessRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async findVisitor(tokenHash: string, now: Date): Promise<Visitor | undefined> {
    const [visitor] = await findVisitorStatement.execute(this.database, { tokenHash, now });
    return visitor;
  }

  async findStaff(tokenHash: string, now: Date): Promise<Staff | undefined> {
    const rows = await findStaffStatement.execute(this.database, { tokenHash, now });

    const [member] = rows;
    if (!member) {
      return undefined;
    }
    const venueIds = rows.map(row => row.venueId).filter(venueId => venueId !== null);
    return { id: member.id, sessionId: member.sessionId, role: member.role, venueIds };
  }
}
