import { Inject, Injectable } from "@nestjs/common";
import { assertVenueAccess, type Staff } from "../access/principals.js";
import { recordAuditEntry } from "../audit/record-audit-entry.js";
import { assertFound } from "../common/assert-found.js";
import { ProblemException } from "../common/problem.js";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import type { Locale } from "../database/schema/columns.js";
import { Notifier } from "../notifications/notifier.js";
import { createAnswerMessage } from "./answer-message.js";
import { EnquiriesRepository, type EnquiryRecord } from "./enquiries.repository.js";
import type { StaffEnquiriesQuery, StaffEnquiry, StaffEnquiryPage } from "./enquiries.schemas.js";
import { toStaffEnquiry } from "./enquiry.mapper.js";

const PAGE_SIZE = 50;

@Injectable()
export class StaffEnquiriesService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly enquiriesRepository: EnquiriesRepository,
    private readonly notifier: Notifier,
  ) {}

  async listEnquiries(
    staff: Staff,
    query: StaffEnquiriesQuery,
    locale: Locale,
  ): Promise<StaffEnquiryPage> {
    if (query.venueId) {
      assertVenueAccess(staff, query.venueId);
    }
    const { records, totalCount } = await this.enquiriesRepository.getStaffPage(
      staff,
      query,
      PAGE_SIZE,
    );
    const items = records.map(record => toStaffEnquiry(record, locale));
    return { items, totalCount, pageSize: PAGE_SIZE };
  }

  async getEnquiry(staff: Staff, id: string, locale: Locale): Promise<StaffEnquiry> {
    return toStaffEnquiry(await this.getAccessibleRecord(staff, id), locale);
  }

  async replyToEnquiry(
    staff: Staff,
    id: string,
    answer: string,
    locale: Locale,
  ): Promise<StaffEnquiry> {
    const record = await this.getAccessibleRecord(staff, id);
    const now = new Date();
    await this.database.transaction(async transaction => {
      const isSaved = await this.enquiriesRepository.saveAnswer(transaction, id, {
        answer,
        answeredAt: now,
        answeredByStaffId: staff.id,
      });
      if (!isSaved) {
        throw new ProblemException("stale_version", `Enquiry ${id} has already been answered`);
      }
      await this.notifier.notifyVisitor(transaction, createAnswerMessage(record, answer, now));
      await recordAuditEntry(transaction, staff, {
        action: "reply",
        entityType: "enquiry",
        entityId: id,
        entityLabel: record.venue.name.en,
        venueId: record.enquiry.venueId,
      });
    });
    return this.getEnquiry(staff, id, locale);
  }

  private async getAccessibleRecord(staff: Staff, id: string): Promise<EnquiryRecord> {
    const record = await this.enquiriesRepository.findRecord(id);
    assertFound(record, `Enquiry ${id}`);
    assertVenueAccess(staff, record.enquiry.venueId);
    return record;
  }
}
