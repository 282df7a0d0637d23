import { Module } from "@nestjs/common";
import { SiteMapModule } from "../site-map/site-map.module.js";
import { AmenitiesController } from "./amenities.controller.js";
import { AmenitiesRepository } from "./amenities.repository.js";
import { AmenitiesService } from "./amenities.service.js";
import { StaffAmenitiesController } from "./staff-amenities.controller.js";
import { StaffAmenitiesService } from "./staff-amenities.service.js";

@Module({
  imports: [SiteMapModule],
  controllers: [AmenitiesController, StaffAmenitiesController],
  providers: [AmenitiesRepository, AmenitiesService, StaffAmenitiesService],
})
export class AmenitiesModule {}
