import { Module } from "@nestjs/common";
import { RoomAvailabilityRepository } from "./room-availability.repository.js";
import { RoomAvailabilityService } from "./room-availability.service.js";
import { RoomsController } from "./rooms.controller.js";

@Module({
  controllers: [RoomsController],
  providers: [RoomAvailabilityRepository, RoomAvailabilityService],
  exports: [RoomAvailabilityService],
})
export class RoomsModule {}
