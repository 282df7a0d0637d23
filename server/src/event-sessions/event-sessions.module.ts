import { Module } from "@nestjs/common";
import { BookingsModule } from "../bookings/bookings.module.js";
import { EventSessionsController } from "./event-sessions.controller.js";
import { EventSessionsRepository } from "./event-sessions.repository.js";
import { EventSessionsService } from "./event-sessions.service.js";
import { StaffEventSessionsController } from "./staff-event-sessions.controller.js";
import { StaffEventSessionsRepository } from "./staff-event-sessions.repository.js";
import { StaffEventSessionsService } from "./staff-event-sessions.service.js";

@Module({
  imports: [BookingsModule],
  controllers: [EventSessionsController, StaffEventSessionsController],
  providers: [
    EventSessionsRepository,
    EventSessionsService,
    StaffEventSessionsRepository,
    StaffEventSessionsService,
  ],
})
export class EventSessionsModule {}
