import { Module } from "@nestjs/common";
import { BookingsModule } from "../bookings/bookings.module.js";
import { DashboardController } from "./dashboard.controller.js";
import { DashboardRepository } from "./dashboard.repository.js";
import { DashboardService } from "./dashboard.service.js";
import { OccupancyRepository } from "./occupancy.repository.js";

@Module({
  imports: [BookingsModule],
  controllers: [DashboardController],
  providers: [DashboardRepository, DashboardService, OccupancyRepository],
})
export class DashboardModule {}
