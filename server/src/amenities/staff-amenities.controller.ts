import { Body, Controller, Delete, Get, HttpStatus, Param, Post, Put } from "@nestjs/common";
import { CurrentStaff, StaffOnly } from "../access/access.decorators.js";
import type { Staff } from "../access/principals.js";
import { idSchema } from "../common/field.schemas.js";
import { Responds, RespondsNoContent } from "../common/responds.decorator.js";
import {
  type CreateAmenityRequest,
  createAmenityRequestSchema,
  type StaffAmenity,
  staffAmenitySchema,
  type UpdateAmenityRequest,
  updateAmenityRequestSchema,
} from "./staff-amenities.schemas.js";
import { StaffAmenitiesService } from "./staff-amenities.service.js";

@Controller("staff/amenities")
@StaffOnly("administrator")
export class StaffAmenitiesController {
  constructor(private readonly service: StaffAmenitiesService) {}

  @Get()
  @Responds(staffAmenitySchema.array())
  listStaffAmenities(): Promise<StaffAmenity[]> {
    return this.service.listAmenities();
  }

  @Post()
  @Responds(staffAmenitySchema, HttpStatus.CREATED)
  createAmenity(
    @CurrentStaff() staff: Staff,
    @Body({ schema: createAmenityRequestSchema }) request: CreateAmenityRequest,
  ): Promise<StaffAmenity> {
    return this.service.createAmenity(staff, request);
  }

  @Put(":id")
  @Responds(staffAmenitySchema)
  updateAmenity(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: updateAmenityRequestSchema }) request: UpdateAmenityRequest,
  ): Promise<StaffAmenity> {
    return this.service.updateAmenity(staff, id, request);
  }

  @Delete(":id")
  @RespondsNoContent()
  deleteAmenity(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
  ): Promise<void> {
    return this.service.deleteAmenity(staff, id);
  }
}
