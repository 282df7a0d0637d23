import { Module } from "@nestjs/common";
import { BookingsModule } from "../bookings/bookings.module.js";
import { PlanController } from "./plan.controller.js";
import { PlanRepository } from "./plan.repository.js";
import { PlanService } from "./plan.service.js";

@Module({
  imports: [BookingsModule],
  controllers: [PlanController],
  providers: [PlanRepository, PlanService],
})
export class PlanModule {}
