import { Module } from "@nestjs/common";
import { RoomsModule } from "../rooms/rooms.module.js";
import { TablesModule } from "../tables/tables.module.js";
import { BookingAvailabilityService } from "./booking-availability.service.js";
import { BookingChangesService } from "./booking-changes.service.js";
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
import { SessionBookingsService } from "./session-bookings.service.js";

@Module({
  imports: [RoomsModule, TablesModule],
  controllers: [BookingsController],
  providers: [
    BookingAvailabilityService,
    BookingChangesService,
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
    SessionBookingsService,
  ],
  exports: [BookingCreationService, BookingDetailsRepository, SessionBookingsService],
})
export class BookingsModule {}
