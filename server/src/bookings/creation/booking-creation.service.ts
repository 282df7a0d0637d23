import { hash } from "node:crypto";
import { Inject, Injectable } from "@nestjs/common";
import { assertVenueAccess, type Staff } from "../../access/principals.js";
import { ProblemException } from "../../common/problem.js";
import { type Database, type Executor, getOnlyRow } from "../../database/database.js";
import { DATABASE } from "../../database/database.module.js";
import { awaitPipeline, runWithPipelinedCommit } from "../../database/pipeline.js";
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

/** A retry has only `previousIds`, and a first attempt only `newBookings`. */
interface InsertionResult {
  previousIds: string[];
  newBookings: BookingRow[];
}

@Injectable()
export class BookingCreationService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly creationRepository: BookingCreationRepository,
    private readonly capacityRepository: CapacityRepository,
    private readonly termsService: BookingTermsService,
  ) {}

  /** Books all of `requests` or none, and returns the ids. A retry returns the same ids. */
  createVisitorBookings(batch: VisitorBookingBatch): Promise<string[]> {
    const { userId, requests } = batch;
    const hashes = hashRequest(userId, batch.idempotencyKey, batch.body);

    return this.insertAndReserve(async transaction => {
      const [account, previousIds, upcomingCount] = await awaitPipeline([
        lockVisitorAccount(transaction, userId),
        this.listPreviousBookingIds(transaction, hashes),
        this.creationRepository.countUpcoming(transaction, userId, new Date()),
      ]);
      if (previousIds.length > 0) {
        return { previousIds, newBookings: [] };
      }
      if (account.name === "") {
        throw new ProblemException("name_required", "The account needs a name before it can book");
      }
      assertUpcomingLimit(upcomingCount, requests.length);

      const context: BookingContext = {
        transaction,
        actor: { type: "visitor", userId },
        now: new Date(),
      };
      const newBookings: BookingRow[] = [];
      for (const request of requests) {
        newBookings.push(await this.insertBooking(context, request, { ...hashes, userId }));
      }
      await batch.onInserted?.(transaction, newBookings);
      return { previousIds, newBookings };
    });
  }

  /** Returns the booking's id. */
  async createPhoneBooking(
    staff: Staff,
    body: CreatePhoneBookingRequest,
    idempotencyKey: string,
  ): Promise<string> {
    const { booking: request, ...guest } = body;
    const hashes = hashRequest(staff.id, idempotencyKey, body);

    const ids = await this.insertAndReserve(async transaction => {
      await lockStaffAccount(transaction, staff.id);
      const previousIds = await this.listPreviousBookingIds(transaction, hashes);
      if (previousIds.length > 0) {
        return { previousIds, newBookings: [] };
      }
      const context: BookingContext = {
        transaction,
        actor: { type: "staff", staff },
        now: new Date(),
      };
      const booking = await this.insertBooking(context, request, { ...hashes, ...guest });
      return { previousIds, newBookings: [booking] };
    });
    return getOnlyRow(ids);
  }

  /** One transaction, which ends by reserving the capacity of the new bookings. */
  private async insertAndReserve(
    insertBookings: (transaction: Executor) => Promise<InsertionResult>,
  ): Promise<string[]> {
    const result = await runWithPipelinedCommit(
      this.database,
      insertBookings,
      (transaction, { newBookings }) => this.reserveCapacity(transaction, newBookings),
    );
    return [...result.previousIds, ...result.newBookings.map(booking => booking.id)];
  }

  private async listPreviousBookingIds(
    transaction: Executor,
    { idempotencyKeyHash, requestHash }: RequestHashes,
  ): Promise<string[]> {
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
    return rows.map(booking => booking.id);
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

function assertUpcomingLimit(upcomingCount: number, newCount: number): void {
  if (upcomingCount + newCount > MAX_UPCOMING_BOOKINGS) {
    throw new ProblemException(
      "booking_limit_reached",
      `An account holds at most ${MAX_UPCOMING_BOOKINGS} upcoming bookings, found ${upcomingCount}`,
    );
  }
}

/** A parsed body has its keys in the schema's order, so equal bodies have equal JSON. */
function hashRequest(accountId: string, idempotencyKey: string, body: unknown): RequestHashes {
  return {
    idempotencyKeyHash: hash("sha256", `${accountId} ${idempotencyKey}`, "base64url"),
    requestHash: hash("sha256", JSON.stringify(body), "base64url"),
  };
}
