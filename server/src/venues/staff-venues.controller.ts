import { Body, Controller, Delete, Get, HttpStatus, Param, Post, Put } from "@nestjs/common";
import { CurrentStaff, StaffOnly } from "../access/access.decorators.js";
import type { Staff } from "../access/principals.js";
import { idSchema } from "../common/field.schemas.js";
import { Responds, RespondsNoContent } from "../common/responds.decorator.js";
import {
  type CreateVenueRequest,
  createVenueRequestSchema,
  type StaffVenue,
  staffVenueSchema,
  type UpdateVenueRequest,
  updateVenueRequestSchema,
} from "./staff-venues.schemas.js";
import { StaffVenuesService } from "./staff-venues.service.js";

@Controller("staff/venues")
@StaffOnly("manager")
export class StaffVenuesController {
  constructor(private readonly service: StaffVenuesService) {}

  @Get()
  @Responds(staffVenueSchema.array())
  listStaffVenues(@CurrentStaff() staff: Staff): Promise<StaffVenue[]> {
    return this.service.listVenues(staff);
  }

  @Post()
  @StaffOnly("administrator")
  @Responds(staffVenueSchema, HttpStatus.CREATED)
  createVenue(
    @CurrentStaff() staff: Staff,
    @Body({ schema: createVenueRequestSchema }) request: CreateVenueRequest,
  ): Promise<StaffVenue> {
    return this.service.createVenue(staff, request);
  }

  @Put(":id")
  @Responds(staffVenueSchema)
  updateVenue(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: updateVenueRequestSchema }) request: UpdateVenueRequest,
  ): Promise<StaffVenue> {
    return this.service.updateVenue(staff, id, request);
  }

  @Post(":id/archive")
  @StaffOnly("administrator")
  @Responds(staffVenueSchema)
  archiveVenue(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
  ): Promise<StaffVenue> {
    return this.service.setArchived(staff, id, true);
  }

  @Post(":id/restore")
  @StaffOnly("administrator")
  @Responds(staffVenueSchema)
  restoreVenue(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
  ): Promise<StaffVenue> {
    return this.service.setArchived(staff, id, false);
  }

  @Delete(":id")
  @StaffOnly("administrator")
  @RespondsNoContent()
  deleteVenue(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
  ): Promise<void> {
    return this.service.deleteVenue(staff, id);
  }
}
