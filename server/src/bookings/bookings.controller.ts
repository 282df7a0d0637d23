import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Param,
  Patch,
  Post,
  Query,
} from "@nestjs/common";
import { CurrentVisitor, VisitorOnly } from "../access/access.decorators.js";
import type { Visitor } from "../access/principals.js";
import { idSchema } from "../common/field.schemas.js";
import { ApiIdempotencyKey, IdempotencyKey } from "../common/idempotency-key.js";
import { RequestLocale } from "../common/locale.js";
import { Responds } from "../common/responds.decorator.js";
import type { Locale } from "../database/schema/columns.js";
import {
  type RoomAvailability,
  type RoomAvailabilityQuery,
  roomAvailabilitySchema,
} from "../rooms/room-availability.schemas.js";
import {
  type TableSlot,
  tableSlotSchema,
  type TableSlotsQuery,
} from "../tables/table-slots.schemas.js";
import { BookingAvailabilityService } from "./changes/booking-availability.service.js";
import type { Requester } from "./booking-context.js";
import {
  bookingRoomsQuerySchema,
  bookingSlotsQuerySchema,
  type BookingsQuery,
  bookingsQuerySchema,
  type CreateBookingRequest,
  createBookingRequestSchema,
  type UpdateBookingRequest,
  updateBookingRequestSchema,
} from "./booking-requests.schemas.js";
import { type Booking, bookingSchema } from "./bookings.schemas.js";
import { BookingsService } from "./bookings.service.js";

@Controller("bookings")
@VisitorOnly()
export class BookingsController {
  constructor(
    private readonly bookingsService: BookingsService,
    private readonly availabilityService: BookingAvailabilityService,
  ) {}

  @Get()
  @Responds(bookingSchema.array())
  listBookings(
    @CurrentVisitor() visitor: Visitor,
    @Query({ schema: bookingsQuerySchema }) query: BookingsQuery,
    @RequestLocale() locale: Locale,
  ): Promise<Booking[]> {
    return this.bookingsService.listBookings(visitor.id, query, locale);
  }

  @Post()
  @ApiIdempotencyKey()
  @Responds(bookingSchema, HttpStatus.CREATED)
  createBooking(
    @CurrentVisitor() visitor: Visitor,
    @Body({ schema: createBookingRequestSchema }) body: CreateBookingRequest,
    @IdempotencyKey() idempotencyKey: string,
    @RequestLocale() locale: Locale,
  ): Promise<Booking> {
    return this.bookingsService.createBooking(visitor.id, body, idempotencyKey, locale);
  }

  @Get(":id")
  @Responds(bookingSchema)
  getBooking(
    @CurrentVisitor() visitor: Visitor,
    @Param("id", { schema: idSchema }) id: string,
    @RequestLocale() locale: Locale,
  ): Promise<Booking> {
    return this.bookingsService.getBooking(visitor.id, id, locale);
  }

  @Patch(":id")
  @Responds(bookingSchema)
  updateBooking(
    @CurrentVisitor() visitor: Visitor,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: updateBookingRequestSchema }) body: UpdateBookingRequest,
    @RequestLocale() locale: Locale,
  ): Promise<Booking> {
    return this.bookingsService.updateBooking(visitor.id, id, body, locale);
  }

  @Delete(":id/change-request")
  @Responds(bookingSchema)
  withdrawChangeRequest(
    @CurrentVisitor() visitor: Visitor,
    @Param("id", { schema: idSchema }) id: string,
    @RequestLocale() locale: Locale,
  ): Promise<Booking> {
    return this.bookingsService.withdrawChangeRequest(visitor.id, id, locale);
  }

  @Get(":id/room-availability")
  @Responds(roomAvailabilitySchema.array())
  listBookingRoomAvailability(
    @CurrentVisitor() visitor: Visitor,
    @Param("id", { schema: idSchema }) id: string,
    @Query({ schema: bookingRoomsQuerySchema }) query: RoomAvailabilityQuery,
    @RequestLocale() locale: Locale,
  ): Promise<RoomAvailability[]> {
    const requester: Requester = { type: "visitor", userId: visitor.id };
    return this.availabilityService.listRoomAvailability(requester, id, query, locale);
  }

  @Get(":id/table-slots")
  @Responds(tableSlotSchema.array())
  listBookingTableSlots(
    @CurrentVisitor() visitor: Visitor,
    @Param("id", { schema: idSchema }) id: string,
    @Query({ schema: bookingSlotsQuerySchema }) query: TableSlotsQuery,
  ): Promise<TableSlot[]> {
    const requester: Requester = { type: "visitor", userId: visitor.id };
    return this.availabilityService.listTableSlots(requester, id, query);
  }
}
