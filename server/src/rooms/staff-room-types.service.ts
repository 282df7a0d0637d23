import { Inject, Injectable } from "@nestjs/common";
import { assertVenueAccess, type Staff } from "../access/principals.js";
import {
  type AuditSubject,
  recordAuditEntry,
  recordRowUpdate,
} from "../audit/record-audit-entry.js";
import { assertCurrentVersion } from "../common/assert-current-version.js";
import { assertFound } from "../common/assert-found.js";
import { ProblemException } from "../common/problem.js";
import type { Database, Executor } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import type { RoomTypeRow } from "../database/schema/rooms.js";
import { toStaffPhoto } from "../photos/photo.mapper.js";
import { PhotosService } from "../photos/photos.service.js";
import { getVenueOfType } from "../venues/get-venue-of-type.js";
import { StaffRoomTypesRepository } from "./staff-room-types.repository.js";
import type {
  CreateRoomTypeRequest,
  StaffRoomType,
  UpdateRoomTypeRequest,
} from "./staff-room-types.schemas.js";

@Injectable()
export class StaffRoomTypesService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly repository: StaffRoomTypesRepository,
    private readonly photosService: PhotosService,
  ) {}

  async listRoomTypes(staff: Staff, venueId: string): Promise<StaffRoomType[]> {
    assertVenueAccess(staff, venueId);
    const roomTypes = await this.repository.listRoomTypes(this.database, venueId);
    return roomTypes.map(toStaffRoomType);
  }

  createRoomType(staff: Staff, request: CreateRoomTypeRequest): Promise<StaffRoomType> {
    assertVenueAccess(staff, request.venueId);
    const { photoIds, ...fields } = request;
    return this.database.transaction(async transaction => {
      await getVenueOfType(transaction, fields.venueId, "hotel");
      const photos = await this.photosService.resolveReferences(transaction, photoIds);
      const roomType = await this.repository.insertRoomType(transaction, { ...fields, photos });
      await recordAuditEntry(transaction, staff, { ...toAuditSubject(roomType), action: "create" });
      return toStaffRoomType(roomType);
    });
  }

  updateRoomType(staff: Staff, id: string, request: UpdateRoomTypeRequest): Promise<StaffRoomType> {
    const { photoIds, version, ...fields } = request;
    return this.database.transaction(async transaction => {
      const storedRoomType = await this.lockRoomType(transaction, staff, id);
      assertCurrentVersion(storedRoomType.version, version);

      const photos = await this.photosService.resolveReferences(transaction, photoIds);
      const values = { ...fields, photos, version: version + 1 };
      const roomType = await this.repository.updateRoomType(transaction, id, values);
      await recordRowUpdate(transaction, staff, toAuditSubject(roomType), storedRoomType, roomType);
      return toStaffRoomType(roomType);
    });
  }

  /** An archived room type is hidden from visitors. Its bookings stay. */
  setArchived(staff: Staff, id: string, isArchived: boolean): Promise<StaffRoomType> {
    return this.database.transaction(async transaction => {
      await this.lockRoomType(transaction, staff, id);
      const archivedAt = isArchived ? new Date() : null;
      const roomType = await this.repository.updateRoomType(transaction, id, { archivedAt });
      const action = isArchived ? "archive" : "restore";
      await recordAuditEntry(transaction, staff, { ...toAuditSubject(roomType), action });
      return toStaffRoomType(roomType);
    });
  }

  deleteRoomType(staff: Staff, id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const roomType = await this.lockRoomType(transaction, staff, id);
      await this.repository.lockAgainstBookings(transaction, id);
      if (await this.repository.hasBookings(transaction, id)) {
        throw new ProblemException("has_bookings", `Room type ${id} has bookings; archive it`);
      }
      await this.repository.deleteRoomType(transaction, id);
      await recordAuditEntry(transaction, staff, { ...toAuditSubject(roomType), action: "delete" });
    });
  }

  /** Throws unless the room type exists and `staff` may edit it. */
  async lockRoomType(transaction: Executor, staff: Staff, id: string): Promise<RoomTypeRow> {
    const roomType = await this.repository.lockRoomType(transaction, id);
    assertFound(roomType, `Room type ${id}`);
    assertVenueAccess(staff, roomType.venueId);
    return roomType;
  }
}

function toAuditSubject({ id, name, venueId }: RoomTypeRow): AuditSubject {
  return { entityType: "roomType", entityId: id, entityLabel: name.en, venueId };
}

function toStaffRoomType(row: RoomTypeRow): StaffRoomType {
  const archivedAt = row.archivedAt?.toISOString() ?? null;
  return { ...row, photos: row.photos.map(toStaffPhoto), archivedAt };
}
