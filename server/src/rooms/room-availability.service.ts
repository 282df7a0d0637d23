import { Injectable } from "@nestjs/common";
import { listDates } from "../common/istanbul-time.js";
import type { PricedNight } from "../database/schema/bookings.js";
import type { Locale } from "../database/schema/columns.js";
import {
  RoomAvailabilityRepository,
  type RoomTypeInventory,
} from "./room-availability.repository.js";
import type { RoomAvailability, RoomAvailabilityQuery } from "./room-availability.schemas.js";
import { toRoomType } from "./room-type.mapper.js";
import { assertValidStayDates } from "./stay-dates.js";
import { priceStay, toMinorUnits } from "./stay-pricing.js";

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
    const dates = listDates(query.checkIn, query.checkOut);
    const guests = query.adults + query.children;

    const inventories = await this.repository.listInventory(query, guests, query.venueId);
    return inventories
      .map(inventory => toRoomAvailability(inventory, dates, heldNights, locale))
      .filter(availability => availability.availableCount > 0)
      .toSorted(
        (first, second) => toMinorUnits(first.totalPrice) - toMinorUnits(second.totalPrice),
      );
  }
}

function toRoomAvailability(
  { roomType, datedRates, remainingCapacities }: RoomTypeInventory,
  dates: string[],
  allHeldNights: HeldNight[],
  locale: Locale,
): RoomAvailability {
  const heldNights = allHeldNights.filter(night => night.roomTypeId === roomType.id);
  const heldDates = new Set(heldNights.map(night => night.date));
  const nights = dates.map((date, index) => ({
    date,
    rate: datedRates[index] ?? null,
    freeCount: (remainingCapacities[index] ?? 0) + (heldDates.has(date) ? 1 : 0),
  }));
  return {
    roomType: toRoomType(roomType, locale),
    ...priceStay(roomType.nightlyRate, nights, heldNights),
    availableCount: Math.min(...nights.map(night => night.freeCount)),
  };
}
