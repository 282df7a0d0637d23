import { isDeepStrictEqual } from "node:util";
import { Inject, Injectable } from "@nestjs/common";
import { secondsInHour } from "date-fns/constants";
import type { Visitor } from "../access/principals.js";
import { lockVisitorAccount } from "../bookings/account-locks.js";
import { ProblemException } from "../common/problem.js";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import type { Locale } from "../database/schema/columns.js";
import type { EnquiryRow, NewEnquiry } from "../database/schema/enquiries.js";
import { type RateLimit, RateLimiter } from "../rate-limit/rate-limiter.js";
import { EnquiriesRepository } from "./enquiries.repository.js";
import type { CreateEnquiryRequest, Enquiry } from "./enquiries.schemas.js";
import { toEnquiry } from "./enquiry.mapper.js";

const MAX_LISTED_ENQUIRIES = 100;
const ENQUIRY_LIMIT: RateLimit = {
  name: "enquiry-per-account",
  maxCount: 5,
  windowSeconds: secondsInHour,
};

@Injectable()
export class EnquiriesService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly enquiriesRepository: EnquiriesRepository,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async createEnquiry(
    visitor: Visitor,
    idempotencyKey: string,
    request: CreateEnquiryRequest,
    locale: Locale,
  ): Promise<Enquiry> {
    let record = await this.enquiriesRepository.findRecordByKey(visitor.id, idempotencyKey);
    if (!record) {
      await this.storeEnquiry({ ...request, userId: visitor.id, idempotencyKey });
      record = await this.enquiriesRepository.findRecordByKey(visitor.id, idempotencyKey);
    }
    if (!record || !matchesRequest(record.enquiry, request)) {
      throw new ProblemException(
        "idempotency_key_reused",
        "The Idempotency-Key was used with another body",
      );
    }
    return toEnquiry(record, locale);
  }

  async listEnquiries(visitor: Visitor, locale: Locale): Promise<Enquiry[]> {
    const records = await this.enquiriesRepository.listVisitorRecords(
      visitor.id,
      MAX_LISTED_ENQUIRIES,
    );
    return records.map(record => toEnquiry(record, locale));
  }

  private async storeEnquiry(enquiry: NewEnquiry): Promise<void> {
    if (!(await this.enquiriesRepository.isPublishedResidence(enquiry.venueId))) {
      throw new ProblemException("not_found", `venueId ${enquiry.venueId} is not a residence`);
    }
    await this.rateLimiter.consumeAllowance(ENQUIRY_LIMIT, enquiry.userId);
    const isInserted = await this.database.transaction(async transaction => {
      await lockVisitorAccount(transaction, enquiry.userId);
      return this.enquiriesRepository.insertEnquiry(transaction, enquiry);
    });
    if (!isInserted) {
      // A concurrent request with the same key stored the enquiry and was counted.
      await this.rateLimiter.refundAllowance(ENQUIRY_LIMIT, enquiry.userId);
    }
  }
}

function matchesRequest(enquiry: EnquiryRow, request: CreateEnquiryRequest): boolean {
  const { venueId, name, phone, email, message } = enquiry;
  return isDeepStrictEqual({ venueId, name, phone, email, message }, request);
}
