import { Injectable } from "@nestjs/common";
import type { Locale } from "../database/schema/columns.js";
import { toEvent } from "./event.mapper.js";
import { EventsRepository } from "./events.repository.js";
import type { Event } from "./events.schemas.js";

@Injectable()
export class EventsService {
  constructor(private readonly repository: EventsRepository) {}

  async listEvents(locale: Locale): Promise<Event[]> {
    const rows = await this.repository.listActiveEvents();
    return rows.map(row => toEvent(row, locale));
  }
}
