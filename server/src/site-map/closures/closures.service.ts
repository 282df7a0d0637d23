import { Inject, Injectable } from "@nestjs/common";
import type { Staff } from "../../access/principals.js";
import { recordAuditEntry } from "../../audit/record-audit-entry.js";
import { assertFound } from "../../common/assert-found.js";
import type { Database, Executor } from "../../database/database.js";
import { DATABASE } from "../../database/database.module.js";
import type { Locale } from "../../database/schema/columns.js";
import { toMapPoi } from "../site-map.mapper.js";
import { SiteMapRepository } from "../site-map.repository.js";
import { findPoisLosingStepFreeAccess, resolveClosureScope } from "./closure-rules.js";
import { toStaffClosure } from "./closure.mapper.js";
import type {
  ClosureImpact,
  ClosureInput,
  ClosureScopeInput,
  StaffClosure,
} from "./closure.schemas.js";
import { ClosuresRepository } from "./closures.repository.js";

@Injectable()
export class ClosuresService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly closuresRepository: ClosuresRepository,
    private readonly siteMapRepository: SiteMapRepository,
  ) {}

  async listClosures(locale: Locale): Promise<StaffClosure[]> {
    const graph = await this.siteMapRepository.getSiteMap(this.database);
    const closures = await this.closuresRepository.listUnexpiredClosures(this.database, new Date());
    return closures.map(closure => toStaffClosure(closure, graph, locale));
  }

  async previewClosure(input: ClosureScopeInput, locale: Locale): Promise<ClosureImpact> {
    const now = new Date();
    const graph = await this.siteMapRepository.getSiteMap(this.database);
    const scope = resolveClosureScope(graph, input, now);
    const otherClosures = await this.closuresRepository.listUnexpiredClosures(this.database, now);
    const pois = await this.siteMapRepository.listPois(this.database);
    const activePois = pois.filter(poi => !poi.isArchived);
    const affectedPois = findPoisLosingStepFreeAccess(graph, activePois, scope, otherClosures);
    return { poisLosingStepFreeAccess: affectedPois.map(poi => toMapPoi(poi, locale)) };
  }

  createClosure(staff: Staff, input: ClosureInput, locale: Locale): Promise<StaffClosure> {
    return this.database.transaction(async transaction => {
      const graph = await this.siteMapRepository.getGraphForShare(transaction);
      const row = await this.closuresRepository.insertClosure(transaction, {
        ...resolveClosureScope(graph, input, new Date()),
        reason: input.reason,
      });
      const closure = toStaffClosure(row, graph, locale);
      await recordClosureChange(transaction, staff, "create", closure);
      return closure;
    });
  }

  /** Deletes a current or future closure; the audit log keeps its history. */
  async endClosure(staff: Staff, id: string, locale: Locale): Promise<void> {
    await this.database.transaction(async transaction => {
      const graph = await this.siteMapRepository.getGraphForShare(transaction);
      const row = await this.closuresRepository.deleteClosure(transaction, id);
      assertFound(row, `Closure ${id}`);
      await recordClosureChange(transaction, staff, "delete", toStaffClosure(row, graph, locale));
    });
  }
}

function recordClosureChange(
  transaction: Executor,
  staff: Staff,
  action: "create" | "delete",
  { id, edgeNames, edgeKinds }: StaffClosure,
): Promise<void> {
  return recordAuditEntry(transaction, staff, {
    action,
    entityType: "mapClosure",
    entityId: id,
    entityLabel: (edgeNames.length > 0 ? edgeNames : edgeKinds).join(", "),
  });
}
