import { Inject, Injectable } from "@nestjs/common";
import type { Staff } from "../access/principals.js";
import {
  type AuditSubject,
  recordAuditEntry,
  recordRowUpdate,
} from "../audit/record-audit-entry.js";
import { assertCurrentVersion } from "../common/assert-current-version.js";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { DestinationRepository } from "./destination.repository.js";
import type { SaveDestinationRequest, StaffDestination } from "./staff-destination.schemas.js";

@Injectable()
export class StaffDestinationService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly repository: DestinationRepository,
  ) {}

  async getDestination(): Promise<StaffDestination> {
    const row = await this.repository.findDestination();
    return { details: row ?? null, version: row?.version ?? 0 };
  }

  saveDestination(staff: Staff, request: SaveDestinationRequest): Promise<StaffDestination> {
    return this.database.transaction(async transaction => {
      const storedRow = await this.repository.lockDestination(transaction);
      assertCurrentVersion(storedRow?.version ?? 0, request.version);

      const values = { ...request, version: request.version + 1 };
      const row = await this.repository.upsertDestination(transaction, values);
      const subject: AuditSubject = { entityType: "destination", entityLabel: row.name.en };
      if (storedRow) {
        await recordRowUpdate(transaction, staff, subject, storedRow, row);
      } else {
        await recordAuditEntry(transaction, staff, { ...subject, action: "create" });
      }
      return { details: row, version: row.version };
    });
  }
}
