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
import type { ProgrammeRow } from "../database/schema/events.js";
import { toStaffPhoto } from "../photos/photo.mapper.js";
import { PhotosService } from "../photos/photos.service.js";
import { ProgrammesRepository } from "./programmes.repository.js";
import type {
  CreateProgrammeRequest,
  StaffProgramme,
  UpdateProgrammeRequest,
} from "./staff-programmes.schemas.js";

@Injectable()
export class StaffProgrammesService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly repository: ProgrammesRepository,
    private readonly photosService: PhotosService,
  ) {}

  async listProgrammes(): Promise<StaffProgramme[]> {
    return (await this.repository.listProgrammes()).map(toStaffProgramme);
  }

  createProgramme(
    staff: Staff,
    { photoIds, ...fields }: CreateProgrammeRequest,
  ): Promise<StaffProgramme> {
    return this.database.transaction(async transaction => {
      const photos = await this.photosService.resolveReferences(transaction, photoIds);
      const programme = await this.repository.insertProgramme(transaction, { ...fields, photos });
      await recordAuditEntry(transaction, staff, {
        ...toAuditSubject(programme),
        action: "create",
      });
      return toStaffProgramme(programme);
    });
  }

  updateProgramme(
    staff: Staff,
    id: string,
    request: UpdateProgrammeRequest,
  ): Promise<StaffProgramme> {
    const { photoIds, version, ...fields } = request;
    return this.database.transaction(async transaction => {
      const storedProgramme = await this.lockProgramme(transaction, id);
      assertCurrentVersion(storedProgramme.version, version);

      const photos = await this.photosService.resolveReferences(transaction, photoIds);
      const values = { ...fields, photos, version: version + 1 };
      const programme = await this.repository.updateProgramme(transaction, id, values);
      await recordRowUpdate(
        transaction,
        staff,
        toAuditSubject(programme),
        storedProgramme,
        programme,
      );
      return toStaffProgramme(programme);
    });
  }

  deleteProgramme(staff: Staff, id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const programme = await this.lockProgramme(transaction, id);
      await this.repository.deleteProgramme(transaction, id);
      await recordAuditEntry(transaction, staff, {
        ...toAuditSubject(programme),
        action: "delete",
      });
    });
  }

  private async lockProgramme(transaction: Executor, id: string): Promise<ProgrammeRow> {
    const programme = await this.repository.lockProgramme(transaction, id);
    assertFound(programme, `Programme ${id}`);
    return programme;
  }
}

function toAuditSubject({ id, title }: ProgrammeRow): AuditSubject {
  return { entityType: "programme", entityId: id, entityLabel: title.en };
}

function toStaffProgramme(row: ProgrammeRow): StaffProgramme {
  return { ...row, photos: row.photos.map(toStaffPhoto) };
}
