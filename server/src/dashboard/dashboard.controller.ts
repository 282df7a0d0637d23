import { Controller, Get, Query } from "@nestjs/common";
import { CurrentStaff, StaffOnly } from "../access/access.decorators.js";
import type { Staff } from "../access/principals.js";
import { RequestLocale } from "../common/locale.js";
import { Responds } from "../common/responds.decorator.js";
import type { Locale } from "../database/schema/columns.js";
import {
  type Dashboard,
  type DashboardQuery,
  dashboardQuerySchema,
  dashboardSchema,
} from "./dashboard.schemas.js";
import { DashboardService } from "./dashboard.service.js";

@Controller("staff/dashboard")
@StaffOnly("manager")
export class DashboardController {
  constructor(private readonly dashboardService: DashboardService) {}

  @Get()
  @Responds(dashboardSchema)
  getDashboard(
    @CurrentStaff() staff: Staff,
    @Query({ schema: dashboardQuerySchema }) query: DashboardQuery,
    @RequestLocale() locale: Locale,
  ): Promise<Dashboard> {
    return this.dashboardService.getDashboard({ staff, venueId: query.venueId }, locale);
  }
}
