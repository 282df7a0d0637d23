import { Controller, Get, Query } from "@nestjs/common";
import { Public } from "../access/access.decorators.js";
import { Responds } from "../common/responds.decorator.js";
import {
  type EventSession,
  eventSessionSchema,
  type EventSessionsQuery,
  eventSessionsQuerySchema,
} from "./event-sessions.schemas.js";
import { EventSessionsService } from "./event-sessions.service.js";

@Controller("event-sessions")
@Public()
export class EventSessionsController {
  constructor(private readonly eventSessionsService: EventSessionsService) {}

  @Get()
  @Responds(eventSessionSchema.array())
  listEventSessions(
    @Query({ schema: eventSessionsQuerySchema }) query: EventSessionsQuery,
  ): Promise<EventSession[]> {
    return this.eventSessionsService.listSessions(query);
  }
}
