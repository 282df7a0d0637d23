import { Body, Controller, Delete, HttpStatus, Param, Patch, Post } from "@nestjs/common";
import { CurrentStaff, StaffOnly } from "../../access/access.decorators.js";
import type { Staff } from "../../access/principals.js";
import { idSchema } from "../../common/field.schemas.js";
import { ApiIdempotencyKey, IdempotencyKey } from "../../common/idempotency-key.js";
import { RequestLocale } from "../../common/locale.js";
import { Responds } from "../../common/responds.decorator.js";
import type { Locale } from "../../database/schema/columns.js";
import { GuestErasureService } from "../changes/guest-erasure.service.js";
import { BookingCreationService } from "../creation/booking-creation.service.js";
import {
  type CreatePhoneBookingRequest,
  createPhoneBookingRequestSchema,
} from "../booking-requests.schemas.js";
import { StaffBookingActionsService } from "./staff-booking-actions.service.js";
import {
  type BookingVersionRequest,
  bookingVersionRequestSchema,
  type CancelBookingRequest,
  cancelBookingRequestSchema,
  type DeclineRequest,
  declineRequestSchema,
  type StaffBookingDetail,
  staffBookingDetailSchema,
  type UpdateStaffBookingRequest,
  updateStaffBookingRequestSchema,
} from "./staff-bookings.schemas.js";
import { StaffBookingsService } from "./staff-bookings.service.js";

@Controller("staff/bookings")
@StaffOnly("manager")
export class StaffBookingActionsController {
  constructor(
    private readonly creationService: BookingCreationService,
    private readonly actionsService: StaffBookingActionsService,
    private readonly erasureService: GuestErasureService,
    private readonly bookingsService: StaffBookingsService,
  ) {}

  @Post()
  @ApiIdempotencyKey()
  @Responds(staffBookingDetailSchema, HttpStatus.CREATED)
  async createPhoneBooking(
    @CurrentStaff() staff: Staff,
    @Body({ schema: createPhoneBookingRequestSchema }) body: CreatePhoneBookingRequest,
    @IdempotencyKey() idempotencyKey: string,
    @RequestLocale() locale: Locale,
  ): Promise<StaffBookingDetail> {
    const id = await this.creationService.createPhoneBooking(staff, body, idempotencyKey);
    return this.bookingsService.getBooking(staff, id, locale);
  }

  @Patch(":id")
  @Responds(staffBookingDetailSchema)
  async updateStaffBooking(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: updateStaffBookingRequestSchema }) body: UpdateStaffBookingRequest,
    @RequestLocale() locale: Locale,
  ): Promise<StaffBookingDetail> {
    await this.actionsService.updateBooking(staff, id, body);
    return this.bookingsService.getBooking(staff, id, locale);
  }

  @Post(":id/confirm")
  @Responds(staffBookingDetailSchema)
  async confirmBooking(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: bookingVersionRequestSchema }) body: BookingVersionRequest,
    @RequestLocale() locale: Locale,
  ): Promise<StaffBookingDetail> {
    await this.actionsService.confirmBooking(staff, id, body.version);
    return this.bookingsService.getBooking(staff, id, locale);
  }

  @Post(":id/decline")
  @Responds(staffBookingDetailSchema)
  async declineBooking(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: declineRequestSchema }) body: DeclineRequest,
    @RequestLocale() locale: Locale,
  ): Promise<StaffBookingDetail> {
    await this.actionsService.declineBooking(staff, id, body);
    return this.bookingsService.getBooking(staff, id, locale);
  }

  @Post(":id/cancel")
  @Responds(staffBookingDetailSchema)
  async cancelStaffBooking(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: cancelBookingRequestSchema }) body: CancelBookingRequest,
    @RequestLocale() locale: Locale,
  ): Promise<StaffBookingDetail> {
    await this.actionsService.cancelBooking(staff, id, body);
    return this.bookingsService.getBooking(staff, id, locale);
  }

  @Post(":id/no-show")
  @Responds(staffBookingDetailSchema)
  async markBookingNoShow(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: bookingVersionRequestSchema }) body: BookingVersionRequest,
    @RequestLocale() locale: Locale,
  ): Promise<StaffBookingDetail> {
    await this.actionsService.markNoShow(staff, id, body.version);
    return this.bookingsService.getBooking(staff, id, locale);
  }

  @Post(":id/change-request/accept")
  @Responds(staffBookingDetailSchema)
  async acceptChangeRequest(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: bookingVersionRequestSchema }) body: BookingVersionRequest,
    @RequestLocale() locale: Locale,
  ): Promise<StaffBookingDetail> {
    await this.actionsService.acceptChangeRequest(staff, id, body.version);
    return this.bookingsService.getBooking(staff, id, locale);
  }

  @Post(":id/change-request/decline")
  @Responds(staffBookingDetailSchema)
  async declineChangeRequest(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: declineRequestSchema }) body: DeclineRequest,
    @RequestLocale() locale: Locale,
  ): Promise<StaffBookingDetail> {
    await this.actionsService.declineChangeRequest(staff, id, body);
    return this.bookingsService.getBooking(staff, id, locale);
  }

  @Delete(":id/guest")
  @StaffOnly("administrator")
  @Responds(staffBookingDetailSchema)
  async eraseBookingGuest(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @RequestLocale() locale: Locale,
  ): Promise<StaffBookingDetail> {
    await this.erasureService.eraseGuest({ type: "staff", staff }, id);
    return this.bookingsService.getBooking(staff, id, locale);
  }
}
