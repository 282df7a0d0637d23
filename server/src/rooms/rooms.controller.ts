import { Controller, Get, Query } from "@nestjs/common";
import { Public } from "../access/access.decorators.js";
import { RequestLocale } from "../common/locale.js";
import { Responds } from "../common/responds.decorator.js";
import type { Locale } from "../database/schema/columns.js";
import {
  type RoomAvailability,
  type RoomAvailabilityQuery,
  roomAvailabilityQuerySchema,
  roomAvailabilitySchema,
} from "./room-availability.schemas.js";
import { RoomAvailabilityService } from "./room-availability.service.js";

@Controller("rooms")
@Public()
export class RoomsController {
  constructor(private readonly roomAvailabilityService: RoomAvailabilityService) {}

  @Get("availability")
  @Responds(roomAvailabilitySchema.array())
  listRoomAvailability(
    @Query({ schema: roomAvailabilityQuerySchema }) query: RoomAvailabilityQuery,
    @RequestLocale() locale: Locale,
  ): Promise<RoomAvailability[]> {
    return this.roomAvailabilityService.listAvailability(query, locale);
  }
}
