import { Inject, Injectable } from "@nestjs/common";
import { and, eq, getTableColumns, inArray, isNull, not, or, type SQL, sql } from "drizzle-orm";
import type { Staff } from "../access/principals.js";
import { createVenueScopeCondition } from "../access/venue-scope.js";
import { type Database, type Executor, getOnlyRow } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import type { Locale } from "../database/schema/columns.js";
import {
  type StaffMemberRow,
  staffMembers,
  staffSessions,
  staffVenues,
} from "../database/schema/staff.js";
import { type VenueRow, venues } from "../database/schema/venues.js";
import type { StaffMember } from "./staff.schemas.js";

type NewMember = Pick<StaffMemberRow, "email" | "name" | "role" | "locale">;
type MemberChanges = Partial<Pick<StaffMemberRow, "name" | "role" | "removedAt">>;

const IS_ACTIVE = isNull(staffMembers.removedAt);
const NEXT_VERSION = sql`${staffMembers.version} + 1`;

/** No query here returns a removed member. */
@Injectable()
export class StaffRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  findMemberById(id: string): Promise<StaffMemberRow | undefined> {
    return this.findMember(eq(staffMembers.id, id));
  }

  findMemberByEmail(email: string): Promise<StaffMemberRow | undefined> {
    return this.findMember(eq(staffMembers.email, email));
  }

  listMembers(): Promise<StaffMember[]> {
    const { venueId } = staffVenues;
    return this.database
      .select({
        ...getTableColumns(staffMembers),
        venueIds: sql<string[]>`array_remove(array_agg(${venueId} order by ${venueId}), null)`,
      })
      .from(staffMembers)
      .leftJoin(staffVenues, eq(staffVenues.staffId, staffMembers.id))
      .where(IS_ACTIVE)
      .groupBy(staffMembers.id);
  }

  /** Locks the administrators too, so that two of them cannot remove each other at once. */
  lockMemberAndAdministrators(transaction: Executor, id: string): Promise<StaffMemberRow[]> {
    return transaction
      .select()
      .from(staffMembers)
      .where(and(IS_ACTIVE, or(eq(staffMembers.id, id), eq(staffMembers.role, "administrator"))))
      .orderBy(staffMembers.id)
      .for("no key update");
  }

  /** Restores a removed member with the same address. Returns undefined if an active one has it. */
  async insertMember(executor: Executor, member: NewMember): Promise<StaffMemberRow | undefined> {
    const [row] = await executor
      .insert(staffMembers)
      .values(member)
      .onConflictDoUpdate({
        target: staffMembers.email,
        set: { ...member, removedAt: null, version: NEXT_VERSION },
        setWhere: not(IS_ACTIVE),
      })
      .returning();
    return row;
  }

  async updateMember(
    executor: Executor,
    id: string,
    changes: MemberChanges,
  ): Promise<StaffMemberRow> {
    const rows = await executor
      .update(staffMembers)
      .set({ ...changes, version: NEXT_VERSION })
      .where(eq(staffMembers.id, id))
      .returning();
    return getOnlyRow(rows);
  }

  /** Keeps the version: administrators do not edit the locale, so no edit can conflict with it. */
  async updateLocale(id: string, locale: Locale): Promise<void> {
    await this.database.update(staffMembers).set({ locale }).where(eq(staffMembers.id, id));
  }

  /** Returns the ids that were assigned before, sorted. */
  async replaceVenueIds(
    transaction: Executor,
    staffId: string,
    venueIds: string[],
  ): Promise<string[]> {
    const deletedRows = await transaction
      .delete(staffVenues)
      .where(eq(staffVenues.staffId, staffId))
      .returning();
    if (venueIds.length > 0) {
      await transaction.insert(staffVenues).values(venueIds.map(venueId => ({ staffId, venueId })));
    }
    return deletedRows.map(row => row.venueId).toSorted();
  }

  countVenues(venueIds: string[]): Promise<number> {
    return this.database.$count(venues, inArray(venues.id, venueIds));
  }

  listAccessibleVenues(
    staff: Staff,
  ): Promise<Pick<VenueRow, "id" | "name" | "type" | "archivedAt">[]> {
    return this.database
      .select({
        id: venues.id,
        name: venues.name,
        type: venues.type,
        archivedAt: venues.archivedAt,
      })
      .from(venues)
      .where(createVenueScopeCondition(staff, venues.id));
  }

  async insertSession(session: typeof staffSessions.$inferInsert): Promise<void> {
    await this.database.insert(staffSessions).values(session);
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.database.delete(staffSessions).where(eq(staffSessions.id, sessionId));
  }

  async deleteMemberSessions(transaction: Executor, staffId: string): Promise<void> {
    await transaction.delete(staffSessions).where(eq(staffSessions.staffId, staffId));
  }

  private async findMember(condition: SQL): Promise<StaffMemberRow | undefined> {
    const [member] = await this.database
      .select()
      .from(staffMembers)
      .where(and(IS_ACTIVE, condition));
    return member;
  }
}
