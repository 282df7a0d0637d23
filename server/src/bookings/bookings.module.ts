import { Module } from "@nestjs/common";
import { RoomsModule } from "../rooms/rooms.module.js";
import { TablesModule } from "../tables/tables.module.js";
import { BookingAvailabilityService } from "./changes/booking-availability.service.js";
import { BookingChangesService } from "./changes/booking-changes.service.js";
import { BookingCreationRepository } from "./creation/booking-creation.repository.js";
import { BookingCreationService } from "./creation/booking-creation.service.js";
import { BookingDetailsRepository } from "./booking-details.repository.js";
import { BookingEditsService } from "./changes/booking-edits.service.js";
import { BookingLifecycleRepository } from "./changes/booking-lifecycle.repository.js";
import { BookingLifecycleService } from "./changes/booking-lifecycle.service.js";
import { BookingTargetsRepository } from "./creation/booking-targets.repository.js";
import { BookingTermsService } from "./creation/booking-terms.service.js";
import { BookingsController } from "./bookings.controller.js";
import { BookingsRepository } from "./bookings.repository.js";
import { BookingsService } from "./bookings.service.js";
import { CapacityRepository } from "./capacity/capacity.repository.js";
import { CheckInsController } from "./check-ins/check-ins.controller.js";
import { CheckInsService } from "./check-ins/check-ins.service.js";
import { GuestErasureService } from "./changes/guest-erasure.service.js";
import { SessionBookingsService } from "./changes/session-bookings.service.js";
import { StaffBookingActionsController } from "./staff/staff-booking-actions.controller.js";
import { StaffBookingActionsService } from "./staff/staff-booking-actions.service.js";
import { StaffBookingsController } from "./staff/staff-bookings.controller.js";
import { StaffBookingsRepository } from "./staff/staff-bookings.repository.js";
import { StaffBookingsService } from "./staff/staff-bookings.service.js";

@Module({
  imports: [RoomsModule, TablesModule],
  controllers: [
    BookingsController,
    CheckInsController,
    StaffBookingActionsController,
    StaffBookingsController,
  ],
  providers: [
    BookingAvailabilityService,
    BookingChangesService,
    BookingCreationRepository,
    BookingCreationService,
    BookingDetailsRepository,
    BookingEditsService,
    BookingLifecycleRepository,
    BookingLifecycleService,
    BookingTargetsRepository,
    BookingTermsService,
    BookingsRepository,
    BookingsService,
    CapacityRepository,
    CheckInsService,
    GuestErasureService,
    SessionBookingsService,
    StaffBookingActionsService,
    StaffBookingsRepository,
    StaffBookingsService,
  ],
  exports: [BookingCreationService, BookingDetailsRepository, SessionBookingsService],
})
export class BookingsModule {}
