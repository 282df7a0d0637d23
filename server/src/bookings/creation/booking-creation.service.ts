import { hash } from "node:crypto";
import { Inject, Injectable } from "@nestjs/common";
import { assertVenueAccess, type Staff } from "../../access/principals.js";
import { ProblemException } from "../../common/problem.js";
import { type Database, type Executor, getOnlyRow } from "../../database/database.js";
import { DATABASE } from "../../database/database.module.js";
import type { BookingRow } from "../../database/schema/bookings.js";
import { lockStaffAccount, lockVisitorAccount } from "../account-locks.js";
import type { BookingContext } from "../booking-context.js";
import { BookingCreationRepository, type NewBooking } from "./booking-creation.repository.js";
import { MAX_UPCOMING_BOOKINGS } from "../booking-limits.js";
import type {
  CreateBookingRequest,
  CreatePhoneBookingRequest,
} from "../booking-requests.schemas.js";
import { BookingTermsService } from "./booking-terms.service.js";
import { listCapacityChanges } from "../capacity/capacity-holds.js";
import { CapacityRepository } from "../capacity/capacity.repository.js";
import { recordBookingAction } from "../record-booking-action.js";

interface VisitorBookingBatch {
  userId: string;
  requests: CreateBookingRequest[];
  idempotencyKey: string;
  /** The parsed request body, which a retry must repeat. */
  body: unknown;
  /** Further writes that commit with the bookings, which are in the order of `requests`. */
  onInserted?: (transaction: Executor, bookings: BookingRow[]) => Promise<void>;
}

interface RequestHashes {
  idempotencyKeyHash: string;
  requestHash: string;
}

@Injectable()
export class BookingCreationService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly creationRepository: BookingCreationRepository,
    private readonly capacityRepository: CapacityRepository,
    private readonly termsService: BookingTermsService,
  ) {}

  /** Books all of `requests` or none. A retry returns the bookings of the first attempt. */
  createVisitorBookings(batch: VisitorBookingBatch): Promise<BookingRow[]> {
    const { userId, requests } = batch;
    const hashes = hashRequest(userId, batch.idempotencyKey, batch.body);

    return this.database.transaction(async transaction => {
      const account = await lockVisitorAccount(transaction, userId);
      const previousBookings = await this.listPreviousBookings(transaction, hashes);
      if (previousBookings.length > 0) {
        return previousBookings;
      }
      if (account.name === "") {
        throw new ProblemException("name_required", "The account needs a name before it can book");
      }
      const context: BookingContext = {
        transaction,
        actor: { type: "visitor", userId },
        now: new Date(),
      };
      await this.assertUpcomingLimit(context, userId, requests.length);

      const bookings: BookingRow[] = [];
      for (const request of requests) {
        bookings.push(await this.insertBooking(context, request, { ...hashes, userId }));
      }
      await batch.onInserted?.(transaction, bookings);
      await this.reserveCapacity(transaction, bookings);
      return bookings;
    });
  }

  createPhoneBooking(
    staff: Staff,
    body: CreatePhoneBookingRequest,
    idempotencyKey: string,
  ): Promise<BookingRow> {
    const { booking: request, ...guest } = body;
    const hashes = hashRequest(staff.id, idempotencyKey, body);

    return this.database.transaction(async transaction => {
      await lockStaffAccount(transaction, staff.id);
      const previousBookings = await this.listPreviousBookings(transaction, hashes);
      if (previousBookings.length > 0) {
        return getOnlyRow(previousBookings);
      }
      const context: BookingContext = {
        transaction,
        actor: { type: "staff", staff },
        now: new Date(),
      };
      const booking = await this.insertBooking(context, request, { ...hashes, ...guest });
      await this.reserveCapacity(transaction, [booking]);
      return booking;
    });
  }

  private async listPreviousBookings(
    transaction: Executor,
    { idempotencyKeyHash, requestHash }: RequestHashes,
  ): Promise<BookingRow[]> {
    const rows = await this.creationRepository.listByIdempotencyKey(
      transaction,
      idempotencyKeyHash,
    );
    if (rows.some(booking => booking.requestHash !== requestHash)) {
      throw new ProblemException(
        "idempotency_key_reused",
        "Idempotency-Key was already used with another body",
      );
    }
    return rows;
  }

  private async assertUpcomingLimit(
    { transaction, now }: BookingContext,
    userId: string,
    newCount: number,
  ): Promise<void> {
    const upcomingCount = await this.creationRepository.countUpcoming(transaction, userId, now);
    if (upcomingCount + newCount > MAX_UPCOMING_BOOKINGS) {
      throw new ProblemException(
        "booking_limit_reached",
        `An account holds at most ${MAX_UPCOMING_BOOKINGS} upcoming bookings, found ${upcomingCount}`,
      );
    }
  }

  private async insertBooking(
    context: BookingContext,
    request: CreateBookingRequest,
    ownerValues: Partial<NewBooking>,
  ): Promise<BookingRow> {
    const { transaction, actor, now } = context;
    const terms = await this.termsService.resolveTerms(context, request);
    if (actor.type === "staff") {
      assertVenueAccess(actor.staff, terms.venueId);
    }

    // A room that the hotel enters itself needs no answer from the hotel.
    const needsAnswer = request.kind === "room" && actor.type === "visitor";
    const booking = await this.creationRepository.insertBooking(transaction, {
      ...ownerValues,
      ...terms,
      kind: request.kind,
      status: needsAnswer ? "pending" : "confirmed",
      note: request.note || null,
      createdAt: now,
      updatedAt: now,
    });
    await recordBookingAction(context, booking, { action: "created" });
    return booking;
  }

  private reserveCapacity(transaction: Executor, bookings: BookingRow[]): Promise<void> {
    const states = bookings.map(booking => ({ booking, changeRequest: null }));
    return this.capacityRepository.applyChanges(transaction, listCapacityChanges([], states));
  }
}

/** A parsed body has its keys in the schema's order, so equal bodies have equal JSON. */
function hashRequest(accountId: string, idempotencyKey: string, body: unknown): RequestHashes {
  return {
    idempotencyKeyHash: hash("sha256", `${accountId} ${idempotencyKey}`, "base64url"),
    requestHash: hash("sha256", JSON.stringify(body), "base64url"),
  };
}
