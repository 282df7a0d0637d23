import { Controller, Get, Param, Query, StreamableFile } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentStaff, StaffOnly } from "../../access/access.decorators.js";
import type { Staff } from "../../access/principals.js";
import { idSchema } from "../../common/field.schemas.js";
import { RequestLocale } from "../../common/locale.js";
import { ApiProblemResponse, Responds } from "../../common/responds.decorator.js";
import type { Locale } from "../../database/schema/columns.js";
import {
  type RoomAvailability,
  type RoomAvailabilityQuery,
  roomAvailabilitySchema,
} from "../../rooms/room-availability.schemas.js";
import { BookingAvailabilityService } from "../changes/booking-availability.service.js";
import { bookingRoomsQuerySchema } from "../booking-requests.schemas.js";
import {
  type StaffBookingDetail,
  staffBookingDetailSchema,
  type StaffBookingPage,
  staffBookingPageSchema,
  type StaffBookingsFilter,
  staffBookingsFilterSchema,
  type StaffBookingsQuery,
  staffBookingsQuerySchema,
} from "./staff-bookings.schemas.js";
import { StaffBookingsService } from "./staff-bookings.service.js";

@Controller("staff/bookings")
@StaffOnly("manager")
export class StaffBookingsController {
  constructor(
    private readonly bookingsService: StaffBookingsService,
    private readonly availabilityService: BookingAvailabilityService,
  ) {}

  @Get()
  @Responds(staffBookingPageSchema)
  listStaffBookings(
    @CurrentStaff() staff: Staff,
    @Query({ schema: staffBookingsQuerySchema }) query: StaffBookingsQuery,
    @RequestLocale() locale: Locale,
  ): Promise<StaffBookingPage> {
    return this.bookingsService.searchBookings(staff, query, locale);
  }

  @Get("export")
  @ApiOkResponse({ content: { "text/csv": { schema: { type: "string", format: "binary" } } } })
  @ApiProblemResponse()
  async exportBookings(
    @CurrentStaff() staff: Staff,
    @Query({ schema: staffBookingsFilterSchema }) filter: StaffBookingsFilter,
    @RequestLocale() locale: Locale,
  ): Promise<StreamableFile> {
    const csv = await this.bookingsService.exportBookings(staff, filter, locale);
    return new StreamableFile(Buffer.from(csv), {
      type: "text/csv; charset=utf-8",
      disposition: 'attachment; filename="meltem-bookings.csv"',
    });
  }

  @Get(":id")
  @Responds(staffBookingDetailSchema)
  getStaffBooking(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @RequestLocale() locale: Locale,
  ): Promise<StaffBookingDetail> {
    return this.bookingsService.getBooking(staff, id, locale);
  }

  @Get(":id/room-availability")
  @Responds(roomAvailabilitySchema.array())
  listStaffBookingRoomAvailability(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @Query({ schema: bookingRoomsQuerySchema }) query: RoomAvailabilityQuery,
    @RequestLocale() locale: Locale,
  ): Promise<RoomAvailability[]> {
    return this.availabilityService.listRoomAvailability(
      { type: "staff", staff },
      id,
      query,
      locale,
    );
  }
}
