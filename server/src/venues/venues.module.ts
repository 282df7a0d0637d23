import { Module } from "@nestjs/common";
import { VenuesController } from "./venues.controller.js";
import { VenuesRepository } from "./venues.repository.js";
import { VenuesService } from "./venues.service.js";

@Module({
  controllers: [VenuesController],
  providers: [VenuesRepository, VenuesService],
})
export class VenuesModule {}
