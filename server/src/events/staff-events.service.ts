import { Inject, Injectable } from "@nestjs/common";
import { assertVenueAccess, type Staff } from "../access/principals.js";
import { listChangedFields } from "../audit/list-changed-fields.js";
import {
  type AuditSubject,
  recordAuditEntry,
  recordRowUpdate,
} from "../audit/record-audit-entry.js";
import { assertCurrentVersion } from "../common/assert-current-version.js";
import { assertFound } from "../common/assert-found.js";
import { createFieldProblem, ProblemException } from "../common/problem.js";
import type { Database, Executor } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import type { EventRow } from "../database/schema/events.js";
import { toStaffPhoto } from "../photos/photo.mapper.js";
import { PhotosService } from "../photos/photos.service.js";
import { type EventWithUsage, StaffEventsRepository } from "./staff-events.repository.js";
import type { CreateEventRequest, StaffEvent, UpdateEventRequest } from "./staff-events.schemas.js";

@Injectable()
export class StaffEventsService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly repository: StaffEventsRepository,
    private readonly photosService: PhotosService,
  ) {}

  async listEvents(staff: Staff): Promise<StaffEvent[]> {
    const events = await this.repository.listEvents(this.database, staff, new Date());
    return events.map(toStaffEvent);
  }

  createEvent(staff: Staff, request: CreateEventRequest): Promise<StaffEvent> {
    assertVenueAccess(staff, request.venueId);
    const { photoIds, ...fields } = request;
    return this.database.transaction(async transaction => {
      await this.lockParents(transaction, request);
      const photos = await this.photosService.resolveReferences(transaction, photoIds);
      const event = await this.repository.insertEvent(transaction, { ...fields, photos });
      await recordAuditEntry(transaction, staff, { ...toAuditSubject(event), action: "create" });
      return toStaffEvent({ ...event, hasBookings: false, nextSessionStartsAt: null });
    });
  }

  updateEvent(staff: Staff, id: string, request: UpdateEventRequest): Promise<StaffEvent> {
    assertVenueAccess(staff, request.venueId);
    const { photoIds, version, ...fields } = request;
    return this.database.transaction(async transaction => {
      await this.lockParents(transaction, request);
      const storedEvent = await this.lockEvent(transaction, staff, id);
      assertCurrentVersion(storedEvent.version, version);
      assertBookedFieldsUnchanged(storedEvent, request);

      const photos = await this.photosService.resolveReferences(transaction, photoIds);
      const values = { ...fields, photos, version: version + 1 };
      const event = await this.repository.updateEvent(transaction, id, values);
      await recordRowUpdate(transaction, staff, toAuditSubject(event), storedEvent, event);
      return toStaffEvent({ ...storedEvent, ...event });
    });
  }

  /** An archived event is hidden from visitors. Its sessions and bookings stay. */
  setArchived(staff: Staff, id: string, isArchived: boolean): Promise<StaffEvent> {
    return this.database.transaction(async transaction => {
      const event = await this.lockEvent(transaction, staff, id);
      const archivedAt = isArchived ? new Date() : null;
      await this.repository.updateEvent(transaction, id, { archivedAt });
      const action = isArchived ? "archive" : "restore";
      await recordAuditEntry(transaction, staff, { ...toAuditSubject(event), action });
      return toStaffEvent({ ...event, archivedAt });
    });
  }

  deleteEvent(staff: Staff, id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const event = await this.lockEvent(transaction, staff, id);
      if (event.hasBookings) {
        throw new ProblemException("has_bookings", `Event ${id} has bookings; archive it`);
      }
      await this.repository.deleteEvent(transaction, id);
      await recordAuditEntry(transaction, staff, { ...toAuditSubject(event), action: "delete" });
    });
  }

  private async lockEvent(
    transaction: Executor,
    staff: Staff,
    id: string,
  ): Promise<EventWithUsage> {
    const event = await this.repository.lockEvent(transaction, id);
    assertFound(event, `Event ${id}`);
    assertVenueAccess(staff, event.venueId);
    // A second statement sees the bookings that were committed while the first waited for its lock.
    return this.repository.getEvent(transaction, id, new Date());
  }

  private async lockParents(transaction: Executor, request: CreateEventRequest): Promise<void> {
    for (const path of ["venueId", "programmeId"] as const) {
      const id = request[path];
      if (id !== null && !(await this.repository.lockParent(transaction, path, id))) {
        throw createFieldProblem("invalid_request", path, `${id} does not exist`);
      }
    }
  }
}

/** A booking stores its event's `kind` and `venueId`. */
function assertBookedFieldsUnchanged(
  storedEvent: EventWithUsage,
  { kind, venueId }: UpdateEventRequest,
): void {
  const paths = listChangedFields(storedEvent, { kind, venueId });
  if (storedEvent.hasBookings && paths.length > 0) {
    const message = "cannot change once the event has bookings";
    throw new ProblemException("has_bookings", `${paths.join(" and ")} ${message}`, {
      errors: paths.map(path => ({ path, message })),
    });
  }
}

function toAuditSubject({ id, title, venueId }: EventRow): AuditSubject {
  return { entityType: "event", entityId: id, entityLabel: title.en, venueId };
}

function toStaffEvent(row: EventWithUsage): StaffEvent {
  return {
    ...row,
    photos: row.photos.map(toStaffPhoto),
    nextSessionStartsAt: row.nextSessionStartsAt?.toISOString() ?? null,
    archivedAt: row.archivedAt?.toISOString() ?? null,
  };
}
