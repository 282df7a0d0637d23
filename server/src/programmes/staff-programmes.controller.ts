import { Body, Controller, Delete, Get, HttpStatus, Param, Post, Put } from "@nestjs/common";
import { CurrentStaff, StaffOnly } from "../access/access.decorators.js";
import type { Staff } from "../access/principals.js";
import { idSchema } from "../common/field.schemas.js";
import { Responds, RespondsNoContent } from "../common/responds.decorator.js";
import {
  type CreateProgrammeRequest,
  createProgrammeRequestSchema,
  type StaffProgramme,
  staffProgrammeSchema,
  type UpdateProgrammeRequest,
  updateProgrammeRequestSchema,
} from "./staff-programmes.schemas.js";
import { StaffProgrammesService } from "./staff-programmes.service.js";

@Controller("staff/programmes")
@StaffOnly("administrator")
export class StaffProgrammesController {
  constructor(private readonly service: StaffProgrammesService) {}

  @Get()
  @Responds(staffProgrammeSchema.array())
  listStaffProgrammes(): Promise<StaffProgramme[]> {
    return this.service.listProgrammes();
  }

  @Post()
  @Responds(staffProgrammeSchema, HttpStatus.CREATED)
  createProgramme(
    @CurrentStaff() staff: Staff,
    @Body({ schema: createProgrammeRequestSchema }) request: CreateProgrammeRequest,
  ): Promise<StaffProgramme> {
    return this.service.createProgramme(staff, request);
  }

  @Put(":id")
  @Responds(staffProgrammeSchema)
  updateProgramme(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: updateProgrammeRequestSchema }) request: UpdateProgrammeRequest,
  ): Promise<StaffProgramme> {
    return this.service.updateProgramme(staff, id, request);
  }

  @Delete(":id")
  @RespondsNoContent()
  deleteProgramme(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
  ): Promise<void> {
    return this.service.deleteProgramme(staff, id);
  }
}
