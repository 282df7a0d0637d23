import { Injectable } from "@nestjs/common";
import { getOnlyRow } from "../database/database.js";
import type { Locale } from "../database/schema/columns.js";
import { BookingChangesService, type ChangeResolver } from "./changes/booking-changes.service.js";
import { assertBookingAccess } from "./booking-context.js";
import { BookingCreationService } from "./creation/booking-creation.service.js";
import { BookingDetailsRepository } from "./booking-details.repository.js";
import { BookingEditsService } from "./changes/booking-edits.service.js";
import type {
  BookingsQuery,
  CreateBookingRequest,
  UpdateBookingRequest,
} from "./booking-requests.schemas.js";
import { toBooking } from "./booking.mapper.js";
import type { Booking } from "./bookings.schemas.js";
import { assertOpenChangeRequest } from "./rules/change-request-rules.js";

/** What a visitor does with their own bookings. */
@Injectable()
export class BookingsService {
  constructor(
    private readonly creationService: BookingCreationService,
    private readonly changesService: BookingChangesService,
    private readonly editsService: BookingEditsService,
    private readonly detailsRepository: BookingDetailsRepository,
  ) {}

  async listBookings(userId: string, query: BookingsQuery, locale: Locale): Promise<Booking[]> {
    const rows =
      query.scope === "upcoming"
        ? await this.detailsRepository.listUpcoming(userId, new Date())
        : await this.detailsRepository.listPast(userId, new Date(), query);
    return rows.map(details => toBooking(details, locale));
  }

  async getBooking(userId: string, id: string, locale: Locale): Promise<Booking> {
    const details = await this.detailsRepository.findById(id);
    assertBookingAccess({ type: "visitor", userId }, id, details);
    return toBooking(details, locale);
  }

  async createBooking(
    userId: string,
    body: CreateBookingRequest,
    idempotencyKey: string,
    locale: Locale,
  ): Promise<Booking> {
    const batch = { userId, requests: [body], idempotencyKey, body };
    const id = getOnlyRow(await this.creationService.createVisitorBookings(batch));
    return this.getBooking(userId, id, locale);
  }

  updateBooking(
    userId: string,
    id: string,
    { status, ...edits }: UpdateBookingRequest,
    locale: Locale,
  ): Promise<Booking> {
    return this.changeBooking(userId, id, locale, (state, context) => {
      if (status === "cancelled") {
        return state.booking.status === "cancelled" ? null : { action: "cancelled" };
      }
      return this.editsService.resolveEdits(context, state, edits);
    });
  }

  withdrawChangeRequest(userId: string, id: string, locale: Locale): Promise<Booking> {
    return this.changeBooking(userId, id, locale, (state, { now }) => {
      assertOpenChangeRequest(state, now);
      return { action: "changeWithdrawn", changeRequest: null };
    });
  }

  private async changeBooking(
    userId: string,
    id: string,
    locale: Locale,
    resolveChange: ChangeResolver,
  ): Promise<Booking> {
    await this.changesService.changeBooking({ type: "visitor", userId }, id, resolveChange);
    return this.getBooking(userId, id, locale);
  }
}
