import { Inject, Injectable } from "@nestjs/common";
import { assertVenueAccess, type Staff } from "../access/principals.js";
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
import type { VenueRow } from "../database/schema/venues.js";
import { toStaffPhoto } from "../photos/photo.mapper.js";
import { PhotosService } from "../photos/photos.service.js";
import { SiteMapService } from "../site-map/site-map.service.js";
import { StaffVenuesRepository } from "./staff-venues.repository.js";
import type { CreateVenueRequest, StaffVenue, UpdateVenueRequest } from "./staff-venues.schemas.js";

@Injectable()
export class StaffVenuesService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly repository: StaffVenuesRepository,
    private readonly photosService: PhotosService,
    private readonly siteMapService: SiteMapService,
  ) {}

  async listVenues(staff: Staff): Promise<StaffVenue[]> {
    const venues = await this.repository.listVenues(this.database, staff);
    const idsWithInventory = await this.repository.listIdsWithInventory(this.database, new Date());
    return venues.map(venue => toStaffVenue(venue, idsWithInventory.has(venue.id)));
  }

  createVenue(staff: Staff, { photoIds, ...fields }: CreateVenueRequest): Promise<StaffVenue> {
    return this.database.transaction(async transaction => {
      const mapNodeId = await this.siteMapService.findNearestNodeId(transaction, fields);
      const photos = await this.photosService.resolveReferences(transaction, photoIds);
      const venue = await this.repository.insertVenue(transaction, {
        ...fields,
        mapNodeId,
        photos,
      });
      await recordAuditEntry(transaction, staff, { ...toAuditSubject(venue), action: "create" });
      return toStaffVenue(venue, false);
    });
  }

  updateVenue(staff: Staff, id: string, request: UpdateVenueRequest): Promise<StaffVenue> {
    assertVenueAccess(staff, id);
    const { photoIds, version, ...fields } = request;
    return this.database.transaction(async transaction => {
      const mapNodeId = await this.siteMapService.findNearestNodeId(transaction, fields);
      const storedVenue = await this.lockVenue(transaction, id);
      const hasInventory = await this.hasInventory(transaction, id);
      assertCurrentVersion(storedVenue.version, version);
      if (fields.featured !== storedVenue.featured && staff.role !== "administrator") {
        throw new ProblemException("forbidden", "Only an administrator may change featured");
      }
      if (fields.type !== storedVenue.type && hasInventory) {
        const message = "cannot change while the venue has room types or a table schedule";
        throw createFieldProblem("in_use", "type", message);
      }

      const photos = await this.photosService.resolveReferences(transaction, photoIds);
      const values = { ...fields, mapNodeId, photos, version: version + 1 };
      const venue = await this.repository.updateVenue(transaction, id, values);
      await recordRowUpdate(transaction, staff, toAuditSubject(venue), storedVenue, venue);
      return toStaffVenue(venue, hasInventory);
    });
  }

  /** An archived venue and its events are hidden from visitors. Its bookings stay. */
  setArchived(staff: Staff, id: string, isArchived: boolean): Promise<StaffVenue> {
    return this.database.transaction(async transaction => {
      await this.lockVenue(transaction, id);
      const archivedAt = isArchived ? new Date() : null;
      const venue = await this.repository.updateVenue(transaction, id, { archivedAt });
      const action = isArchived ? "archive" : "restore";
      await recordAuditEntry(transaction, staff, { ...toAuditSubject(venue), action });
      return toStaffVenue(venue, await this.hasInventory(transaction, id));
    });
  }

  /** Also deletes the venue's room types, table schedule and events. */
  deleteVenue(staff: Staff, id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const venue = await this.lockVenue(transaction, id);
      if (await this.repository.hasBookings(transaction, id)) {
        throw new ProblemException("has_bookings", `Venue ${id} has bookings; archive it`);
      }
      if (await this.repository.hasEnquiries(transaction, id)) {
        throw new ProblemException("in_use", `Venue ${id} has enquiries; archive it`);
      }
      await this.repository.deleteVenue(transaction, id);
      await recordAuditEntry(transaction, staff, { ...toAuditSubject(venue), action: "delete" });
    });
  }

  private async lockVenue(transaction: Executor, id: string): Promise<VenueRow> {
    const venue = await this.repository.lockVenue(transaction, id);
    assertFound(venue, `Venue ${id}`);
    return venue;
  }

  private async hasInventory(executor: Executor, id: string): Promise<boolean> {
    return (await this.repository.listIdsWithInventory(executor, new Date())).has(id);
  }
}

function toAuditSubject({ id, name }: VenueRow): AuditSubject {
  return { entityType: "venue", entityId: id, entityLabel: name.en, venueId: id };
}

function toStaffVenue(row: VenueRow, hasInventory: boolean): StaffVenue {
  const archivedAt = row.archivedAt?.toISOString() ?? null;
  return { ...row, photos: row.photos.map(toStaffPhoto), hasInventory, archivedAt };
}
