import { Body, Controller, Delete, Get, HttpStatus, Param, Post, Put, Req } from "@nestjs/common";
import type { FastifyRequest } from "fastify";
import { CurrentStaff, StaffOnly } from "../access/access.decorators.js";
import type { Staff } from "../access/principals.js";
import { idSchema } from "../common/field.schemas.js";
import { RequestLocale } from "../common/locale.js";
import { Responds, RespondsNoContent } from "../common/responds.decorator.js";
import { ApiFileUpload } from "../common/uploaded-file.js";
import type { Locale } from "../database/schema/columns.js";
import {
  type ClosureImpact,
  closureImpactSchema,
  type ClosureInput,
  closureInputSchema,
  type ClosureScopeInput,
  closureScopeInputSchema,
  type StaffClosure,
  staffClosureSchema,
} from "./closures/closure.schemas.js";
import { ClosuresService } from "./closures/closures.service.js";
import {
  type ImportPreview,
  importPreviewSchema,
  type ImportReport,
  importReportSchema,
} from "./import/import.schemas.js";
import { MapImportService } from "./import/map-import.service.js";
import { readUploadedSiteMap } from "./import/read-uploaded-site-map.js";
import { type MapGraph, mapGraphSchema } from "./site-map.schemas.js";
import { SiteMapService } from "./site-map.service.js";

@StaffOnly("administrator")
@Controller("staff/map")
export class StaffSiteMapController {
  constructor(
    private readonly closuresService: ClosuresService,
    private readonly mapImportService: MapImportService,
    private readonly siteMapService: SiteMapService,
  ) {}

  /** Unlike `GET /map/graph` it is not cached, so an import shows in the next response. */
  @Get()
  @Responds(mapGraphSchema)
  getStaffMapGraph(@RequestLocale() locale: Locale): Promise<MapGraph> {
    return this.siteMapService.getMapGraph(locale);
  }

  /** Returns what importing the file would produce, and stores nothing. */
  @Post("preview")
  @ApiFileUpload()
  @Responds(importPreviewSchema)
  async previewMapImport(
    @Req() request: FastifyRequest,
    @RequestLocale() locale: Locale,
  ): Promise<ImportPreview> {
    return this.mapImportService.previewImport(await readUploadedSiteMap(request), locale);
  }

  @Put()
  @ApiFileUpload()
  @Responds(importReportSchema)
  async importMap(
    @CurrentStaff() staff: Staff,
    @Req() request: FastifyRequest,
    @RequestLocale() locale: Locale,
  ): Promise<ImportReport> {
    return this.mapImportService.applyImport(await readUploadedSiteMap(request), locale, staff);
  }

  @Get("closures")
  @Responds(staffClosureSchema.array())
  listMapClosures(@RequestLocale() locale: Locale): Promise<StaffClosure[]> {
    return this.closuresService.listClosures(locale);
  }

  @Post("closures/preview")
  @Responds(closureImpactSchema)
  previewMapClosure(
    @Body({ schema: closureScopeInputSchema }) input: ClosureScopeInput,
    @RequestLocale() locale: Locale,
  ): Promise<ClosureImpact> {
    return this.closuresService.previewClosure(input, locale);
  }

  @Post("closures")
  @Responds(staffClosureSchema, HttpStatus.CREATED)
  createMapClosure(
    @CurrentStaff() staff: Staff,
    @Body({ schema: closureInputSchema }) input: ClosureInput,
    @RequestLocale() locale: Locale,
  ): Promise<StaffClosure> {
    return this.closuresService.createClosure(staff, input, locale);
  }

  @Delete("closures/:id")
  @RespondsNoContent()
  endMapClosure(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @RequestLocale() locale: Locale,
  ): Promise<void> {
    return this.closuresService.endClosure(staff, id, locale);
  }
}
