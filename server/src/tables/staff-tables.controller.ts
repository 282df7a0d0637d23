import { Body, Controller, Get, Param, Put, Query } from "@nestjs/common";
import { CurrentStaff, StaffOnly } from "../access/access.decorators.js";
import type { Staff } from "../access/principals.js";
import { idSchema } from "../common/field.schemas.js";
import { Responds } from "../common/responds.decorator.js";
import {
  type SaveTableScheduleRequest,
  saveTableScheduleRequestSchema,
  type StaffTableSchedule,
  staffTableScheduleSchema,
  type StaffTableSlot,
  staffTableSlotSchema,
  type StaffTableSlotsQuery,
  staffTableSlotsQuerySchema,
} from "./staff-tables.schemas.js";
import { StaffTablesService } from "./staff-tables.service.js";

@Controller("staff")
@StaffOnly("manager")
export class StaffTablesController {
  constructor(private readonly service: StaffTablesService) {}

  @Get("table-schedules/:venueId")
  @Responds(staffTableScheduleSchema)
  getTableSchedule(
    @CurrentStaff() staff: Staff,
    @Param("venueId", { schema: idSchema }) venueId: string,
  ): Promise<StaffTableSchedule> {
    return this.service.getSchedule(staff, venueId);
  }

  @Put("table-schedules/:venueId")
  @Responds(staffTableScheduleSchema)
  saveTableSchedule(
    @CurrentStaff() staff: Staff,
    @Param("venueId", { schema: idSchema }) venueId: string,
    @Body({ schema: saveTableScheduleRequestSchema }) request: SaveTableScheduleRequest,
  ): Promise<StaffTableSchedule> {
    return this.service.saveSchedule(staff, venueId, request);
  }

  @Get("table-slots")
  @Responds(staffTableSlotSchema.array())
  listStaffTableSlots(
    @CurrentStaff() staff: Staff,
    @Query({ schema: staffTableSlotsQuerySchema }) query: StaffTableSlotsQuery,
  ): Promise<StaffTableSlot[]> {
    return this.service.listSlots(staff, query.venueId, query.date);
  }
}
