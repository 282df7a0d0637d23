import { Body, Controller, Delete, Get, HttpStatus, Param, Post, Put } from "@nestjs/common";
import { CurrentStaff, StaffOnly } from "../access/access.decorators.js";
import type { Staff } from "../access/principals.js";
import { idSchema } from "../common/field.schemas.js";
import { Responds, RespondsNoContent } from "../common/responds.decorator.js";
import {
  type CreateEventRequest,
  createEventRequestSchema,
  type StaffEvent,
  staffEventSchema,
  type UpdateEventRequest,
  updateEventRequestSchema,
} from "./staff-events.schemas.js";
import { StaffEventsService } from "./staff-events.service.js";

@Controller("staff/events")
@StaffOnly("manager")
export class StaffEventsController {
  constructor(private readonly service: StaffEventsService) {}

  @Get()
  @Responds(staffEventSchema.array())
  listStaffEvents(@CurrentStaff() staff: Staff): Promise<StaffEvent[]> {
    return this.service.listEvents(staff);
  }

  @Post()
  @Responds(staffEventSchema, HttpStatus.CREATED)
  createEvent(
    @CurrentStaff() staff: Staff,
    @Body({ schema: createEventRequestSchema }) request: CreateEventRequest,
  ): Promise<StaffEvent> {
    return this.service.createEvent(staff, request);
  }

  @Put(":id")
  @Responds(staffEventSchema)
  updateEvent(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: updateEventRequestSchema }) request: UpdateEventRequest,
  ): Promise<StaffEvent> {
    return this.service.updateEvent(staff, id, request);
  }

  @Post(":id/archive")
  @Responds(staffEventSchema)
  archiveEvent(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
  ): Promise<StaffEvent> {
    return this.service.setArchived(staff, id, true);
  }

  @Post(":id/restore")
  @Responds(staffEventSchema)
  restoreEvent(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
  ): Promise<StaffEvent> {
    return this.service.setArchived(staff, id, false);
  }

  @Delete(":id")
  @RespondsNoContent()
  deleteEvent(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
  ): Promise<void> {
    return this.service.deleteEvent(staff, id);
  }
}
