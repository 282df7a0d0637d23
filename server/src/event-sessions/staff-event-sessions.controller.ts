import { Body, Controller, Delete, Get, HttpStatus, Param, Post, Put, Query } from "@nestjs/common";
import { CurrentStaff, StaffOnly } from "../access/access.decorators.js";
import type { Staff } from "../access/principals.js";
import { idSchema } from "../common/field.schemas.js";
import { Responds, RespondsNoContent } from "../common/responds.decorator.js";
import {
  type CancelEventSessionRequest,
  cancelEventSessionRequestSchema,
  type CreatedEventSessions,
  createdEventSessionsSchema,
  type CreateEventSessionsRequest,
  createEventSessionsRequestSchema,
  type SessionCancellation,
  type SessionCancellationPreview,
  sessionCancellationPreviewSchema,
  sessionCancellationSchema,
  type StaffEventSession,
  staffEventSessionSchema,
  type StaffEventSessionsQuery,
  staffEventSessionsQuerySchema,
  type UpdateEventSessionRequest,
  updateEventSessionRequestSchema,
} from "./staff-event-sessions.schemas.js";
import { StaffEventSessionsService } from "./staff-event-sessions.service.js";

@Controller("staff/event-sessions")
@StaffOnly("manager")
export class StaffEventSessionsController {
  constructor(private readonly service: StaffEventSessionsService) {}

  @Get()
  @Responds(staffEventSessionSchema.array())
  listStaffEventSessions(
    @CurrentStaff() staff: Staff,
    @Query({ schema: staffEventSessionsQuerySchema }) query: StaffEventSessionsQuery,
  ): Promise<StaffEventSession[]> {
    return this.service.listSessions(staff, query);
  }

  @Post()
  @Responds(createdEventSessionsSchema, HttpStatus.CREATED)
  createEventSessions(
    @CurrentStaff() staff: Staff,
    @Body({ schema: createEventSessionsRequestSchema }) request: CreateEventSessionsRequest,
  ): Promise<CreatedEventSessions> {
    return this.service.createSessions(staff, request);
  }

  @Put(":id")
  @Responds(staffEventSessionSchema)
  updateEventSession(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: updateEventSessionRequestSchema }) request: UpdateEventSessionRequest,
  ): Promise<StaffEventSession> {
    return this.service.updateSession(staff, id, request);
  }

  @Delete(":id")
  @RespondsNoContent()
  deleteEventSession(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
  ): Promise<void> {
    return this.service.deleteSession(staff, id);
  }

  @Get(":id/cancellation-preview")
  @Responds(sessionCancellationPreviewSchema)
  previewEventSessionCancellation(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
  ): Promise<SessionCancellationPreview> {
    return this.service.previewCancellation(staff, id);
  }

  @Post(":id/cancel")
  @Responds(sessionCancellationSchema)
  cancelEventSession(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: cancelEventSessionRequestSchema }) request: CancelEventSessionRequest,
  ): Promise<SessionCancellation> {
    return this.service.cancelSession(staff, id, request.reason || null);
  }
}
