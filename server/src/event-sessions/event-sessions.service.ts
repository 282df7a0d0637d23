import { Injectable } from "@nestjs/common";
import { toEventSession } from "./event-session.mapper.js";
import { EventSessionsRepository } from "./event-sessions.repository.js";
import type { EventSession, EventSessionsQuery } from "./event-sessions.schemas.js";

@Injectable()
export class EventSessionsService {
  constructor(private readonly repository: EventSessionsRepository) {}

  /** The sessions that start within the dates and have not ended, sold-out ones included. */
  async listSessions(query: EventSessionsQuery): Promise<EventSession[]> {
    const sessions = await this.repository.listSessions(query, new Date());
    return sessions.map(toEventSession);
  }
}
