import { Module } from "@nestjs/common";
import { PhotosModule } from "../photos/photos.module.js";
import { EventsController } from "./events.controller.js";
import { EventsRepository } from "./events.repository.js";
import { EventsService } from "./events.service.js";
import { StaffEventsController } from "./staff-events.controller.js";
import { StaffEventsRepository } from "./staff-events.repository.js";
import { StaffEventsService } from "./staff-events.service.js";

@Module({
  imports: [PhotosModule],
  controllers: [EventsController, StaffEventsController],
  providers: [EventsRepository, EventsService, StaffEventsRepository, StaffEventsService],
})
export class EventsModule {}
