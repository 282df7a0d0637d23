import { Body, Controller, Get, Put } from "@nestjs/common";
import { CurrentStaff, StaffOnly } from "../access/access.decorators.js";
import type { Staff } from "../access/principals.js";
import { Responds } from "../common/responds.decorator.js";
import {
  type SaveDestinationRequest,
  saveDestinationRequestSchema,
  type StaffDestination,
  staffDestinationSchema,
} from "./staff-destination.schemas.js";
import { StaffDestinationService } from "./staff-destination.service.js";

@Controller("staff/destination")
@StaffOnly("administrator")
export class StaffDestinationController {
  constructor(private readonly service: StaffDestinationService) {}

  @Get()
  @Responds(staffDestinationSchema)
  getStaffDestination(): Promise<StaffDestination> {
    return this.service.getDestination();
  }

  @Put()
  @Responds(staffDestinationSchema)
  saveDestination(
    @CurrentStaff() staff: Staff,
    @Body({ schema: saveDestinationRequestSchema }) request: SaveDestinationRequest,
  ): Promise<StaffDestination> {
    return this.service.saveDestination(staff, request);
  }
}
