import { Body, Controller, Get, Param, Patch, Query } from "@nestjs/common";
import { CurrentStaff, StaffOnly } from "../access/access.decorators.js";
import type { Staff } from "../access/principals.js";
import { idSchema } from "../common/field.schemas.js";
import { Responds } from "../common/responds.decorator.js";
import {
  type ExpiringAllotment,
  expiringAllotmentSchema,
  type RoomInventory,
  type RoomInventoryQuery,
  roomInventoryQuerySchema,
  roomInventorySchema,
  type UpdateRoomInventoryRequest,
  updateRoomInventoryRequestSchema,
} from "./staff-room-inventory.schemas.js";
import { StaffRoomInventoryService } from "./staff-room-inventory.service.js";

@Controller("staff/room-inventory")
@StaffOnly("manager")
export class StaffRoomInventoryController {
  constructor(private readonly service: StaffRoomInventoryService) {}

  @Get()
  @Responds(roomInventorySchema.array())
  listRoomInventory(
    @CurrentStaff() staff: Staff,
    @Query({ schema: roomInventoryQuerySchema }) query: RoomInventoryQuery,
  ): Promise<RoomInventory[]> {
    return this.service.listInventory(staff, query);
  }

  @Get("expiring")
  @Responds(expiringAllotmentSchema.array())
  listExpiringAllotments(@CurrentStaff() staff: Staff): Promise<ExpiringAllotment[]> {
    return this.service.listExpiringAllotments(staff, new Date());
  }

  @Patch(":roomTypeId")
  @Responds(roomInventorySchema)
  updateRoomInventory(
    @CurrentStaff() staff: Staff,
    @Param("roomTypeId", { schema: idSchema }) roomTypeId: string,
    @Body({ schema: updateRoomInventoryRequestSchema }) request: UpdateRoomInventoryRequest,
  ): Promise<RoomInventory> {
    return this.service.updateInventory(staff, roomTypeId, request);
  }
}
