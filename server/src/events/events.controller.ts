import { Controller, Get } from "@nestjs/common";
import { z } from "zod";
import { Public } from "../access/access.decorators.js";
import { RequestLocale } from "../common/locale.js";
import { RespondsCached } from "../common/responds.decorator.js";
import type { Locale } from "../database/schema/columns.js";
import { type Event, eventSchema } from "./events.schemas.js";
import { EventsService } from "./events.service.js";

@Public()
@Controller("events")
export class EventsController {
  constructor(private readonly service: EventsService) {}

  @Get()
  @RespondsCached(z.array(eventSchema))
  listEvents(@RequestLocale() locale: Locale): Promise<Event[]> {
    return this.service.listEvents(locale);
  }
}
