import { Inject, Injectable } from "@nestjs/common";
import type { Staff } from "../../access/principals.js";
import { recordAuditEntry } from "../../audit/record-audit-entry.js";
import type { Database, Executor } from "../../database/database.js";
import { DATABASE } from "../../database/database.module.js";
import type { Locale } from "../../database/schema/columns.js";
import { ClosuresRepository } from "../closures/closures.repository.js";
import type { ParsedSiteMap } from "../geojson/parse-site-map.js";
import { toMapGraph } from "../site-map.mapper.js";
import { SiteMapRepository } from "../site-map.repository.js";
import { createImportPlan, type ImportPlan } from "./import-plan.js";
import { createImportReport } from "./import-report.js";
import type { ImportPreview, ImportReport } from "./import.schemas.js";

@Injectable()
export class MapImportService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly closuresRepository: ClosuresRepository,
    private readonly siteMapRepository: SiteMapRepository,
  ) {}

  async previewImport(siteMap: ParsedSiteMap, locale: Locale): Promise<ImportPreview> {
    const plan = await this.planImport(this.database, siteMap);
    const closures = plan.closureMatches.map(({ closure, edgeIds }) => ({ ...closure, edgeIds }));
    return {
      report: createImportReport(plan, locale),
      graph: toMapGraph(siteMap, closures, locale),
    };
  }

  /** Replaces the map in one transaction. `staff` is omitted when a command runs the import. */
  applyImport(siteMap: ParsedSiteMap, locale: Locale, staff?: Staff): Promise<ImportReport> {
    return this.database.transaction(async transaction => {
      await this.siteMapRepository.lockSiteMap(transaction);
      const plan = await this.planImport(transaction, siteMap);
      await this.writePlan(transaction, plan);
      if (staff) {
        await recordAuditEntry(transaction, staff, {
          action: "import",
          entityType: "siteMap",
          entityLabel: "GeoJSON",
        });
      }
      return createImportReport(plan, locale);
    });
  }

  private async planImport(executor: Executor, siteMap: ParsedSiteMap): Promise<ImportPlan> {
    return createImportPlan(siteMap, {
      graph: await this.siteMapRepository.getSiteMap(executor),
      pois: await this.siteMapRepository.listPois(executor),
      closures: await this.closuresRepository.listUnexpiredClosures(executor, new Date()),
    });
  }

  private async writePlan(transaction: Executor, plan: ImportPlan): Promise<void> {
    await this.siteMapRepository.replaceSiteMap(transaction, plan.siteMap);
    for (const poi of plan.pois) {
      await this.siteMapRepository.updatePoiNode(transaction, poi);
    }
    for (const { closure, edgeIds } of plan.closureMatches) {
      if (edgeIds.length > 0) {
        await this.closuresRepository.updateEdgeIds(transaction, closure.id, edgeIds);
      } else {
        await this.closuresRepository.deleteClosure(transaction, closure.id);
      }
    }
  }
}
