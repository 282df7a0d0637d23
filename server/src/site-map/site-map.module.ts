import { Module } from "@nestjs/common";
import { ClosuresRepository } from "./closures/closures.repository.js";
import { ClosuresService } from "./closures/closures.service.js";
import { MapImportService } from "./import/map-import.service.js";
import { SiteMapController } from "./site-map.controller.js";
import { SiteMapRepository } from "./site-map.repository.js";
import { SiteMapService } from "./site-map.service.js";
import { StaffSiteMapController } from "./staff-site-map.controller.js";

@Module({
  controllers: [SiteMapController, StaffSiteMapController],
  providers: [
    ClosuresRepository,
    ClosuresService,
    MapImportService,
    SiteMapRepository,
    SiteMapService,
  ],
  exports: [SiteMapService],
})
export class SiteMapModule {}
