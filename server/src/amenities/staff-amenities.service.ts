import { Inject, Injectable } from "@nestjs/common";
import type { Staff } from "../access/principals.js";
import {
  type AuditSubject,
  recordAuditEntry,
  recordRowUpdate,
} from "../audit/record-audit-entry.js";
import { assertCurrentVersion } from "../common/assert-current-version.js";
import { assertFound } from "../common/assert-found.js";
import type { Database, Executor } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import type { AmenityRow } from "../database/schema/amenities.js";
import { SiteMapService } from "../site-map/site-map.service.js";
import { AmenitiesRepository } from "./amenities.repository.js";
import type {
  CreateAmenityRequest,
  StaffAmenity,
  UpdateAmenityRequest,
} from "./staff-amenities.schemas.js";

@Injectable()
export class StaffAmenitiesService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly repository: AmenitiesRepository,
    private readonly siteMapService: SiteMapService,
  ) {}

  listAmenities(): Promise<StaffAmenity[]> {
    return this.repository.listAmenities();
  }

  createAmenity(staff: Staff, fields: CreateAmenityRequest): Promise<StaffAmenity> {
    return this.database.transaction(async transaction => {
      const mapNodeId = await this.siteMapService.findNearestNodeId(transaction, fields);
      const amenity = await this.repository.insertAmenity(transaction, { ...fields, mapNodeId });
      await recordAuditEntry(transaction, staff, { ...toAuditSubject(amenity), action: "create" });
      return amenity;
    });
  }

  updateAmenity(staff: Staff, id: string, request: UpdateAmenityRequest): Promise<StaffAmenity> {
    const { version, ...fields } = request;
    return this.database.transaction(async transaction => {
      const mapNodeId = await this.siteMapService.findNearestNodeId(transaction, fields);
      const storedAmenity = await this.lockAmenity(transaction, id);
      assertCurrentVersion(storedAmenity.version, version);

      const values = { ...fields, mapNodeId, version: version + 1 };
      const amenity = await this.repository.updateAmenity(transaction, id, values);
      await recordRowUpdate(transaction, staff, toAuditSubject(amenity), storedAmenity, amenity);
      return amenity;
    });
  }

  deleteAmenity(staff: Staff, id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const amenity = await this.lockAmenity(transaction, id);
      await this.repository.deleteAmenity(transaction, id);
      await recordAuditEntry(transaction, staff, { ...toAuditSubject(amenity), action: "delete" });
    });
  }

  private async lockAmenity(transaction: Executor, id: string): Promise<AmenityRow> {
    const amenity = await this.repository.lockAmenity(transaction, id);
    assertFound(amenity, `Amenity ${id}`);
    return amenity;
  }
}

function toAuditSubject({ id, title }: AmenityRow): AuditSubject {
  return { entityType: "amenity", entityId: id, entityLabel: title.en };
}
