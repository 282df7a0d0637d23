import { Injectable } from "@nestjs/common";
import Big from "big.js";
import { countDaysBetween } from "../common/istanbul-time.js";
import type { PricedNight } from "../database/schema/bookings.js";
import type { Locale } from "../database/schema/columns.js";
import {
  RoomAvailabilityRepository,
  type RoomTypeInventory,
} from "./room-availability.repository.js";
import type { RoomAvailability, RoomAvailabilityQuery } from "./room-availability.schemas.js";
import { toRoomType } from "./room-type.mapper.js";
import { assertValidStayDates } from "./stay-dates.js";
import { priceStay } from "./stay-pricing.js";

export interface HeldNight extends PricedNight {
  roomTypeId: string;
}

@Injectable()
export class RoomAvailabilityService {
  constructor(private readonly repository: RoomAvailabilityRepository) {}

  /**
   * The room types that are free on every night, cheapest first. `heldNights` belong to a booking
   * that is being changed: they count as free and keep their rates.
   */
  async listAvailability(
    query: RoomAvailabilityQuery,
    locale: Locale,
    heldNights: HeldNight[] = [],
    now = new Date(),
  ): Promise<RoomAvailability[]> {
    assertValidStayDates(query, now);
    const nightCount = countDaysBetween(query.checkIn, query.checkOut);
    const guests = query.adults + query.children;

    const inventories = await this.repository.listInventory(query, guests, query.venueId);
    return inventories
      .filter(inventory => inventory.nights.length === nightCount)
      .map(inventory => toRoomAvailability(inventory, heldNights, locale))
      .filter(availability => availability.availableCount > 0)
      .toSorted((first, second) => new Big(first.totalPrice).cmp(second.totalPrice));
  }
}

function toRoomAvailability(
  { roomType, nights }: RoomTypeInventory,
  allHeldNights: HeldNight[],
  locale: Locale,
): RoomAvailability {
  const heldNights = allHeldNights.filter(night => night.roomTypeId === roomType.id);
  const heldDates = new Set(heldNights.map(night => night.date));
  const freeCounts = nights.map(
    night => night.remainingCapacity + (heldDates.has(night.date) ? 1 : 0),
  );
  return {
    roomType: toRoomType(roomType, locale),
    ...priceStay(roomType.nightlyRate, nights, heldNights),
    availableCount: Math.min(...freeCounts),
  };
}
