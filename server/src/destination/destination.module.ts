import { Module } from "@nestjs/common";
import { DestinationController } from "./destination.controller.js";
import { DestinationRepository } from "./destination.repository.js";
import { DestinationService } from "./destination.service.js";

@Module({
  controllers: [DestinationController],
  providers: [DestinationRepository, DestinationService],
})
export class DestinationModule {}
