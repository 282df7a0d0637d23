import { Module } from "@nestjs/common";
import { NotificationsModule } from "../notifications/notifications.module.js";
import { RateLimitModule } from "../rate-limit/rate-limit.module.js";
import { EnquiriesController } from "./enquiries.controller.js";
import { EnquiriesRepository } from "./enquiries.repository.js";
import { EnquiriesService } from "./enquiries.service.js";
import { StaffEnquiriesController } from "./staff-enquiries.controller.js";
import { StaffEnquiriesService } from "./staff-enquiries.service.js";

@Module({
  imports: [NotificationsModule, RateLimitModule],
  controllers: [EnquiriesController, StaffEnquiriesController],
  providers: [EnquiriesRepository, EnquiriesService, StaffEnquiriesService],
})
export class EnquiriesModule {}
