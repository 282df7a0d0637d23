import { Injectable } from "@nestjs/common";
import { ProblemException } from "../../common/problem.js";
import type { BookingKind } from "../../database/schema/bookings.js";
import type { Locale } from "../../database/schema/columns.js";
import type {
  RoomAvailability,
  RoomAvailabilityQuery,
} from "../../rooms/room-availability.schemas.js";
import { RoomAvailabilityService } from "../../rooms/room-availability.service.js";
import type { TableSlot, TableSlotsQuery } from "../../tables/table-slots.schemas.js";
import { TableSlotsService } from "../../tables/table-slots.service.js";
import { assertBookingAccess, type BookingState, type Requester } from "../booking-context.js";
import { BookingDetailsRepository } from "../booking-details.repository.js";
import { getStayValidationTime } from "../rules/booking-target-rules.js";
import { assertTransitionAllowed } from "../rules/booking-transitions.js";
import { listHeldNights } from "../capacity/capacity-holds.js";

/** What a booking can be changed to at its venue, with its own capacity counted as free. */
@Injectable()
export class BookingAvailabilityService {
  constructor(
    private readonly detailsRepository: BookingDetailsRepository,
    private readonly roomAvailabilityService: RoomAvailabilityService,
    private readonly tableSlotsService: TableSlotsService,
  ) {}

  async listRoomAvailability(
    requester: Requester,
    id: string,
    query: RoomAvailabilityQuery,
    locale: Locale,
  ): Promise<RoomAvailability[]> {
    const state = await this.getModifiableBooking(requester, id, "room");
    return this.roomAvailabilityService.listAvailability(
      { ...query, venueId: state.booking.venueId },
      locale,
      listHeldNights(state),
      getStayValidationTime(query.checkIn, state.booking, new Date()),
    );
  }

  async listTableSlots(
    requester: Requester,
    id: string,
    query: TableSlotsQuery,
  ): Promise<TableSlot[]> {
    const { booking } = await this.getModifiableBooking(requester, id, "table");
    const venueQuery = { ...query, venueId: booking.venueId };
    const heldSlot = { slotId: booking.refId, guests: booking.guests };
    return this.tableSlotsService.listSlots(venueQuery, heldSlot);
  }

  private async getModifiableBooking(
    requester: Requester,
    id: string,
    kind: BookingKind,
  ): Promise<BookingState> {
    const state = await this.detailsRepository.findById(id);
    assertBookingAccess(requester, id, state);
    if (state.booking.kind !== kind) {
      throw new ProblemException("not_found", `No booking of kind ${kind} with id ${id}`);
    }
    assertTransitionAllowed(state.booking, "modified");
    return state;
  }
}
