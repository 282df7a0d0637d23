import { Module } from "@nestjs/common";
import { PhotosModule } from "../photos/photos.module.js";
import { SiteMapModule } from "../site-map/site-map.module.js";
import { StaffVenuesController } from "./staff-venues.controller.js";
import { StaffVenuesRepository } from "./staff-venues.repository.js";
import { StaffVenuesService } from "./staff-venues.service.js";
import { VenuesController } from "./venues.controller.js";
import { VenuesRepository } from "./venues.repository.js";
import { VenuesService } from "./venues.service.js";

@Module({
  imports: [PhotosModule, SiteMapModule],
  controllers: [VenuesController, StaffVenuesController],
  providers: [VenuesRepository, VenuesService, StaffVenuesRepository, StaffVenuesService],
})
export class VenuesModule {}
