import { Inject, Injectable } from "@nestjs/common";
import { and, desc, eq, getTableColumns, gte, lt, type SQL } from "drizzle-orm";
import { addDaysToDate, toInstant } from "../common/istanbul-time.js";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { auditEntries } from "../database/schema/audit.js";
import type { LocalizedText } from "../database/schema/columns.js";
import { staffMembers } from "../database/schema/staff.js";
import { venues } from "../database/schema/venues.js";
import type { AuditAuthor, AuditQuery } from "./audit.schemas.js";

type AuditEntryRow = typeof auditEntries.$inferSelect & {
  staffName: string;
  venueName: LocalizedText | null;
};

@Injectable()
export class AuditRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  listEntries(query: AuditQuery, limit: number): Promise<AuditEntryRow[]> {
    return this.database
      .select({
        ...getTableColumns(auditEntries),
        staffName: staffMembers.name,
        venueName: venues.name,
      })
      .from(auditEntries)
      .innerJoin(staffMembers, eq(staffMembers.id, auditEntries.staffId))
      .leftJoin(venues, eq(venues.id, auditEntries.venueId))
      .where(createFilterCondition(query))
      .orderBy(desc(auditEntries.id))
      .limit(limit);
  }

  /** Includes removed members, whose entries remain. */
  listAuthors(): Promise<AuditAuthor[]> {
    return this.database
      .select({ id: staffMembers.id, name: staffMembers.name })
      .from(staffMembers);
  }
}

function createFilterCondition(query: AuditQuery): SQL | undefined {
  const { staffId, venueId, action, entityType, startDate, endDate, cursor } = query;
  return and(
    staffId ? eq(auditEntries.staffId, staffId) : undefined,
    venueId ? eq(auditEntries.venueId, venueId) : undefined,
    action ? eq(auditEntries.action, action) : undefined,
    entityType ? eq(auditEntries.entityType, entityType) : undefined,
    startDate ? gte(auditEntries.createdAt, toInstant(startDate, "00:00")) : undefined,
    endDate ? lt(auditEntries.createdAt, toInstant(addDaysToDate(endDate, 1), "00:00")) : undefined,
    cursor ? lt(auditEntries.id, cursor) : undefined,
  );
}
