import { Module } from "@nestjs/common";
import { RoomsModule } from "../rooms/rooms.module.js";
import { TablesModule } from "../tables/tables.module.js";
import { BookingAvailabilityService } from "./booking-availability.service.js";
import { BookingChangesService } from "./booking-changes.service.js";
import { BookingCreationRepository } from "./booking-creation.repository.js";
import { BookingCreationService } from "./booking-creation.service.js";
import { BookingDetailsRepository } from "./booking-details.repository.js";
import { BookingEditsService } from "./booking-edits.service.js";
import { BookingLifecycleRepository } from "./booking-lifecycle.repository.js";
import { BookingLifecycleService } from "./booking-lifecycle.service.js";
import { BookingTargetsRepository } from "./booking-targets.repository.js";
import { BookingTermsService } from "./booking-terms.service.js";
import { BookingsController } from "./bookings.controller.js";
import { BookingsRepository } from "./bookings.repository.js";
import { BookingsService } from "./bookings.service.js";
import { CapacityRepository } from "./capacity.repository.js";
import { CheckInsController } from "./check-ins.controller.js";
import { CheckInsService } from "./check-ins.service.js";
import { SessionBookingsService } from "./session-bookings.service.js";
import { StaffBookingActionsController } from "./staff-booking-actions.controller.js";
import { StaffBookingActionsService } from "./staff-booking-actions.service.js";
import { StaffBookingsController } from "./staff-bookings.controller.js";
import { StaffBookingsRepository } from "./staff-bookings.repository.js";
import { StaffBookingsService } from "./staff-bookings.service.js";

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
    SessionBookingsService,
    StaffBookingActionsService,
    StaffBookingsRepository,
    StaffBookingsService,
  ],
  exports: [BookingCreationService, BookingDetailsRepository, SessionBookingsService],
})
export class BookingsModule {}
