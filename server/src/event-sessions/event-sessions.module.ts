import { Module } from "@nestjs/common";
import { EventSessionsController } from "./event-sessions.controller.js";
import { EventSessionsRepository } from "./event-sessions.repository.js";
import { EventSessionsService } from "./event-sessions.service.js";

@Module({
  controllers: [EventSessionsController],
  providers: [EventSessionsRepository, EventSessionsService],
})
export class EventSessionsModule {}
