import { Injectable } from "@nestjs/common";
import { countDaysBetween, toInstant, toIstanbulDate } from "../../common/istanbul-time.js";
import { ProblemException } from "../../common/problem.js";
import type { BookingRow, ChangeRequestRow } from "../../database/schema/bookings.js";
import { assertValidStayDates } from "../../rooms/stay-dates.js";
import { priceStay, toMinorUnits } from "../../rooms/stay-pricing.js";
import type { BookingContext, BookingState } from "../booking-context.js";
import { MAX_SESSION_GUESTS, MAX_TABLE_PARTY_SIZE, MIN_ROOM_ADULTS } from "../booking-limits.js";
import type { BookingSelection, SeatSelection, StaySelection } from "../rules/booking-selection.js";
import {
  assertBookable,
  assertBookingWindowOpen,
  getStayValidationTime,
} from "../rules/booking-target-rules.js";
import { BookingTargetsRepository } from "./booking-targets.repository.js";
import { listHeldNights } from "../capacity/capacity-holds.js";
import { createCapacityProblem } from "../capacity/capacity-problem.js";
import { assertPartyAdmitted, assertPartySize, hasAgeRange } from "../rules/party-rules.js";

type CommonTerms = Pick<
  BookingRow,
  "venueId" | "serviceDate" | "startAt" | "endAt" | "guests" | "children"
>;
type StayTerms = CommonTerms & Omit<ChangeRequestRow, "bookingId" | "createdAt">;
type TableTerms = CommonTerms & { tableSlotId: string };
type SessionTerms = CommonTerms & { eventSessionId: string; childAges: number[] };

/**
 * Checks a selection against the rules and returns its terms: the booking columns that follow
 * from it. `current` is the booking being modified, if there is one.
 */
@Injectable()
export class BookingTermsService {
  constructor(private readonly targetsRepository: BookingTargetsRepository) {}

  resolveTerms(
    context: BookingContext,
    selection: BookingSelection,
    current?: BookingState,
  ): Promise<StayTerms | TableTerms | SessionTerms> {
    switch (selection.kind) {
      case "room":
        return this.resolveStayTerms(context, selection, current);
      case "table":
        return this.resolveTableTerms(context, selection, current?.booking);
      default:
        return this.resolveSessionTerms(context, selection, current?.booking);
    }
  }

  async resolveStayTerms(
    { transaction, now }: BookingContext,
    selection: StaySelection,
    current?: BookingState,
  ): Promise<StayTerms> {
    const { refId, checkIn, checkOut, guests, children, expectedTotalPrice } = selection;
    assertValidStayDates(selection, getStayValidationTime(checkIn, current?.booking, now));
    const roomType = await this.targetsRepository.findRoomType(transaction, refId);
    assertBookable(selection, roomType, current?.booking);
    assertPartySize(selection, roomType.maxGuests, MIN_ROOM_ADULTS);

    const datedRates = await this.targetsRepository.listDatedRates(transaction, refId, selection);
    if (datedRates.length < countDaysBetween(checkIn, checkOut)) {
      throw createCapacityProblem(refId);
    }
    const heldNights = current && listHeldNights(current).filter(held => held.roomTypeId === refId);
    const { nights, totalPrice } = priceStay(roomType.nightlyRate, datedRates, heldNights);
    if (
      expectedTotalPrice !== undefined &&
      toMinorUnits(expectedTotalPrice) !== toMinorUnits(totalPrice)
    ) {
      throw new ProblemException(
        "price_changed",
        `expectedTotalPrice must be ${totalPrice}, received ${expectedTotalPrice}`,
        { refId, totalPrice },
      );
    }

    return {
      venueId: roomType.venueId,
      roomTypeId: refId,
      serviceDate: checkIn,
      startAt: toInstant(checkIn, roomType.checkInTime),
      endAt: toInstant(checkOut, roomType.checkOutTime),
      checkIn,
      checkOut,
      nights,
      totalPrice,
      guests,
      children,
    };
  }

  private async resolveTableTerms(
    context: BookingContext,
    selection: SeatSelection,
    current?: BookingRow,
  ): Promise<TableTerms> {
    const { refId, guests, children } = selection;
    const slot = await this.targetsRepository.findSlot(context.transaction, refId);
    assertBookable(selection, slot, current);
    assertBookingWindowOpen(context, selection, slot);
    assertPartySize(selection, MAX_TABLE_PARTY_SIZE);

    const { venueId, date, startAt, endAt } = slot;
    return { venueId, tableSlotId: refId, serviceDate: date, startAt, endAt, guests, children };
  }

  private async resolveSessionTerms(
    context: BookingContext,
    selection: SeatSelection,
    current?: BookingRow,
  ): Promise<SessionTerms> {
    const { kind, refId, guests, children, childAges } = selection;
    const session = await this.targetsRepository.findSession(context.transaction, refId);
    assertBookable(selection, session, current);
    if (kind !== session.kind) {
      const detail = `kind must be ${session.kind} for refId ${refId}, received ${kind}`;
      throw new ProblemException("not_bookable", detail, { refId });
    }
    assertBookingWindowOpen(context, selection, session);
    assertPartySize(selection, MAX_SESSION_GUESTS);
    assertPartyAdmitted(selection, session);
    // The guarded UPDATE decides. This refuses a sold-out session before anything is written.
    if (refId !== current?.refId && guests > session.remainingCapacity) {
      throw createCapacityProblem(refId);
    }

    return {
      venueId: session.venueId,
      eventSessionId: refId,
      serviceDate: toIstanbulDate(session.startAt),
      startAt: session.startAt,
      endAt: session.endAt,
      guests,
      children,
      childAges: hasAgeRange(session) ? childAges : [],
    };
  }
}
