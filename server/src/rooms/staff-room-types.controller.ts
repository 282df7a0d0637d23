import { Body, Controller, Delete, Get, HttpStatus, Param, Post, Put, Query } from "@nestjs/common";
import { CurrentStaff, StaffOnly } from "../access/access.decorators.js";
import type { Staff } from "../access/principals.js";
import { idSchema } from "../common/field.schemas.js";
import { Responds, RespondsNoContent } from "../common/responds.decorator.js";
import {
  type CreateRoomTypeRequest,
  createRoomTypeRequestSchema,
  type StaffRoomType,
  staffRoomTypeSchema,
  type StaffRoomTypesQuery,
  staffRoomTypesQuerySchema,
  type UpdateRoomTypeRequest,
  updateRoomTypeRequestSchema,
} from "./staff-room-types.schemas.js";
import { StaffRoomTypesService } from "./staff-room-types.service.js";

@Controller("staff/room-types")
@StaffOnly("manager")
export class StaffRoomTypesController {
  constructor(private readonly service: StaffRoomTypesService) {}

  @Get()
  @Responds(staffRoomTypeSchema.array())
  listStaffRoomTypes(
    @CurrentStaff() staff: Staff,
    @Query({ schema: staffRoomTypesQuerySchema }) query: StaffRoomTypesQuery,
  ): Promise<StaffRoomType[]> {
    return this.service.listRoomTypes(staff, query.venueId);
  }

  @Post()
  @Responds(staffRoomTypeSchema, HttpStatus.CREATED)
  createRoomType(
    @CurrentStaff() staff: Staff,
    @Body({ schema: createRoomTypeRequestSchema }) request: CreateRoomTypeRequest,
  ): Promise<StaffRoomType> {
    return this.service.createRoomType(staff, request);
  }

  @Put(":id")
  @Responds(staffRoomTypeSchema)
  updateRoomType(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: updateRoomTypeRequestSchema }) request: UpdateRoomTypeRequest,
  ): Promise<StaffRoomType> {
    return this.service.updateRoomType(staff, id, request);
  }

  @Post(":id/archive")
  @Responds(staffRoomTypeSchema)
  archiveRoomType(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
  ): Promise<StaffRoomType> {
    return this.service.setArchived(staff, id, true);
  }

  @Post(":id/restore")
  @Responds(staffRoomTypeSchema)
  restoreRoomType(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
  ): Promise<StaffRoomType> {
    return this.service.setArchived(staff, id, false);
  }

  @Delete(":id")
  @RespondsNoContent()
  deleteRoomType(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
  ): Promise<void> {
    return this.service.deleteRoomType(staff, id);
  }
}
