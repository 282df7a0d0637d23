import { Module } from "@nestjs/common";
import { PhotosModule } from "../photos/photos.module.js";
import { RoomAvailabilityRepository } from "./room-availability.repository.js";
import { RoomAvailabilityService } from "./room-availability.service.js";
import { RoomNightsRepository } from "./room-nights.repository.js";
import { RoomsController } from "./rooms.controller.js";
import { StaffRoomInventoryController } from "./staff-room-inventory.controller.js";
import { StaffRoomInventoryService } from "./staff-room-inventory.service.js";
import { StaffRoomTypesController } from "./staff-room-types.controller.js";
import { StaffRoomTypesRepository } from "./staff-room-types.repository.js";
import { StaffRoomTypesService } from "./staff-room-types.service.js";

@Module({
  imports: [PhotosModule],
  controllers: [RoomsController, StaffRoomInventoryController, StaffRoomTypesController],
  providers: [
    RoomAvailabilityRepository,
    RoomAvailabilityService,
    RoomNightsRepository,
    StaffRoomInventoryService,
    StaffRoomTypesRepository,
    StaffRoomTypesService,
  ],
  exports: [RoomAvailabilityService],
})
export class RoomsModule {}
