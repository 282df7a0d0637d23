import { Inject, Injectable } from "@nestjs/common";
import { and, desc, eq, isNull, type SQL } from "drizzle-orm";
import type { Staff } from "../access/principals.js";
import { createVenueScopeCondition } from "../access/venue-scope.js";
import type { Database, Executor } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import type { Locale } from "../database/schema/columns.js";
import { enquiries, type EnquiryRow, type NewEnquiry } from "../database/schema/enquiries.js";
import { staffMembers } from "../database/schema/staff.js";
import { users } from "../database/schema/users.js";
import { type VenueRow, venues } from "../database/schema/venues.js";
import type { StaffEnquiriesQuery } from "./enquiries.schemas.js";

export interface EnquiryRecord {
  enquiry: EnquiryRow;
  venue: Pick<VenueRow, "name" | "email" | "phone">;
  visitorLocale: Locale;
  answeredByName: string | null;
}

@Injectable()
export class EnquiriesRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async isPublishedResidence(venueId: string): Promise<boolean> {
    const condition = and(
      eq(venues.id, venueId),
      eq(venues.type, "residence"),
      isNull(venues.archivedAt),
    );
    return (await this.database.$count(venues, condition)) > 0;
  }

  /** Returns false if the visitor has already used the idempotency key. */
  async insertEnquiry(executor: Executor, enquiry: NewEnquiry): Promise<boolean> {
    const { rowCount } = await executor.insert(enquiries).values(enquiry).onConflictDoNothing();
    return rowCount === 1;
  }

  /** Returns false if the enquiry already has an answer. */
  async saveAnswer(
    executor: Executor,
    id: string,
    answer: Pick<EnquiryRow, "answer" | "answeredAt" | "answeredByStaffId">,
  ): Promise<boolean> {
    const { rowCount } = await executor
      .update(enquiries)
      .set({ ...answer, status: "answered" })
      .where(and(eq(enquiries.id, id), eq(enquiries.status, "new")));
    return rowCount === 1;
  }

  async findRecord(id: string): Promise<EnquiryRecord | undefined> {
    const [record] = await this.listRecords(eq(enquiries.id, id), 1);
    return record;
  }

  async findRecordByKey(
    userId: string,
    idempotencyKey: string,
  ): Promise<EnquiryRecord | undefined> {
    const condition = and(
      eq(enquiries.userId, userId),
      eq(enquiries.idempotencyKey, idempotencyKey),
    );
    const [record] = await this.listRecords(condition, 1);
    return record;
  }

  listVisitorRecords(userId: string, limit: number): Promise<EnquiryRecord[]> {
    return this.listRecords(eq(enquiries.userId, userId), limit);
  }

  async getStaffPage(
    staff: Staff,
    query: StaffEnquiriesQuery,
    pageSize: number,
  ): Promise<{ records: EnquiryRecord[]; totalCount: number }> {
    const condition = and(
      createVenueScopeCondition(staff, enquiries.venueId),
      query.status ? eq(enquiries.status, query.status) : undefined,
      query.venueId ? eq(enquiries.venueId, query.venueId) : undefined,
    );
    return {
      records: await this.listRecords(condition, pageSize, (query.page - 1) * pageSize),
      totalCount: await this.database.$count(enquiries, condition),
    };
  }

  private listRecords(
    condition: SQL | undefined,
    limit: number,
    offset = 0,
  ): Promise<EnquiryRecord[]> {
    return this.database
      .select({
        enquiry: enquiries,
        venue: { name: venues.name, email: venues.email, phone: venues.phone },
        visitorLocale: users.locale,
        answeredByName: staffMembers.name,
      })
      .from(enquiries)
      .innerJoin(venues, eq(venues.id, enquiries.venueId))
      .innerJoin(users, eq(users.id, enquiries.userId))
      .leftJoin(staffMembers, eq(staffMembers.id, enquiries.answeredByStaffId))
      .where(condition)
      .orderBy(desc(enquiries.createdAt), enquiries.id)
      .limit(limit)
      .offset(offset);
  }
}
