import { Inject, Injectable } from "@nestjs/common";
import { addMinutes } from "date-fns/addMinutes";
import { isEqual } from "date-fns/isEqual";
import { assertVenueAccess, type Staff } from "../access/principals.js";
import { listChangedFields } from "../audit/list-changed-fields.js";
import { recordAuditEntry } from "../audit/record-audit-entry.js";
import { SessionBookingsService } from "../bookings/changes/session-bookings.service.js";
import { assertCurrentVersion } from "../common/assert-current-version.js";
import { assertFound } from "../common/assert-found.js";
import { toInstant } from "../common/istanbul-time.js";
import { ProblemException } from "../common/problem.js";
import type { Database, Executor } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import type { EventRow } from "../database/schema/events.js";
import { toAuditSubject, toStaffEventSession } from "./event-session.mapper.js";
import {
  assertEditKeepsBookings,
  assertSessionIsActive,
  assertStartIsAvailable,
  listSeriesStarts,
  selectNewStarts,
} from "./session-rules.js";
import { StaffEventSessionsRepository } from "./staff-event-sessions.repository.js";
import type {
  CreatedEventSessions,
  CreateEventSessionsRequest,
  SessionCancellation,
  SessionCancellationPreview,
  StaffEventSession,
  StaffEventSessionsQuery,
  UpdateEventSessionRequest,
} from "./staff-event-sessions.schemas.js";

@Injectable()
export class StaffEventSessionsService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly repository: StaffEventSessionsRepository,
    private readonly sessionBookingsService: SessionBookingsService,
  ) {}

  /** Cancelled and past sessions are included. */
  async listSessions(staff: Staff, query: StaffEventSessionsQuery): Promise<StaffEventSession[]> {
    await this.getAccessibleEvent(staff, query.eventId);
    const sessions = await this.repository.listSessions(this.database, query);
    return sessions.map(toStaffEventSession);
  }

  /** Skips the starts that already have a session, so a series can be extended or sent twice. */
  async createSessions(
    staff: Staff,
    series: CreateEventSessionsRequest,
  ): Promise<CreatedEventSessions> {
    const { eventId, durationMinutes, capacity } = series;
    const event = await this.getAccessibleEvent(staff, eventId);
    const starts = listSeriesStarts(series);
    const now = new Date();

    return this.runWithEventLock(eventId, async transaction => {
      const existingStarts = await this.repository.listUpcomingStarts(transaction, eventId, now);
      const values = selectNewStarts(starts, existingStarts, now).map(startsAt => ({
        eventId,
        startsAt,
        endsAt: addMinutes(startsAt, durationMinutes),
        capacity,
      }));
      const sessions = await this.repository.insertSessions(transaction, values);
      await recordAuditEntry(transaction, staff, {
        action: "create",
        entityType: "eventSession",
        entityLabel: `${event.title.en}, ${series.startDate} – ${series.endDate}`,
        venueId: event.venueId,
      });
      const skippedCount = starts.length - sessions.length;
      return { sessions: sessions.map(toStaffEventSession), skippedCount };
    });
  }

  async updateSession(
    staff: Staff,
    id: string,
    request: UpdateEventSessionRequest,
  ): Promise<StaffEventSession> {
    const event = await this.getAccessibleEventOfSession(staff, id);
    const startsAt = toInstant(request.date, request.startTime);
    const endsAt = addMinutes(startsAt, request.durationMinutes);
    const values = { startsAt, endsAt, capacity: request.capacity };
    const now = new Date();

    return this.runWithEventLock(event.id, async transaction => {
      const storedSession = await this.repository.lockSession(transaction, id);
      assertFound(storedSession, `Session ${id}`);
      assertCurrentVersion(storedSession.version, request.version);
      assertSessionIsActive(storedSession, now);
      assertEditKeepsBookings(storedSession, values);
      if (!isEqual(startsAt, storedSession.startsAt)) {
        const existingStarts = await this.repository.listUpcomingStarts(transaction, event.id, now);
        assertStartIsAvailable(startsAt, existingStarts, now);
      }

      const session = await this.repository.updateSession(transaction, id, values);
      await recordAuditEntry(transaction, staff, {
        action: "update",
        ...toAuditSubject(event, session),
        changedFields: listChangedFields(storedSession, values),
      });
      return toStaffEventSession(session);
    });
  }

  async deleteSession(staff: Staff, id: string): Promise<void> {
    const event = await this.getAccessibleEventOfSession(staff, id);
    await this.runWithEventLock(event.id, async transaction => {
      const session = await this.repository.lockSession(transaction, id);
      assertFound(session, `Session ${id}`);
      if (await this.repository.hasBookings(transaction, id)) {
        throw new ProblemException("has_bookings", `Session ${id} has bookings; cancel it`);
      }
      await this.repository.deleteSession(transaction, id);
      await recordAuditEntry(transaction, staff, {
        action: "delete",
        ...toAuditSubject(event, session),
      });
    });
  }

  async previewCancellation(staff: Staff, id: string): Promise<SessionCancellationPreview> {
    await this.getAccessibleEventOfSession(staff, id);
    const bookings = await this.repository.listActiveBookings(this.database, id);
    return { bookings, guestCount: bookings.reduce((sum, booking) => sum + booking.guests, 0) };
  }

  async cancelSession(
    staff: Staff,
    id: string,
    reason: string | null,
  ): Promise<SessionCancellation> {
    const event = await this.getAccessibleEventOfSession(staff, id);
    const now = new Date();

    return this.runWithEventLock(event.id, async transaction => {
      // The session is not locked yet, because every transaction locks booking rows first.
      const storedSession = await this.repository.findSession(transaction, id);
      assertFound(storedSession, `Session ${id}`);
      assertSessionIsActive(storedSession, now);
      const cancelledBookingCount = await this.sessionBookingsService.cancelSessionBookings(
        transaction,
        staff,
        id,
        reason,
      );
      const session = await this.repository.updateSession(transaction, id, { cancelledAt: now });
      await recordAuditEntry(transaction, staff, {
        action: "cancel",
        ...toAuditSubject(event, session),
      });
      return { session: toStaffEventSession(session), cancelledBookingCount };
    });
  }

  private async getAccessibleEvent(staff: Staff, eventId: string): Promise<EventRow> {
    const event = await this.repository.findEvent(this.database, eventId);
    assertFound(event, `Event ${eventId}`);
    assertVenueAccess(staff, event.venueId);
    return event;
  }

  private async getAccessibleEventOfSession(staff: Staff, id: string): Promise<EventRow> {
    const session = await this.repository.findSession(this.database, id);
    assertFound(session, `Session ${id}`);
    return this.getAccessibleEvent(staff, session.eventId);
  }

  private runWithEventLock<Result>(
    eventId: string,
    edit: (transaction: Executor) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(async transaction => {
      await this.repository.lockEvent(transaction, eventId);
      return edit(transaction);
    });
  }
}
