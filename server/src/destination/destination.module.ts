import { Module } from "@nestjs/common";
import { DestinationController } from "./destination.controller.js";
import { DestinationRepository } from "./destination.repository.js";
import { DestinationService } from "./destination.service.js";
import { StaffDestinationController } from "./staff-destination.controller.js";
import { StaffDestinationService } from "./staff-destination.service.js";

@Module({
  controllers: [DestinationController, StaffDestinationController],
  providers: [DestinationRepository, DestinationService, StaffDestinationService],
})
export class DestinationModule {}
